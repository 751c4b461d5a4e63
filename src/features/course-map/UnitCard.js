import {StyleSheet, View} from 'react-native';

import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import SegmentedBar from '../../components/SegmentedBar';
import {getAccentName, spacing} from '../../config/theme';
import UnitPath from './UnitPath';

export default function UnitCard({
  unit,
  lessonStatuses,
  isExpanded,
  onToggle,
  onLayout,
}) {
  const statuses = unit.lessonIds.map(id => lessonStatuses.get(id));
  const doneCount = statuses.filter(status => status === 'done').length;
  const isLocked = statuses.every(status => status === 'locked');
  const accentName = getAccentName(unit.order - 1);
  const collapsedIcon = isLocked ? 'lock-outline' : 'chevron-down';
  const statusText = isLocked
    ? 'locked'
    : `${doneCount} of ${statuses.length} lessons done`;

  return (
    <Card onLayout={onLayout} style={styles.card}>
      <AppPressable
        aria-label={`Unit ${unit.order}, ${unit.title}, ${statusText}`}
        aria-expanded={isExpanded}
        pressedScale={0.99}
        onPress={onToggle}
        style={styles.header}>
        <IconTile icon={unit.icon} fill={accentName} />
        <View style={styles.summary}>
          <AppText variant="subheading">
            {unit.order} · {unit.title}
          </AppText>
          <SegmentedBar
            completedCount={doneCount}
            totalCount={statuses.length}
            color={accentName}
          />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : collapsedIcon} size={20} />
      </AppPressable>
      {isExpanded && <UnitPath unit={unit} lessonStatuses={lessonStatuses} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  summary: {flex: 1, gap: 6},
});
