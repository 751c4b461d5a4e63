import {useState} from 'react';
import {Pressable} from 'react-native';
import Animated from 'react-native-reanimated';

import {durations} from '../config/theme';
import {useIsPreloaded} from '../store/PreloadContext';
import useMotionDuration from './useMotionDuration';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * The base of every control: it dims and shrinks while pressed, so `style`
 * cannot set opacity or transform. Other props go to Pressable.
 * @param {object} props
 * @param {string} [props.role]
 * @param {number} [props.pressedScale]
 * @param {boolean} [props.animated] False skips the release animation, which
 *   adds to every render. Use it in list rows.
 */
export default function AppPressable({
  role = 'button',
  pressedScale = 0.97,
  animated = true,
  style,
  ...pressableProps
}) {
  const [isPressed, setIsPressed] = useState(false);
  const isPreloaded = useIsPreloaded();
  const releaseDurationMs = useMotionDuration(durations.press);
  const pressedStyle = {opacity: 0.75, transform: [{scale: pressedScale}]};
  const transitionStyle = {
    opacity: 1,
    transform: [{scale: 1}],
    transitionProperty: ['opacity', 'transform'],
    transitionDuration: isPressed ? 0 : releaseDurationMs,
  };
  const Container = animated ? AnimatedPressable : Pressable;

  return (
    <Container
      role={role}
      // Android's keyboard focus ignores the `pointerEvents` of a Layer.
      tabIndex={isPreloaded ? -1 : undefined}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, animated && transitionStyle, isPressed && pressedStyle]}
      {...pressableProps}
    />
  );
}
