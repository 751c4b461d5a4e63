import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import Card from '../../components/Card';
import {durations, spacing} from '../../config/theme';
import CardFace from './CardFace';
import {cardShape} from './CardStack';
import useCardGestures from './useCardGestures';
import useFlipAnimation from './useFlipAnimation';

const INITIAL_SCALE = 0.94;
const TILT_DEGREES_PER_POINT = 0.03;

/**
 * A card that flips on a tap and leaves on a swipe. Give it the card's `key`.
 * @param {object} props
 * @param {import('../../domain/decks').DeckCard} props.card
 * @param {import('../../domain/types').Skill} props.skill
 * @param {boolean} props.isFlipped
 * @param {boolean} props.hasPrevious
 * @param {() => void} props.onFlip
 * @param {(offset: 1 | -1) => void} props.onSwipe
 */
export default function Flashcard({
  card,
  skill,
  isFlipped,
  hasPrevious,
  onFlip,
  onSwipe,
}) {
  const {rotationDegrees, isBackShown} = useFlipAnimation(isFlipped);
  const {translationX, surfaceGesture, controlsGesture} = useCardGestures({
    hasPrevious,
    onTap: onFlip,
    onSwipe,
  });
  const scale = useSharedValue(INITIAL_SCALE);
  useEffect(() => {
    scale.set(withTiming(1, {duration: durations.press}));
  }, [scale]);

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      {perspective: 1400},
      {translateX: translationX.get()},
      {rotateZ: `${translationX.get() * TILT_DEGREES_PER_POINT}deg`},
      {rotateY: `${rotationDegrees.get()}deg`},
      {scale: scale.get()},
    ],
  }));

  return (
    // iOS sorts sibling layers by depth; without its own parent, half of the
    // rotating card would pass behind the stack.
    <View collapsable={false} style={styles.fill}>
      <Animated.View style={[styles.fill, motionStyle]}>
        <Card style={styles.card}>
          <GestureDetector gesture={surfaceGesture} touchAction="pan-y">
            <View testID="flashcard" style={StyleSheet.absoluteFill} />
          </GestureDetector>
          <GestureDetector gesture={controlsGesture} touchAction="pan-y">
            <View style={styles.content}>
              <CardFace card={card} skill={skill} isBack={isBackShown} />
            </View>
          </GestureDetector>
        </Card>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  card: {...cardShape, flexGrow: 1, padding: 0},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.lg,
    pointerEvents: 'box-none',
  },
});
