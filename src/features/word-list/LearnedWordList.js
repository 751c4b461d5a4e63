import {useNavigation} from '@react-navigation/native';
import {memo, useMemo, useState} from 'react';
import AppText from '../../components/AppText';
import {useIsLargeText} from '../../components/FontScaleContext';
import {formatCount} from '../../components/formatText';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import SearchResults from '../../components/SearchResults';
import useWordSearch from '../../components/useWordSearch';
import WordRow from '../../components/WordRow';
import WordSectionList from '../../components/WordSectionList';
import {isFormalMatch} from '../../domain/formalMatch';
import {
  filterSections,
  getWordStrengths,
  listSectionWords,
} from '../../domain/wordSections';
import {useAppStore} from '../../store/AppContext';
import NoMatchView from './NoMatchView';
import StrengthFilter from './StrengthFilter';

const LearnedWordRow = memo(function LearnedWordRow(rowProps) {
  const {navigate} = useNavigation();
  return (
    <WordRow
      {...rowProps}
      onPress={() => navigate('WordDetail', {wordId: rowProps.word.id})}
    />
  );
});

/**
 * The learner's words, with search and the strength filter.
 * @param {{sections: import('../../domain/wordSections').WordSection[]}} props
 */
export default function LearnedWordList({sections}) {
  const {goBack} = useNavigation();
  const isLargeText = useIsLargeText();
  const reviewItems = useAppStore(state => state.record.reviewItems);
  const [strength, setStrength] = useState(null);
  const strengths = useMemo(() => getWordStrengths(reviewItems), [reviewItems]);
  const filteredSections = useMemo(
    () =>
      strength === null
        ? sections
        : filterSections(sections, word => strengths.get(word.id) === strength),
    [sections, strength, strengths],
  );
  const words = useMemo(
    () => listSectionWords(filteredSections),
    [filteredSections],
  );
  const {query, matches, fieldProps} = useWordSearch(words);
  const emptyView = (
    <NoMatchView
      query={query}
      strength={strength}
      onClearFilter={() => setStrength(null)}
    />
  );

  function renderWord(word) {
    return (
      <LearnedWordRow
        word={word}
        strength={strengths.get(word.id)}
        showsFormal={isFormalMatch(word, query)}
      />
    );
  }

  return (
    <Screen
      body="list"
      header={
        <>
          <ScreenHeader
            title="Word list"
            onBack={goBack}
            trailing={
              <AppText variant="caption" maxFontSizeMultiplier={1.3}>
                {formatCount(words.length, 'word')}
              </AppText>
            }
          />
          <SearchField
            placeholder={
              isLargeText ? 'Search words' : 'Search Egyptian or English'
            }
            {...fieldProps}
          />
          <StrengthFilter value={strength} onChange={setStrength} />
        </>
      }>
      {query === '' ? (
        <WordSectionList
          key={strength}
          sections={filteredSections}
          renderWord={renderWord}
          ListEmptyComponent={emptyView}
        />
      ) : (
        <SearchResults
          query={query}
          words={matches}
          renderWord={renderWord}
          emptyView={emptyView}
        />
      )}
    </Screen>
  );
}
