import {Pressable} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {durations} from '../config/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * The base of every control: it dims and shrinks while pressed, so `style`
 * cannot set opacity or transform. Other props go to Pressable.
 * @param {object} props
 * @param {string} [props.role]
 * @param {number} [props.pressedScale]
 */
export default function AppPressable({
  role = 'button',
  pressedScale = 0.97,
  style,
  ...pressableProps
}) {
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{scale: 1 - (1 - pressedScale) * pressProgress.get()}],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() =>
        pressProgress.set(withTiming(0, {duration: durations.press}))
      }
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
