import {StyleSheet} from 'react-native';

import AppPressable from '../../components/AppPressable';
import Icon from '../../components/Icon';
import {radii, spacing, useTheme} from '../../config/theme';
import BilingualLabel from './BilingualLabel';

/**
 * A large button labelled in Egyptian Arabic and English.
 * @param {object} props
 * @param {import('./bilingualText').BilingualText} props.label
 * @param {string} props.icon
 * @param {import('../../config/theme').ColorName} [props.fill] An accent makes
 *   it the main action; the default is a smaller neutral button.
 * @param {boolean} [props.disabled]
 * @param {() => void} props.onPress
 */
export default function BilingualButton({
  label,
  icon,
  fill,
  disabled = false,
  onPress,
}) {
  const {colors, shadows} = useTheme();
  const enabledColor = fill ? 'onAccent' : 'textStrong';
  const color = disabled ? 'textMuted' : enabledColor;
  const backgroundColor = colors[disabled ? 'border' : (fill ?? 'surface')];

  return (
    <AppPressable
      aria-label={`${label.arabic}, ${label.english}`}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        fill ? styles.main : styles.secondary,
        !disabled && shadows.button,
        {backgroundColor},
      ]}>
      <Icon name={icon} size={fill ? 40 : 26} color={color} />
      <BilingualLabel text={label} fontSize={fill ? 28 : 20} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
  },
  main: {minHeight: 84, gap: spacing.md},
  secondary: {flex: 1, minHeight: 64, gap: 6},
});
