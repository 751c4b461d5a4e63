import {Fragment, useDeferredValue, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../config/theme';
import Button from './Button';
import Card from './Card';
import Divider from './Divider';
import {formatCount} from './formatText';
import SectionLabel from './SectionLabel';
import useListContentStyle from './useListContentStyle';

/** The rows that show above the keyboard at 390×844. The others follow in a later render. */
const IMMEDIATE_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

/**
 * Ranked search results, a page at a time. It belongs in `<Screen body="list">`.
 * It is not virtualized: a FlatList keeps row offsets that each keystroke invalidates.
 * @param {object} props
 * @param {string} props.query Blank while the results are preloaded.
 * @param {import('../domain/types').Word[]} props.words
 * @param {(word: import('../domain/types').Word) => React.ReactNode} props.renderWord
 * @param {React.ReactNode} props.emptyView Shown when a query has no result.
 */
export default function SearchResults({query, words, renderWord, emptyView}) {
  const scrollRef = useRef(null);
  const contentStyle = useListContentStyle();
  const [page, setPage] = useState({query, rowCount: PAGE_ROW_COUNT});
  const rowCount = page.query === query ? page.rowCount : PAGE_ROW_COUNT;

  // Deferred, so that the scroll's layout does not delay the first rows.
  const deferredQuery = useDeferredValue(query);
  useEffect(() => {
    scrollRef.current.scrollTo({y: 0, animated: false});
  }, [deferredQuery]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}>
      {words.length === 0 ? (
        query !== '' && emptyView
      ) : (
        <>
          <SectionLabel>{formatCount(words.length, 'result')}</SectionLabel>
          <Card style={styles.card}>
            <Rows
              words={words.slice(0, IMMEDIATE_ROW_COUNT)}
              renderWord={renderWord}
            />
            {query !== '' && words.length > IMMEDIATE_ROW_COUNT && (
              <Deferred>
                <Divider />
                <Rows
                  words={words.slice(IMMEDIATE_ROW_COUNT, rowCount)}
                  renderWord={renderWord}
                />
              </Deferred>
            )}
          </Card>
        </>
      )}
      {words.length > rowCount && (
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
function Rows({words, renderWord}) {
  return words.map((word, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      {renderWord(word)}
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
