import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import ArabicText from '../../components/ArabicText';

const MAX_FONT_SCALE = 1.4;

/**
 * Egyptian Arabic above its smaller English.
 * @param {object} props
 * @param {import('./bilingualText').BilingualText} props.text
 * @param {number} [props.fontSize] Of the Arabic.
 * @param {import('../../config/theme').ColorName} [props.color]
 * @param {boolean} [props.centered] Otherwise right-aligned.
 * @param {string} [props.role] Of the Arabic.
 */
export default function BilingualLabel({
  text,
  fontSize = 22,
  color = 'textStrong',
  centered = true,
  role,
}) {
  const textProps = {
    color,
    centered,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
  const alignment = !centered && styles.rightAligned;
  return (
    <View style={styles.label}>
      <ArabicText
        {...textProps}
        role={role}
        fontSize={fontSize}
        style={alignment}>
        {text.arabic}
      </ArabicText>
      <AppText
        {...textProps}
        variant="caption"
        style={[styles.english, alignment]}>
        {text.english}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flexShrink: 1},
  // Offsets the Arabic font's tall line.
  english: {marginTop: -4},
  rightAligned: {textAlign: 'right'},
});
