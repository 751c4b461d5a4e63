import {useContext} from 'react';
import {StyleSheet, Text} from 'react-native';

import {fonts, typography, useTheme} from '../config/theme';
import FontScaleContext from './FontScaleContext';

const LARGE_FONT_SIZE = 24;

function getDefaultColorName(variant) {
  if (variant === 'caption') {
    return 'textMuted';
  }
  return typography[variant].fontFamily === fonts.bold ? 'textStrong' : 'text';
}

/**
 * All text of the app. Other props go to Text.
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {import('../config/theme').ColorName} [props.color]
 * @param {boolean} [props.centered]
 * @param {number} [props.maxFontSizeMultiplier] Defaults to 2, or to 1.5 for
 *   text of 24 points or more, whose words would otherwise outgrow a line.
 */
export default function AppText({
  variant = 'body',
  color = getDefaultColorName(variant),
  centered = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  const textStyle = [
    variantStyles[variant],
    {color: colors[color]},
    centered && styles.centered,
    style,
  ];
  const {fontSize, lineHeight} = StyleSheet.flatten(textStyle);
  const maxScale =
    maxFontSizeMultiplier ?? (fontSize >= LARGE_FONT_SIZE ? 1.5 : 2);
  const scale = Math.min(useContext(FontScaleContext), maxScale);
  const scaledStyle = scale !== 1 && {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  };

  return (
    <Text
      aria-level={textProps.role === 'heading' ? 1 : undefined}
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, scaledStyle]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: {textAlign: 'center', maxWidth: '100%'},
});
