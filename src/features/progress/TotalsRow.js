import ButtonRow from '../../components/ButtonRow';
import StatTile from '../../components/StatTile';
import {countReviewLogs} from '../../domain/learnerRecord';
import {getCurrentStreak} from '../../domain/streak';
import {useAppStore} from '../../store/AppContext';

/** @param {{wordCount: number, currentDate: string}} props */
export default function TotalsRow({wordCount, currentDate}) {
  const settings = useAppStore(state => state.record.settings);
  const reviewCount = useAppStore(state => countReviewLogs(state.record));
  return (
    <ButtonRow minItemWidth={80}>
      <StatTile value={wordCount} label={wordCount === 1 ? 'word' : 'words'} />
      <StatTile
        value={getCurrentStreak(settings, currentDate)}
        label="day streak"
      />
      <StatTile
        value={reviewCount.toLocaleString('en-GB')}
        label={reviewCount === 1 ? 'review' : 'reviews'}
      />
    </ButtonRow>
  );
}
