import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {durations, radii, useTheme} from '../config/theme';

const PULSE_SCALE = 1.12;
const PULSE_TIMING = {duration: 450};

/**
 * A translucent disc that fills its parent, behind a round button.
 * @param {object} props
 * @param {import('../config/theme').ColorName} props.color
 * @param {boolean} props.pulsing
 */
export default function Halo({color, pulsing}) {
  const {colors} = useTheme();
  const pulseStyle = useAnimatedStyle(() => {
    const scale = pulsing
      ? withRepeat(
          withSequence(
            withTiming(PULSE_SCALE, PULSE_TIMING),
            withTiming(1, PULSE_TIMING),
          ),
          -1,
        )
      : withTiming(1, {duration: durations.press});
    return {transform: [{scale}]};
  });

  return (
    <Animated.View
      style={[styles.halo, {backgroundColor: colors[color]}, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    opacity: 0.22,
  },
});
