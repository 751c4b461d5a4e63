import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';

import {durations, spacing} from '../config/theme';
import useMotionDuration from './useMotionDuration';

const FADE_KEYFRAMES = {from: {opacity: 0}};

/**
 * Fades a step in on mount; give it the step's `key`. It lays out its children
 * like the body of a Screen. Props go to the view.
 */
export default function FadeInView({style, ...viewProps}) {
  const animation = {
    animationName: FADE_KEYFRAMES,
    animationDuration: useMotionDuration(durations.transition),
  };
  return (
    <Animated.View style={[styles.step, animation, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  step: {flexGrow: 1, gap: spacing.section},
});
