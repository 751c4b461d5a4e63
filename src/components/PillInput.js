import {useContext, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {fonts, radii, spacing, typography, useTheme} from '../config/theme';
import FontScaleContext from './FontScaleContext';
import Icon from './Icon';
import {useControlColorName} from './SurfaceContext';

/**
 * The input of TextField and SearchField. Other props, `ref` included, go to
 * TextInput.
 * @param {object} props
 * @param {string} [props.icon]
 * @param {React.ReactNode} [props.trailing]
 * @param {boolean} [props.invalid]
 */
export default function PillInput({
  icon,
  trailing,
  invalid = false,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const {colors, isDark} = useTheme();
  const backgroundColor = colors[useControlColorName()];
  const fontSize = typography.body.fontSize * useContext(FontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.link : backgroundColor;
  const borderColor = invalid ? colors.errorText : validBorderColor;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.pill, {backgroundColor, borderColor}]}>
      {icon && <Icon name={icon} size={22} color="textMuted" />}
      <TextInput
        aria-invalid={invalid}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, {fontSize, color: colors.textStrong}]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    // The pill's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
