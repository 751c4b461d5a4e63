import {StyleSheet} from 'react-native';

import {radii, spacing} from '../config/theme';
import Card from './Card';

/**
 * The large card of a lesson or review step, which centers its children.
 * @param {object} props
 * @param {boolean} [props.grow] Fills the screen's free height; the default.
 */
export default function Panel({grow = true, style, ...cardProps}) {
  return (
    <Card style={[styles.panel, grow && styles.grow, style]} {...cardProps} />
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.panel,
  },
  grow: {flexGrow: 1},
});
