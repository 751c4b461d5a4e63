import {searchWords} from './search';
import {getSearchKeys, normalizeText} from './searchText';

/**
 * Returns whether the formal equivalent is the reason that `query` found `word`.
 *
 * @param {import('./types').Word} word A result of `searchWords` for `query`.
 * @param {string} query
 */
export function isFormalMatch(word, query) {
  if (!word.formalEquivalent) {
    return false;
  }
  const {romanized, english, formal} = getSearchKeys(word);
  const wordPrefix = ` ${normalizeText(query)}`;
  if (romanized.includes(wordPrefix) || english.includes(wordPrefix)) {
    return false;
  }
  return (
    formal.includes(wordPrefix) ||
    searchWords([{...word, formalEquivalent: null}], query).length === 0
  );
}
