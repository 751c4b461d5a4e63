import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {durations, radii, useTheme} from '../config/theme';
import useMotionDuration from './useMotionDuration';

/**
 * A continuous bar.
 * @param {object} props
 * @param {number} props.progress From 0 to 1.
 * @param {string} [props.label] The accessible name; without it the bar is
 *   decorative.
 * @param {import('../config/theme').ColorName} [props.color]
 */
export default function ProgressBar({
  progress,
  label,
  color = 'primary',
  style,
}) {
  const {colors} = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const widthStyle = {
    width: `${percent}%`,
    transitionProperty: 'width',
    transitionDuration: useMotionDuration(durations.transition),
  };

  return (
    <View
      {...getProgressProps({label, value: percent, maxValue: 100})}
      style={[styles.track, {backgroundColor: colors.border}, style]}>
      <Animated.View
        style={[styles.fill, {backgroundColor: colors[color]}, widthStyle]}
      />
    </View>
  );
}

/** Returns a bar's accessibility props, which hide it when it has no `label`. */
export function getProgressProps({label, value, maxValue}) {
  if (!label) {
    return {'aria-hidden': true};
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maxValue,
    'aria-valuenow': value,
  };
}

const styles = StyleSheet.create({
  track: {
    height: 11,
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: {height: '100%', borderRadius: radii.pill},
});
