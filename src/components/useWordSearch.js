import {useMemo, useState} from 'react';
import {searchWords} from '../domain/search';
import {getSearchKeys} from '../domain/searchText';
import {formatCount} from './formatText';

/**
 * Holds a search over `words`. `resultSections` is null while the query is
 * blank and empty when nothing matches. `fieldProps` go to a SearchField.
 *
 * @param {import('../domain/types').Word[]} words Memoized.
 * @param {string} [initialQuery]
 */
export default function useWordSearch(words, initialQuery = '') {
  const [text, setText] = useState(initialQuery);
  const query = text.trim();
  const resultSections = useMemo(() => {
    if (query === '') {
      return null;
    }
    const matches = searchWords(words, query);
    return matches.length === 0
      ? []
      : [{title: formatCount(matches.length, 'result'), words: matches}];
  }, [words, query]);

  return {
    query,
    resultSections,
    fieldProps: {
      value: text,
      onChangeText: setText,
      // Fills the key cache while the keyboard opens, not on the first keystroke.
      onFocus: () => words.forEach(getSearchKeys),
    },
  };
}
