import dayjs from 'dayjs';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {formatCount} from '../../components/formatText';
import IconButton from '../../components/IconButton';
import {spacing} from '../../config/theme';
import {summarizeActivity} from '../../domain/statistics';
import {useAppStore} from '../../store/AppContext';
import MonthGrid from './MonthGrid';

/** One month of activity, from the first active month to the current one. */
export default function ActivityCalendar({currentDate}) {
  const dailyActivity = useAppStore(state => state.record.dailyActivity);
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = dayjs(currentDate)
    .startOf('month')
    .add(monthOffset, 'month');
  const month = monthStart.format('YYYY-MM');
  const {activeDates, reviewCount} = summarizeActivity(dailyActivity, month);
  const hasEarlierActivity = Object.keys(dailyActivity).some(
    date => date < `${month}-01`,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.texts}>
          <AppText variant="subheading">
            {monthStart.format('MMMM YYYY')}
          </AppText>
          <AppText variant="caption">
            {formatCount(activeDates.length, 'active day')} ·{' '}
            {formatCount(reviewCount, 'review')}
          </AppText>
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-left"
            label="Previous month"
            disabled={!hasEarlierActivity}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <IconButton
            icon="chevron-right"
            label="Next month"
            disabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
      </View>
      <MonthGrid
        month={month}
        activeDates={activeDates}
        currentDate={currentDate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
  buttons: {flexDirection: 'row', gap: spacing.sm},
});
