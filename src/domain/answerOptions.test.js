import fc from 'fast-check';

import {buildManifest, createWord} from '../../dev/fakeApi';
import {createAnswerOptions} from './answerOptions';
import {createCourse} from './course';

/** Returns the option ids for the first of `lessonWords`. An earlier lesson has three more words. */
function listOptionIds(lessonWords, getRandomNumber = () => 0) {
  const earlierWords = ['one', 'two', 'three'].map(id => createWord({id}));
  const lessons = [
    {id: 'earlier', words: earlierWords},
    {id: 'current', words: lessonWords.map(createWord)},
  ];
  const course = createCourse(buildManifest({units: [{id: 'unit', lessons}]}));
  const word = course.wordsById.get(lessonWords[0].id);
  return createAnswerOptions(course, word, getRandomNumber).map(({id}) => id);
}

test('distractors come from the same lesson first', () => {
  const optionIds = listOptionIds([{id: 'tea'}, {id: 'milk'}, {id: 'mint'}]);

  expect(optionIds).toEqual(['tea', 'milk', 'mint', 'one']);
});

test('the position of the answer is random', () => {
  let randomNumber = 1;
  const getDecreasingNumber = () => (randomNumber /= 2);

  expect(listOptionIds([{id: 'tea'}], getDecreasingNumber).at(-1)).toBe('tea');
});

test.each(['aywa', 'tea'])(
  'two words that both mean "yes" give 4 distinct options with one "%s"',
  answerId => {
    const words = [
      {id: answerId, english: answerId === 'aywa' ? 'Yes' : 'Tea'},
      {id: 'ah', english: 'yes!'},
      {id: 'naam', english: 'Yes'},
      {id: 'milk'},
    ];
    const randomNumbers = fc.infiniteStream(
      fc.double({min: 0, max: 1, noNaN: true}),
    );

    fc.assert(
      fc.property(randomNumbers, stream => {
        const optionIds = listOptionIds(words, () => stream.next().value);
        const yesIds = optionIds.filter(id =>
          ['aywa', 'ah', 'naam'].includes(id),
        );

        expect(new Set(optionIds).size).toBe(4);
        expect(optionIds).toContain(answerId);
        expect(yesIds).toHaveLength(1);
      }),
      {seed: 1},
    );
  },
);

test.each([
  ['one of its senses', {english: 'Good, well'}, {english: 'Well'}],
  ['its meaning with a qualifier', {english: 'Bye'}, {english: 'Bye (casual)'}],
  ['its romanization', {syllables: 'ta.MĀM'}, {syllables: 'ta.MĀM?'}],
  ['its clip', {audioKey: 'same.mp3'}, {audioKey: 'same.mp3'}],
])('a word that shares %s is no distractor', (_, answerFields, otherFields) => {
  const optionIds = listOptionIds([
    {id: 'answer', ...answerFields},
    {id: 'other', ...otherFields},
  ]);

  expect(optionIds).not.toContain('other');
});

test('a word with a different qualifier is a distractor', () => {
  const optionIds = listOptionIds([
    {id: 'da', english: 'This (masculine)'},
    {id: 'di', english: 'This (feminine)'},
  ]);

  expect(optionIds).toContain('di');
});
