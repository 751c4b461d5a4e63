import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {durations, spacing} from '../config/theme';

const ENTERING_ANIMATION = FadeIn.duration(durations.transition);

/**
 * Fades a step in on mount; give it the step's `key`. It lays out its children
 * like the body of a Screen. Props go to the view.
 */
export default function FadeInView({style, ...viewProps}) {
  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.step, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  step: {flexGrow: 1, gap: spacing.section},
});
