import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {useIsLargeText} from '../../components/FontScaleContext';
import IconTile from '../../components/IconTile';
import {spacing} from '../../config/theme';

/**
 * A cell of the sound guide's grid.
 * @param {object} props
 * @param {import('../../domain/sounds').Sound} props.sound
 * @param {import('../../config/theme').ColorName} props.fill
 * @param {() => void} props.onPress
 */
export default function SoundTile({sound, fill, onPress}) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.cell, isLargeText && styles.wideCell]}>
      <Card
        aria-label={`${sound.symbol}: ${sound.title}`}
        onPress={onPress}
        style={styles.tile}>
        <IconTile glyph={sound.symbol} fill={fill} />
        <AppText variant="caption" color="text" centered>
          {sound.cue}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {width: '33.33%', padding: spacing.xs},
  wideCell: {width: '50%'},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
