import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {radii, sizes, useTheme} from '../config/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';
import {useControlColorName} from './SurfaceContext';

/**
 * A round button with an icon or a short text. Other props go to AppPressable.
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {string} [props.icon]
 * @param {string} [props.text] Shown in place of an icon, such as "0.75×".
 * @param {import('../config/theme').ColorName} [props.fill] An accent; the
 *   default is neutral.
 * @param {import('../config/theme').ColorName} [props.color] Of the icon.
 * @param {number} [props.size]
 * @param {boolean} [props.disabled]
 */
function IconButton({
  label,
  icon,
  text,
  fill,
  color = fill ? 'onAccent' : 'textStrong',
  size = sizes.control,
  disabled = false,
  style,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const controlColorName = useControlColorName();
  const backgroundColor = colors[fill && !disabled ? fill : controlColorName];
  const contentStyle = disabled && styles.disabled;
  const contentColor = disabled ? 'textMuted' : color;

  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      pressedScale={0.92}
      style={[
        styles.button,
        {minWidth: size, minHeight: size, backgroundColor},
        style,
      ]}
      {...pressableProps}>
      {text ? (
        <AppText
          variant="label"
          color={contentColor}
          maxFontSizeMultiplier={1.4}
          style={[styles.text, contentStyle]}>
          {text}
        </AppText>
      ) : (
        <Icon
          name={icon}
          size={Math.round(size * 0.52)}
          color={contentColor}
          style={contentStyle}
        />
      )}
    </AppPressable>
  );
}

export default memo(IconButton);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: {paddingHorizontal: 4},
  disabled: {opacity: 0.45},
});
