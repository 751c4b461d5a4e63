import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import ProgressBar, {getProgressProps} from './ProgressBar';

const MAX_SEGMENT_COUNT = 12;

/**
 * One segment per step, or a continuous bar above 12 steps.
 * @param {object} props
 * @param {number} props.completedCount
 * @param {number} props.totalCount
 * @param {string} [props.label] The accessible name; without it the bar is
 *   decorative.
 * @param {import('../config/theme').ColorName} [props.color]
 */
export default function SegmentedBar({
  completedCount,
  totalCount,
  label,
  color,
  style,
}) {
  const segmentProgresses =
    totalCount > MAX_SEGMENT_COUNT
      ? [completedCount / totalCount]
      : Array.from({length: totalCount}, (_, index) =>
          index < completedCount ? 1 : 0,
        );

  return (
    <View
      {...getProgressProps({
        label,
        value: completedCount,
        maxValue: totalCount,
      })}
      style={[styles.bar, style]}>
      {segmentProgresses.map((progress, index) => (
        <ProgressBar
          key={index}
          progress={progress}
          color={color}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.xs},
  segment: {flex: 1},
});
