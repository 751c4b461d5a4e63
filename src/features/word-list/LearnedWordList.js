import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import AppText from '../../components/AppText';
import {useIsLargeText} from '../../components/FontScaleContext';
import {formatCount} from '../../components/formatText';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import SearchLayers from '../../components/SearchLayers';
import SearchResults from '../../components/SearchResults';
import useSearchStore from '../../components/useSearchStore';
import WordSectionList from '../../components/WordSectionList';
import {isFormalMatch} from '../../domain/formalMatch';
import {
  filterSections,
  getWordStrengths,
  listSectionWords,
} from '../../domain/wordSections';
import {useAppStore} from '../../store/AppContext';
import LearnedWordRow from './LearnedWordRow';
import NoMatchView from './NoMatchView';
import StrengthFilter from './StrengthFilter';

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
  const searchStore = useSearchStore();

  function renderWord(word, query = '') {
    return (
      <LearnedWordRow
        word={word}
        strength={strengths.get(word.id)}
        showsFormal={isFormalMatch(word, query)}
      />
    );
  }

  function renderEmptyView(query) {
    return (
      <NoMatchView
        query={query}
        strength={strength}
        onClearFilter={() => setStrength(null)}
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
            searchStore={searchStore}
          />
          <StrengthFilter value={strength} onChange={setStrength} />
        </>
      }>
      <SearchLayers
        searchStore={searchStore}
        results={
          <SearchResults
            searchStore={searchStore}
            words={words}
            renderWord={renderWord}
            renderEmptyView={renderEmptyView}
          />
        }>
        <WordSectionList
          key={strength}
          sections={filteredSections}
          renderWord={renderWord}
          ListEmptyComponent={renderEmptyView('')}
        />
      </SearchLayers>
    </Screen>
  );
}
