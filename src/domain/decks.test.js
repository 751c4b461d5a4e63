import {createFakeManifest} from '../../dev/fakeApi';
import {createRecord, createReviewItem} from '../../dev/testing/recordBuilders';
import {createCourse} from './course';
import {buildDeckCards, findDeck} from './decks';

const manifest = createFakeManifest();
const course = createCourse(manifest);
const [firstLesson, secondLesson, thirdLesson] = course.lessons;

function listDeckWordIds(deckId, recordOptions) {
  const record = createRecord(manifest, recordOptions);
  return findDeck(course, record, deckId).words.map(word => word.id);
}

function getCardPerson(wordId, recordOptions, roundIndex) {
  const [card] = buildDeckCards(
    [course.wordsById.get(wordId)],
    createRecord(manifest, recordOptions),
    roundIndex,
  );
  return card.form.person;
}

test('the all deck holds each learned word once, the latest lesson first', () => {
  expect(listDeckWordIds('all', {doneLessonCount: 2})).toEqual([
    ...secondLesson.wordIds,
    ...firstLesson.wordIds,
  ]);
});

test('the all deck omits a word that left the course', () => {
  const reviewItems = [createReviewItem({wordId: 'removed'})];

  expect(listDeckWordIds('all', {reviewItems})).toEqual([]);
});

test('the latest deck follows completedAt and not the course order', () => {
  const lessonProgress = [
    [firstLesson, '2027-03-10T09:00:00.000Z'],
    [secondLesson, '2027-03-09T09:00:00.000Z'],
  ].map(([{id}, completedAt]) => ({lessonId: id, status: 'done', completedAt}));

  expect(listDeckWordIds('latest', {lessonProgress})).toEqual(
    firstLesson.wordIds,
  );
});

test('a unit deck holds only the learned words of its unit', () => {
  expect(listDeckWordIds('unit:cafe', {doneLessonCount: 3})).toEqual(
    thirdLesson.wordIds,
  );
});

test('the starred deck includes a word of a locked lesson', () => {
  expect(listDeckWordIds('starred', {starredWordIds: ['money']})).toEqual([
    'money',
  ]);
});

test('findDeck returns null for a removed unit', () => {
  expect(findDeck(course, createRecord(manifest), 'unit:removed')).toBeNull();
});

test('a card takes the learner’s own speaker form', () => {
  const settings = {speakerForm: 'woman'};

  expect(getCardPerson('sorry', {settings}, 0)).toBe('woman');
});

test('a card starts on the listener form of the next speaking review', () => {
  const reviewItems = [
    createReviewItem({wordId: 'how-are-you', skill: 'produce', reps: 1}),
  ];

  expect(getCardPerson('how-are-you', {reviewItems}, 0)).toBe('woman');
});

test('each round takes the next listener form', () => {
  const persons = [0, 1, 2].map(roundIndex =>
    getCardPerson('how-are-you', {}, roundIndex),
  );

  expect(persons).toEqual(['man', 'woman', 'group']);
});
