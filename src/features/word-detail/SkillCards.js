import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {formatClockTime, formatDay} from '../../components/formatText';
import IconTile from '../../components/IconTile';
import SegmentedBar from '../../components/SegmentedBar';
import {SKILL_APPEARANCES} from '../../components/skillAppearances';
import {spacing} from '../../config/theme';
import {getSkillLevel, MAXIMUM_SKILL_LEVEL} from '../../domain/skillLevel';
import {useDueItems} from '../../store/useDueItems';

function formatNextReview(dueMs, nowMs) {
  if (dueMs <= nowMs) {
    return 'Due now';
  }
  const day = formatDay(dueMs, nowMs);
  return day === 'today'
    ? `Next review today at ${formatClockTime(dueMs)}`
    : `Next review ${day}`;
}

/**
 * The next review and the level of each skill of one word.
 * @param {{items: import('../../domain/types').ReviewItem[]}} props
 */
export default function SkillCards({items}) {
  const {nowMs} = useDueItems();
  return items.map(item => {
    const {title, icon, color} = SKILL_APPEARANCES[item.skill];
    return (
      <Card key={item.id} style={styles.card}>
        <IconTile icon={icon} fill={color} />
        <View style={styles.content}>
          <View accessible>
            <AppText variant="subheading" maxFontSizeMultiplier={1.6}>
              {title}
            </AppText>
            <AppText variant="caption">
              {formatNextReview(Date.parse(item.dueAt), nowMs)}
            </AppText>
          </View>
          <SegmentedBar
            label={`${title} strength`}
            color={color}
            completedCount={getSkillLevel(item)}
            totalCount={MAXIMUM_SKILL_LEVEL}
          />
        </View>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  content: {flex: 1, gap: 6},
});
