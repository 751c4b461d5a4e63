import {memo} from 'react';
import WordSectionList from '../../components/WordSectionList';
import LearnedWordRow from './LearnedWordRow';
import NoMatchView from './NoMatchView';

/**
 * The learner's words by lesson, for a blank query.
 * @param {object} props
 * @param {import('../../domain/wordSections').WordSection[]} props.sections Already filtered by `strength`.
 * @param {Map<string, import('../../domain/types').Strength>} props.strengths By word id.
 * @param {import('../../domain/types').Strength | null} props.strength
 * @param {() => void} props.onClearFilter
 */
function LearnedSections({sections, strengths, strength, onClearFilter}) {
  return (
    <WordSectionList
      sections={sections}
      renderWord={word => (
        <LearnedWordRow word={word} strength={strengths.get(word.id)} />
      )}
      ListEmptyComponent={
        <NoMatchView
          query=""
          strength={strength}
          onClearFilter={onClearFilter}
        />
      }
    />
  );
}

export default memo(LearnedSections);
