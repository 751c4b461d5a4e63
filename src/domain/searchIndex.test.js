import {filterWordsByKey} from './searchIndex';

const createWords = (...englishTexts) =>
  englishTexts.map(english => ({english}));

test('filterWordsByKey returns a word once when its key matches twice', () => {
  const words = createWords('tea time', 'coffee');

  expect(filterWordsByKey(words, 'english', ' t')).toEqual([words[0]]);
});

test('filterWordsByKey skips the words that lack the key', () => {
  const words = createWords('', '', 'tea', '', 'table');

  expect(filterWordsByKey(words, 'english', ' t')).toEqual([
    words[2],
    words[4],
  ]);
});

test('filterWordsByKey assigns a match at the end of a key to that word', () => {
  const words = createWords('tea', 'coffee');

  expect(filterWordsByKey(words, 'english', ' tea ')).toEqual([words[0]]);
});
