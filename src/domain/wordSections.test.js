import {createFakeManifest} from '../../dev/fakeApi';
import {createReviewItem} from '../../dev/testing/recordBuilders';
import {createCourse} from './course';
import {
  getWordStrengths,
  listLearnedSections,
  listStarredSections,
} from './wordSections';

const course = createCourse(createFakeManifest());

test('listLearnedSections orders by completion, not by course order', () => {
  const sections = listLearnedSections(course, {
    reviewItems: [],
    lessonProgress: [
      {lessonId: 'saying-hello', completedAt: '2027-03-10T09:00:00.000Z'},
      {lessonId: 'being-polite', completedAt: '2027-03-09T09:00:00.000Z'},
    ],
  });

  expect(sections.map(section => section.title)).toEqual([
    'Lesson 1 · Saying hello',
    'Lesson 2 · Being polite',
  ]);
});

test('listLearnedSections lists a learned word of an unfinished lesson last', () => {
  const sections = listLearnedSections(course, {
    lessonProgress: [
      {lessonId: 'saying-hello', completedAt: '2027-03-10T09:00:00.000Z'},
    ],
    reviewItems: [createReviewItem({wordId: 'tea'})],
  });

  expect(sections.slice(1)).toMatchObject([{words: [{id: 'tea'}]}]);
});

test('listStarredSections groups by unit in course order', () => {
  const sections = listStarredSections(course, ['money', 'tea', 'hello']);

  expect(sections).toMatchObject([
    {title: 'Greetings', words: [{id: 'hello'}]},
    {title: 'At the café', words: [{id: 'tea'}, {id: 'money'}]},
  ]);
});

test('listStarredSections omits a word that is not in the course', () => {
  expect(listStarredSections(course, ['removed-word'])).toEqual([]);
});

test('getWordStrengths combines both skills of a word', () => {
  const strengths = getWordStrengths([
    createReviewItem({skill: 'recognize', reps: 5, intervalDays: 30}),
    createReviewItem({skill: 'produce'}),
  ]);

  expect(strengths.get('tea')).toBe('learning');
});
