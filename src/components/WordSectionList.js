import {memo, useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {radii, spacing, useTheme} from '../config/theme';
import SectionLabel from './SectionLabel';
import SurfaceContext from './SurfaceContext';
import useListContentStyle from './useListContentStyle';

const INITIAL_ROW_COUNT = 10;
/** Small batches keep each render short while the list scrolls. */
const BATCH_ROW_COUNT = 2;
const BATCH_INTERVAL_MS = 16;
/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 5;

/** Each row draws its own slice of the card, so a long section is virtualized too. */
function flattenSections(sections) {
  return sections.flatMap(({title, words}) =>
    words.map((word, index) => ({
      word,
      sectionTitle: index === 0 ? title : null,
      isLast: index === words.length - 1,
    })),
  );
}

/**
 * A virtualized list of words, with a titled card for each section. It belongs
 * in `<Screen body="list">`. Other props go to FlatList.
 * @param {object} props
 * @param {import('../domain/wordSections').WordSection[]} props.sections Memoized.
 * @param {(word: import('../domain/types').Word) => React.ReactNode} props.renderWord
 */
export default function WordSectionList({sections, renderWord, ...listProps}) {
  const contentStyle = useListContentStyle();
  const rows = useMemo(() => flattenSections(sections), [sections]);

  return (
    <FlatList
      data={rows}
      keyExtractor={row => row.word.id}
      renderItem={({item}) => <CardSlice row={item} renderWord={renderWord} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      updateCellsBatchingPeriod={BATCH_INTERVAL_MS}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...listProps}
    />
  );
}

/** FlatList renders every mounted item again for each batch, so this is memoized. */
const CardSlice = memo(function CardSlice({row, renderWord}) {
  const {word, sectionTitle, isLast} = row;
  const {colors} = useTheme();
  return (
    <>
      {sectionTitle && (
        <SectionLabel style={styles.title}>{sectionTitle}</SectionLabel>
      )}
      <View
        style={[
          styles.slice,
          sectionTitle && styles.firstSlice,
          isLast && styles.lastSlice,
          {backgroundColor: colors.surface},
        ]}>
        <View
          style={!isLast && [styles.divided, {borderColor: colors.divider}]}>
          <SurfaceContext value="surface">{renderWord(word)}</SurfaceContext>
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  title: {marginTop: 2, marginBottom: spacing.md},
  slice: {paddingHorizontal: spacing.lg},
  firstSlice: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divided: {borderBottomWidth: 1},
});
