import {StyleSheet, Text, useWindowDimensions} from 'react-native';

import {fonts, sizes, spacing, useTheme} from '../config/theme';
import AppText from './AppText';
import {useFontScale, useIsLargeText} from './FontScaleContext';
import {getFittedFontSize, joinClitics, splitByStress} from './romanizedLayout';

const FONT_SIZES = {hero: 46, large: 28, medium: 20, row: 18, inline: 16};
const LINE_HEIGHT_RATIO = 1.36;
const MAX_LARGE_FONT_SCALE = 1.5;
/** The side padding of a Screen and of a Panel in it. */
const HORIZONTAL_PADDING = 4 * spacing.xl;

/**
 * A word or phrase with its stressed syllables marked. Long phrases step down
 * in size and wrap. Other props go to AppText.
 * @param {object} props
 * @param {{romanized: string, stressRanges: {start: number, end: number}[]}} props.utterance
 * @param {keyof typeof FONT_SIZES} [props.size]
 * @param {boolean} [props.centered] Defaults to true for `hero` and `large`.
 */
export default function RomanizedText({
  utterance,
  size = 'hero',
  centered = size === 'hero' || size === 'large',
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const fontScale = Math.min(useFontScale(), MAX_LARGE_FONT_SCALE);
  const fontSize = getFittedFontSize({
    text: utterance.romanized,
    maxFontSize: FONT_SIZES[size],
    lineWidth: Math.min(width - HORIZONTAL_PADDING, sizes.column) / fontScale,
  });
  // Large text needs the break: a word with its clitic can be wider than the line.
  const isLargeText = useIsLargeText();
  const formatSegment = text => (isLargeText ? text : joinClitics(text));

  return (
    <AppText
      color="textStrong"
      centered={centered}
      style={[{fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO}, style]}
      {...textProps}>
      {splitByStress(utterance).map(({text, isStressed}, index) =>
        isStressed ? (
          <Text key={index} style={[styles.stressed, {color: colors.link}]}>
            {formatSegment(text)}
          </Text>
        ) : (
          formatSegment(text)
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  stressed: {fontFamily: fonts.bold},
});
