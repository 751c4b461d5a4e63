import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {radii, spacing, useTheme} from '../../config/theme';
import {getDayActivity} from '../../domain/activity';
import {getCurrentStreak} from '../../domain/streak';
import {getLocalDate, listWeekDates} from '../../domain/time';
import {useAppStore} from '../../store/AppContext';
import useCurrentTime from '../../store/useCurrentTime';
import useFocusedStore from '../../store/useFocusedStore';

export default function StreakCard() {
  const navigation = useNavigation();
  const settings = useAppStore(state => state.record.settings);
  const dailyActivity = useFocusedStore(state => state.record.dailyActivity);
  const currentDate = getLocalDate(useCurrentTime());
  const streakDays = getCurrentStreak(settings, currentDate);
  const {reviewCount} = getDayActivity(dailyActivity, currentDate);
  const streakText = `${streakDays}-day streak`;
  const reviewCountText = `${reviewCount} reviewed today`;

  return (
    <Card
      aria-label={`${streakText}, ${reviewCountText}. See your progress`}
      onPress={() => navigation.navigate('Progress')}
      style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.inline}>
          <Icon
            name="fire"
            size={22}
            color={streakDays > 0 ? 'flame' : 'textMuted'}
          />
          <AppText variant="subheading">{streakText}</AppText>
        </View>
        <View style={styles.inline}>
          <AppText variant="caption">{reviewCountText}</AppText>
          <Icon name="chevron-right" size={18} color="textMuted" />
        </View>
      </View>
      <View style={styles.week}>
        {listWeekDates(currentDate).map(date => (
          <WeekDay
            key={date}
            date={date}
            isToday={date === currentDate}
            isActive={getDayActivity(dailyActivity, date).sessionCount > 0}
          />
        ))}
      </View>
    </Card>
  );
}

const WeekDay = memo(function WeekDay({date, isToday, isActive}) {
  const {colors} = useTheme();
  const backgroundColor = isActive ? colors.selected : colors.surfaceMuted;
  const borderColor = isToday ? colors.selected : backgroundColor;
  return (
    <View style={styles.day}>
      <View style={[styles.marker, {backgroundColor, borderColor}]}>
        {isActive && <Icon name="check-bold" size={16} color="onAccent" />}
      </View>
      <AppText
        variant={isToday ? 'captionStrong' : 'caption'}
        maxFontSizeMultiplier={1.4}>
        {dayjs(date).format('dd')[0]}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  inline: {flexDirection: 'row', alignItems: 'center', gap: 2, flexShrink: 1},
  week: {flexDirection: 'row', justifyContent: 'space-between'},
  day: {alignItems: 'center', gap: 2},
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
