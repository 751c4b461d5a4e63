import {ActivityIndicator, StyleSheet} from 'react-native';

import {radii, sizes, spacing, useTheme} from '../config/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';
import {useControlColorName} from './SurfaceContext';

const KIND_COLORS = {
  primary: {background: 'primary', text: 'onAccent'},
  selected: {background: 'selected', text: 'onAccent'},
  success: {background: 'green', text: 'onAccent'},
  danger: {background: 'coral', text: 'onAccent'},
  muted: {background: 'surfaceMuted', text: 'text'},
  text: {text: 'link'},
  dangerText: {text: 'errorText'},
};

function getColorNames({kind, disabled, controlColorName}) {
  const colorNames =
    kind === 'secondary'
      ? {background: controlColorName, text: 'textStrong'}
      : KIND_COLORS[kind];
  if (disabled) {
    return {background: colorNames.background && 'border', text: 'textMuted'};
  }
  return colorNames;
}

/**
 * A labelled button. Other props go to AppPressable.
 * @param {object} props
 * @param {string} [props.label] Without it, pass `icon` and `aria-label`.
 * @param {keyof typeof KIND_COLORS | 'secondary'} [props.kind] `secondary` is
 *   white on the background and pale blue on a card.
 * @param {string} [props.icon]
 * @param {string} [props.trailingIcon]
 * @param {boolean} [props.compact]
 * @param {boolean} [props.pill] Fully round ends.
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 * @param {boolean} [props.disabled]
 */
export default function Button({
  label,
  kind = 'primary',
  icon,
  trailingIcon,
  compact = false,
  pill = false,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const {colors, shadows} = useTheme();
  const controlColorName = useControlColorName();
  const {background, text} = getColorNames({kind, disabled, controlColorName});
  const hasShadow = background && !disabled && !pill;

  return (
    <AppPressable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        pill && styles.pill,
        background && {backgroundColor: colors[background]},
        hasShadow && shadows.button,
        style,
      ]}
      {...pressableProps}>
      {loading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !loading && (
        <Icon name={icon} size={label ? 20 : 28} color={text} />
      )}
      {label && (
        <AppText
          variant={compact ? 'bodyStrong' : 'subheading'}
          color={text}
          centered
          maxFontSizeMultiplier={1.6}
          style={styles.label}>
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={20} color={text} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: 18},
  pill: {borderRadius: radii.pill},
  label: {flexShrink: 1},
});
