import {useState} from 'react';
import {Pressable} from 'react-native';
import Animated from 'react-native-reanimated';

import {durations} from '../config/theme';
import useMotionDuration from './useMotionDuration';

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
  const [isPressed, setIsPressed] = useState(false);
  const releaseDurationMs = useMotionDuration(durations.press);
  const feedbackStyle = {
    opacity: isPressed ? 0.75 : 1,
    transform: [{scale: isPressed ? pressedScale : 1}],
    transitionProperty: ['opacity', 'transform'],
    transitionDuration: isPressed ? 0 : releaseDurationMs,
  };

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
