import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';

import {radii, useTheme} from '../config/theme';
import useMotionDuration from './useMotionDuration';

const PULSE_KEYFRAMES = {'50%': {transform: [{scale: 1.12}]}};
const PULSE_DURATION_MS = 900;

/**
 * A translucent disc that fills its parent, behind a round button.
 * @param {object} props
 * @param {import('../config/theme').ColorName} props.color
 * @param {boolean} props.pulsing
 */
export default function Halo({color, pulsing}) {
  const {colors} = useTheme();
  const pulseStyle = {
    animationName: pulsing ? PULSE_KEYFRAMES : 'none',
    animationDuration: useMotionDuration(PULSE_DURATION_MS),
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };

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
