import dayjs from 'dayjs';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {bubbleShape, spacing, useTheme} from '../../config/theme';
import {listMonthWeeks} from '../../domain/statistics';

function describeMonth(month, activeDates) {
  const monthName = dayjs(`${month}-01`).format('MMMM');
  const dayNumbers = activeDates.map(date => dayjs(date).date());
  return dayNumbers.length > 0
    ? `Active days in ${monthName}: ${dayNumbers.join(', ')}`
    : `No active days in ${monthName}`;
}

/**
 * The days of a month, with a tick on each active one. A screen reader gets one
 * sentence in place of the cells.
 * @param {object} props
 * @param {string} props.month As `YYYY-MM`.
 * @param {string[]} props.activeDates
 * @param {string} props.currentDate
 */
export default function MonthGrid({month, activeDates, currentDate}) {
  const weeks = listMonthWeeks(month);
  return (
    <View
      accessible
      role="img"
      aria-label={describeMonth(month, activeDates)}
      style={styles.grid}>
      <View style={styles.week}>
        {weeks[0].map(date => (
          <AppText
            key={date}
            variant="caption"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.slot}>
            {dayjs(date).format('dd')[0]}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <View key={date} style={styles.slot}>
              {date.startsWith(month) && (
                <DayCell
                  date={date}
                  isActive={activeDates.includes(date)}
                  currentDate={currentDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function DayCell({date, isActive, currentDate}) {
  const {colors} = useTheme();
  const inactiveColor =
    date > currentDate ? colors.surface : colors.surfaceMuted;
  const backgroundColor = isActive ? colors.selected : inactiveColor;
  const borderColor =
    date === currentDate ? colors.textStrong : backgroundColor;
  return (
    <View style={[styles.day, {backgroundColor, borderColor}]}>
      <AppText
        variant={isActive ? 'captionStrong' : 'caption'}
        color={isActive ? 'onAccent' : 'textMuted'}
        maxFontSizeMultiplier={1.3}>
        {dayjs(date).date()}
      </AppText>
      {isActive && <Icon name="check-bold" size={12} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {gap: spacing.xs},
  week: {flexDirection: 'row', gap: spacing.xs},
  slot: {flex: 1},
  day: {
    ...bubbleShape,
    flexGrow: 1,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 13,
  },
});
