import {StyleSheet, View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';

import {bubbleShape, durations, getAccentName, useTheme} from '../config/theme';

const PIECE_COUNT = 24;
/** Irrational steps spread the pieces evenly without a random source. */
const HORIZONTAL_STEP = 0.7549;
const VERTICAL_STEP = 0.5698;
/** Pieces stay within this percentage of the width from each side. */
const SIDE_PERCENT = 22;

const PIECES = Array.from({length: PIECE_COUNT}, (_, index) => {
  const sideIndex = Math.floor(index / 2);
  const side = index % 2 === 0 ? 'left' : 'right';
  const seed = side === 'left' ? sideIndex : sideIndex + PIECE_COUNT;
  const size = 8 + (index % 3) * 3;
  return {
    colorName: getAccentName(sideIndex + index * 2),
    delayMs: (index / PIECE_COUNT) * durations.celebration,
    position: {
      [side]: `${((seed * HORIZONTAL_STEP) % 1) * SIDE_PERCENT}%`,
      top: `${((seed * VERTICAL_STEP) % 1) * 90}%`,
    },
    shape: {
      width: size,
      height: size,
      transform: [{rotate: `${index * 67}deg`}],
    },
  };
});

/**
 * Small speech bubbles that pop up along both sides of the parent and stay.
 * Under Reduce Motion they are there at once.
 */
export default function Confetti({style}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.layer, style]}>
      {PIECES.map(({colorName, delayMs, position, shape}, index) => (
        <Animated.View
          key={index}
          entering={ZoomIn.delay(delayMs).duration(durations.transition)}
          style={[styles.piece, position]}>
          <View
            style={[styles.bubble, shape, {backgroundColor: colors[colorName]}]}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  piece: {position: 'absolute'},
  bubble: bubbleShape,
});
