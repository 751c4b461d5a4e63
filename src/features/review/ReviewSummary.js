import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import Celebration from '../../components/Celebration';
import {formatCount, formatDueTime} from '../../components/formatText';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import SectionLabel from '../../components/SectionLabel';
import StepLayout from '../../components/StepLayout';
import SummaryWordRow from '../../components/SummaryWordRow';
import {spacing} from '../../config/theme';
import {useAppStore} from '../../store/AppContext';
import {useDueItems} from '../../store/useDueItems';

/**
 * @param {object} props
 * @param {import('../../domain/course').Course} props.course
 * @param {import('../../domain/types').ReviewItem[]} props.queue
 * @param {import('../../domain/types').Grade[]} props.grades One for each item of `queue`.
 * @param {() => void} props.onReviewMore
 */
export default function ReviewSummary({course, queue, grades, onReviewMore}) {
  const navigation = useNavigation();
  const streakDays = useAppStore(state => state.record.settings.streakDays);
  const {dueItems, nextDueMs, nowMs} = useDueItems();
  const hasDueItems = dueItems.length > 0;
  const missedItems = queue.filter((_, index) => grades[index] === 'again');
  const missedWordIds = [...new Set(missedItems.map(item => item.wordId))];

  const footer = (
    <>
      {hasDueItems && <Button label="Review more" onPress={onReviewMore} />}
      <Button
        kind={hasDueItems ? 'secondary' : 'primary'}
        label="Done"
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <StepLayout footer={footer}>
      <View style={styles.summary}>
        <Celebration
          title="Review complete"
          text="Every review keeps your words fresh."
          stats={[
            {value: queue.length, label: 'reviewed'},
            {value: queue.length - missedItems.length, label: 'recalled'},
            {value: streakDays, label: 'day streak'},
          ]}
        />
        {hasDueItems && (
          <Notice
            icon="refresh"
            title={`${formatCount(dueItems.length, 'review')} still due`}
            text="Carry on now, or come back later."
          />
        )}
        {!hasDueItems && nextDueMs !== null && (
          <Notice
            tone="success"
            icon="clock-outline"
            title="All caught up"
            text={`Next review at ${formatDueTime(nextDueMs, nowMs)}`}
          />
        )}
        {missedWordIds.length > 0 && (
          <>
            <SectionLabel>Worth another listen</SectionLabel>
            <ListGroup>
              {missedWordIds.map(wordId => (
                <SummaryWordRow
                  key={wordId}
                  word={course.wordsById.get(wordId)}
                />
              ))}
            </ListGroup>
          </>
        )}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 1, justifyContent: 'center', gap: spacing.section},
});
