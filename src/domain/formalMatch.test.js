import {createFakeManifest} from '../../dev/fakeApi';
import {createCourse} from './course';
import {isFormalMatch} from './formalMatch';

const {wordsById} = createCourse(createFakeManifest());

test.each([
  ['how-are-you', 'kayfa'],
  ['how-are-you', 'kaifa 7aluk'],
  ['coffee', 'qahwa'],
])('isFormalMatch is true for %s found by "%s"', (wordId, query) => {
  expect(isFormalMatch(wordsById.get(wordId), query)).toBe(true);
});

test.each([
  ['how-are-you', ''],
  ['how-are-you', 'how'],
  ['how-are-you', 'ezayak'],
  ['coffee', 'قهوة'],
  ['hello', 'ahlan'],
])('isFormalMatch is false for %s found by "%s"', (wordId, query) => {
  expect(isFormalMatch(wordsById.get(wordId), query)).toBe(false);
});
