const MINIMUM_FONT_SIZE = 16;
/** A width reserve for rounding, and for marks that overhang their letter. */
const USABLE_WIDTH_RATIO = 0.96;
/** An upper bound of the font's space, as a fraction of the font size. */
const SPACE_WIDTH_RATIO = 0.3;

/** Returns the line count of greedy wrapping, or Infinity when a word exceeds `lineWidth`. */
function countLines(wordWidths, lineWidth) {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const wordWidth of wordWidths) {
    if (wordWidth > lineWidth) {
      return Infinity;
    }
    if (wordWidth > remainingWidth) {
      lineCount += 1;
      remainingWidth = lineWidth;
    }
    remainingWidth -= wordWidth + SPACE_WIDTH_RATIO;
  }
  return lineCount;
}

/**
 * Returns the largest integer font size at which a text fits in `width` and
 * `height` without breaking a word.
 *
 * @param {object} options
 * @param {number[]} options.wordWidths Of each word, at a font size of 1.
 * @param {number} options.lineHeightRatio
 * @param {number} options.width
 * @param {number} options.height
 */
export function fitFontSize({wordWidths, lineHeightRatio, width, height}) {
  let fontSize = Math.floor(height / lineHeightRatio);
  for (; fontSize > MINIMUM_FONT_SIZE; fontSize -= 1) {
    const lineWidth = (width * USABLE_WIDTH_RATIO) / fontSize;
    const lineCount = countLines(wordWidths, lineWidth);
    if (lineCount * fontSize * lineHeightRatio <= height) {
      return fontSize;
    }
  }
  return MINIMUM_FONT_SIZE;
}
