import {StyleSheet} from 'react-native';

import {radii, sizes, spacing, useTheme} from '../config/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';
import {useControlColorName} from './SurfaceContext';

const COMPACT_HEIGHT = 32;

/**
 * One choice of a ChipGroup. Other props go to AppPressable.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {boolean} [props.selected]
 * @param {boolean} [props.compact]
 */
export default function Chip({
  label,
  icon,
  selected = false,
  compact = false,
  style,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const controlColorName = useControlColorName();
  const backgroundColor = colors[selected ? 'selected' : controlColorName];
  const color = selected ? 'onAccent' : 'text';
  const minHeight = compact ? COMPACT_HEIGHT : sizes.control;
  const verticalSlop = (sizes.touchTarget - minHeight) / 2;

  return (
    <AppPressable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      hitSlop={{top: verticalSlop, bottom: verticalSlop}}
      style={[
        styles.chip,
        compact && styles.compact,
        {minHeight, backgroundColor},
        style,
      ]}
      {...pressableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={compact ? 'label' : 'bodyStrong'}
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: {paddingHorizontal: spacing.md},
  label: {flexShrink: 1},
});
