import {useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';
import NoResultsCard from '../../components/NoResultsCard';
import StateView from '../../components/StateView';
import {KNOWN_INTERVAL_DAYS} from '../../domain/strength';

const EMPTY_FILTER_MESSAGES = {
  new: {
    title: 'No new words',
    text: 'You’ve reviewed every word at least once.',
  },
  learning: {
    title: 'No words in progress',
    text: 'A word is here from its first review until you know it.',
  },
  known: {
    title: 'No known words yet',
    text: `A word is known once its reviews are ${KNOWN_INTERVAL_DAYS} days apart, for both understanding and speaking.`,
  },
};

/**
 * Explains why the query or the strength filter leaves no word.
 * @param {object} props
 * @param {string} props.query
 * @param {import('../../domain/types').Strength | null} props.strength
 * @param {() => void} props.onClearFilter
 */
export default function NoMatchView({query, strength, onClearFilter}) {
  const {navigate} = useNavigation();
  const clearFilterButton = strength && (
    <Button
      compact
      kind="secondary"
      label="Show all my words"
      onPress={onClearFilter}
    />
  );
  if (query === '') {
    return (
      <StateView icon="filter-variant" {...EMPTY_FILTER_MESSAGES[strength]}>
        {clearFilterButton}
      </StateView>
    );
  }
  return (
    <NoResultsCard
      title={strength ? `Not in your ${strength} words` : 'Not in your words'}
      text="The Phrasebook has the whole course.">
      <Button
        compact
        icon="book-open-variant-outline"
        label="Search the Phrasebook"
        onPress={() => navigate('Phrasebook', {query})}
      />
      {clearFilterButton}
    </NoResultsCard>
  );
}
