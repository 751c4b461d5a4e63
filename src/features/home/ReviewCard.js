import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import {useFontScale} from '../../components/FontScaleContext';
import {formatDueTime} from '../../components/formatText';
import IconTile from '../../components/IconTile';
import {spacing} from '../../config/theme';
import {useDueItems} from '../../store/useDueItems';

/** More than two reviews' worth, which a new lesson would only add to. */
const BACKLOG_ITEM_COUNT = 40;

function describeReviews({dueItems, nextDueMs, nowMs}) {
  if (dueItems.length > BACKLOG_ITEM_COUNT) {
    return 'Catch up first, a few minutes at a time';
  }
  if (dueItems.length > 0) {
    const recognitionCount = dueItems.filter(
      item => item.skill === 'recognize',
    ).length;
    const productionCount = dueItems.length - recognitionCount;
    return `${recognitionCount} to hear, ${productionCount} to say`;
  }
  return nextDueMs === null
    ? 'Finish a lesson to start reviews'
    : `Nothing due, next at ${formatDueTime(nextDueMs, nowMs)}`;
}

export default function ReviewCard() {
  const {dueItems, nextDueMs, nowMs} = useDueItems();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  return (
    <Card style={styles.card}>
      <IconTile icon="refresh" fill="coral" />
      <View style={[styles.texts, {flexBasis: 120 * fontScale}]}>
        <AppText variant="heading">{dueItems.length} due</AppText>
        <AppText variant="caption">
          {describeReviews({dueItems, nextDueMs, nowMs})}
        </AppText>
      </View>
      <Button
        compact
        label="Review"
        disabled={dueItems.length === 0}
        onPress={() => navigation.navigate('Review')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  // The large grow factor leaves the button its own width unless it wraps.
  texts: {flexGrow: 100, flexShrink: 1},
  button: {flexGrow: 1},
});
