import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import AppText from './AppText';
import {useIsLargeText} from './FontScaleContext';
import IconTile from './IconTile';

/**
 * A sound's symbol with the instructions for making it.
 * @param {{sound: import('../domain/sounds').Sound}} props
 */
export default function SoundRow({sound}) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={[styles.container, !isLargeText && styles.row]}>
      <IconTile glyph={sound.symbol} fill="selected" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{sound.title}</AppText>
        <AppText variant="caption" color="text">
          {sound.instructions}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
  row: {flexDirection: 'row'},
  texts: {flexShrink: 1},
});
