import {startTransition, useMemo, useState} from 'react';
import {searchWords} from '../domain/search';
import {getSearchIndex} from '../domain/searchIndex';

/**
 * Holds a search over `words`. `query` is trimmed, and `fieldProps` go to a SearchField.
 *
 * @param {import('../domain/types').Word[]} words Memoized.
 * @param {string} [initialQuery]
 */
export default function useWordSearch(words, initialQuery = '') {
  const [text, setText] = useState(initialQuery);
  const [isPrepared, setIsPrepared] = useState(false);
  const query = text.trim();
  const matches = useMemo(() => searchWords(words, query), [words, query]);

  /** Does the work of the first keystroke while the keyboard opens. */
  function prepareSearch() {
    getSearchIndex(words);
    startTransition(() => setIsPrepared(true));
  }

  return {
    query,
    matches,
    isPrepared,
    fieldProps: {
      value: text,
      onChangeText: setText,
      onFocus: prepareSearch,
    },
  };
}
