import {
  Fragment,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {spacing} from '../config/theme';
import {searchWords} from '../domain/search';
import {getSearchIndex} from '../domain/searchIndex';
import Button from './Button';
import Card from './Card';
import Divider from './Divider';
import {formatCount} from './formatText';
import SectionLabel from './SectionLabel';
import useListContentStyle from './useListContentStyle';
import {selectQuery} from './useSearchStore';

/** The rows that show above the keyboard at 390×844. The others follow in a later render. */
const IMMEDIATE_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

/**
 * Ranked search results, a page at a time. It belongs in `<Screen body="list">`.
 * It is not virtualized: a FlatList keeps row offsets that each keystroke invalidates.
 * @param {object} props
 * @param {import('./useSearchStore').SearchStore} props.searchStore Its query is blank during the preload.
 * @param {import('../domain/types').Word[]} props.words The words to search; memoized.
 * @param {(word: import('../domain/types').Word, query: string) => React.ReactNode} props.renderWord
 * @param {(query: string) => React.ReactNode} props.renderEmptyView For a query without a result.
 */
export default function SearchResults({
  searchStore,
  words,
  renderWord,
  renderEmptyView,
}) {
  const query = useStore(searchStore, selectQuery);
  const matches = useMemo(() => searchWords(words, query), [words, query]);
  const scrollRef = useRef(null);
  const contentStyle = useListContentStyle();
  const [page, setPage] = useState({query, rowCount: PAGE_ROW_COUNT});
  const rowCount = page.query === query ? page.rowCount : PAGE_ROW_COUNT;

  // Deferred, so that the scroll's layout does not delay the first rows.
  const deferredQuery = useDeferredValue(query);
  useEffect(() => {
    scrollRef.current.scrollTo({y: 0, animated: false});
  }, [deferredQuery]);

  // Builds the index during the preload, not on the first keystroke.
  useEffect(() => {
    getSearchIndex(words);
  }, [words]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}>
      {matches.length === 0 ? (
        query !== '' && renderEmptyView(query)
      ) : (
        <>
          <SectionLabel>{formatCount(matches.length, 'result')}</SectionLabel>
          <Card style={styles.card}>
            <Rows
              words={matches.slice(0, IMMEDIATE_ROW_COUNT)}
              query={query}
              renderWord={renderWord}
            />
            {query !== '' && matches.length > IMMEDIATE_ROW_COUNT && (
              <Deferred>
                <Divider />
                <Rows
                  words={matches.slice(IMMEDIATE_ROW_COUNT, rowCount)}
                  query={query}
                  renderWord={renderWord}
                />
              </Deferred>
            )}
          </Card>
        </>
      )}
      {matches.length > rowCount && (
        <Button
          compact
          kind="text"
          label="More results"
          onPress={() => setPage({query, rowCount: rowCount + PAGE_ROW_COUNT})}
        />
      )}
    </ScrollView>
  );
}

/** Index keys let the next results reuse the mounted rows. */
function Rows({words, query, renderWord}) {
  return words.map((word, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      {renderWord(word, query)}
    </Fragment>
  ));
}

/** Mounts and updates its children in an interruptible background render. */
function Deferred({children}) {
  return useDeferredValue(children, null);
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingTop: 2},
  card: {paddingVertical: 0},
});
