import {useMemo, useState} from 'react';
import {searchWords} from '../domain/search';
import {getSearchKeys} from '../domain/searchText';

/**
 * Holds a search over `words`. `query` is trimmed, and `fieldProps` go to a SearchField.
 *
 * @param {import('../domain/types').Word[]} words Memoized.
 * @param {string} [initialQuery]
 */
export default function useWordSearch(words, initialQuery = '') {
  const [text, setText] = useState(initialQuery);
  const query = text.trim();
  const matches = useMemo(() => searchWords(words, query), [words, query]);

  return {
    query,
    matches,
    fieldProps: {
      value: text,
      onChangeText: setText,
      // Fills the key cache while the keyboard opens, not on the first keystroke.
      onFocus: () => words.forEach(getSearchKeys),
    },
  };
}
