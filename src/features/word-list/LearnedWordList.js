import {useCallback, useMemo, useState} from 'react';
import {useIsLargeText} from '../../components/FontScaleContext';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SearchLayers from '../../components/SearchLayers';
import SearchResults from '../../components/SearchResults';
import useWordSearch from '../../components/useWordSearch';
import {isFormalMatch} from '../../domain/formalMatch';
import {
  filterSections,
  getWordStrengths,
  listSectionWords,
} from '../../domain/wordSections';
import {useAppStore} from '../../store/AppContext';
import LearnedSections from './LearnedSections';
import LearnedWordRow from './LearnedWordRow';
import NoMatchView from './NoMatchView';
import StrengthFilter from './StrengthFilter';
import WordListHeader from './WordListHeader';

/**
 * The learner's words, with search and the strength filter.
 * @param {{sections: import('../../domain/wordSections').WordSection[]}} props
 */
export default function LearnedWordList({sections}) {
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
  const search = useWordSearch(words);
  const {query} = search;
  const clearFilter = useCallback(() => setStrength(null), []);

  return (
    <Screen
      body="list"
      header={
        <>
          <WordListHeader wordCount={words.length} />
          <SearchField
            placeholder={
              isLargeText ? 'Search words' : 'Search Egyptian or English'
            }
            {...search.fieldProps}
          />
          <StrengthFilter value={strength} onChange={setStrength} />
        </>
      }>
      <SearchLayers
        search={search}
        results={
          <SearchResults
            query={query}
            words={search.matches}
            renderWord={word => (
              <LearnedWordRow
                word={word}
                strength={strengths.get(word.id)}
                showsFormal={isFormalMatch(word, query)}
              />
            )}
            emptyView={
              <NoMatchView
                query={query}
                strength={strength}
                onClearFilter={clearFilter}
              />
            }
          />
        }>
        <LearnedSections
          key={strength}
          sections={filteredSections}
          strengths={strengths}
          strength={strength}
          onClearFilter={clearFilter}
        />
      </SearchLayers>
    </Screen>
  );
}
