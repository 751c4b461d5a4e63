import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {useFontScale} from '../../components/FontScaleContext';
import IconTile from '../../components/IconTile';
import {spacing} from '../../config/theme';

/** At a font scale of 1. A narrower tile would break its title inside a word. */
const MINIMUM_WIDTH = 160;

/**
 * @param {object} props
 * @param {import('../../domain/types').Unit} props.unit
 * @param {import('../../config/theme').ColorName} props.fill
 * @param {() => void} props.onPress
 */
export default function SituationTile({unit, fill, onPress}) {
  const flexBasis = MINIMUM_WIDTH * useFontScale();
  return (
    <Card
      aria-label={unit.title}
      onPress={onPress}
      style={[styles.tile, {flexBasis}]}>
      <IconTile icon={unit.icon} fill={fill} size={44} />
      <AppText variant="bodyStrong" style={styles.title}>
        {unit.title}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  title: {flex: 1},
});
