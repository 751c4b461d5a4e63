import {StyleSheet, View} from 'react-native';

import {bubbleShape, radii, spacing, useTheme} from '../../config/theme';

/** The top one first. */
const BACKING_CARDS = [
  {colorName: 'gold', rotate: '2.6deg'},
  {colorName: 'cyan', rotate: '-2.2deg'},
];

export const cardShape = {
  borderRadius: radii.panel,
  borderBottomLeftRadius: bubbleShape.borderBottomLeftRadius,
};

/** Draws up to two of the `remainingCount` cards beneath its child. */
export default function CardStack({remainingCount, children}) {
  const {colors} = useTheme();
  return (
    <View style={styles.frame}>
      <View style={styles.stack}>
        {BACKING_CARDS.slice(0, remainingCount)
          .reverse()
          .map(({colorName, rotate}) => (
            <View
              key={colorName}
              style={[
                styles.backingCard,
                {backgroundColor: colors[colorName], transform: [{rotate}]},
              ]}
            />
          ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    paddingHorizontal: 6,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  stack: {flexGrow: 1},
  backingCard: {position: 'absolute', inset: 0, borderRadius: radii.panel},
});
