import dayjs from 'dayjs';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {formatCount} from '../../components/formatText';
import {spacing, useTheme} from '../../config/theme';
import {forecastReviews} from '../../domain/statistics';

const MAXIMUM_BAR_HEIGHT = 72;
const MINIMUM_BAR_HEIGHT = 4;

/**
 * A bar chart of the reviews that fall due on each of the next 7 days.
 * @param {object} props
 * @param {import('../../domain/types').ReviewItem[]} props.items
 * @param {number} props.dueNowCount The count that Home shows.
 * @param {number} props.nowMs
 */
export default function ReviewForecast({items, dueNowCount, nowMs}) {
  const days = forecastReviews(items, nowMs);
  const counts = days.map(day => day.dueItemCount);
  const totalCount = counts.reduce((total, count) => total + count);
  const dueLaterTodayCount = counts[0] - dueNowCount;
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="subheading">
          {totalCount > 0
            ? `${formatCount(totalCount, 'review')} coming up`
            : 'Nothing due this week'}
        </AppText>
        {dueLaterTodayCount > 0 && (
          <AppText variant="caption">
            {dueNowCount} due now, {dueLaterTodayCount} later today
          </AppText>
        )}
      </View>
      <View style={styles.chart}>
        {days.map((day, index) => (
          <ForecastBar
            key={day.date}
            {...day}
            isToday={index === 0}
            maximumCount={Math.max(...counts, 1)}
          />
        ))}
      </View>
    </Card>
  );
}

function ForecastBar({date, dueItemCount, isToday, maximumCount}) {
  const {colors} = useTheme();
  const dayName = isToday ? 'Today' : dayjs(date).format('dddd');
  const filledColor = isToday ? colors.selected : colors.primary;
  const barStyle = {
    height:
      MINIMUM_BAR_HEIGHT + (MAXIMUM_BAR_HEIGHT * dueItemCount) / maximumCount,
    backgroundColor: dueItemCount > 0 ? filledColor : colors.border,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`${dayName}: ${formatCount(dueItemCount, 'review')}`}
      style={styles.column}>
      <AppText
        variant="label"
        color={dueItemCount > 0 ? 'textStrong' : 'textMuted'}
        maxFontSizeMultiplier={1.2}>
        {dueItemCount}
      </AppText>
      <View style={[styles.bar, barStyle]} />
      <AppText
        variant="label"
        color={isToday ? 'textStrong' : 'textMuted'}
        maxFontSizeMultiplier={1.2}>
        {isToday ? dayName : dayName.slice(0, 2)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  chart: {flexDirection: 'row', alignItems: 'flex-end'},
  column: {
    flexGrow: 1,
    flexBasis: 'auto',
    alignItems: 'center',
    gap: spacing.xs,
  },
  bar: {width: 26, borderRadius: spacing.sm},
});
