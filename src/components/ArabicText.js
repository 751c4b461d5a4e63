import {StyleSheet} from 'react-native';

import {fonts} from '../config/theme';
import AppText from './AppText';

/** The font's natural line height; a smaller one clips its marks. */
export const LINE_HEIGHT_RATIO = 1.71;

/**
 * Arabic script, centered by default. Other props go to AppText.
 * @param {object} props
 * @param {number} [props.fontSize]
 */
export default function ArabicText({fontSize = 24, style, ...textProps}) {
  return (
    <AppText
      lang="ar"
      accessibilityLanguage="ar"
      color="textMuted"
      centered
      style={[
        styles.text,
        {fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO},
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontFamily: fonts.arabic, writingDirection: 'rtl'},
});
