const FONT_SIZE_STEPS = [46, 38, 32, 28, 24, 20];
/** Nunito's average character width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;
/** Above this font size a phrase has to fit on one line; otherwise on two. */
const MAX_WRAPPING_FONT_SIZE = 32;
/** Invisible, and forbids a line break. The font has no non-breaking hyphen. */
const WORD_JOINER = '\u2060';

/** Returns `text` with no line break opportunity after a clitic's hyphen. */
export function joinClitics(text) {
  return text.replace(/-/g, `-${WORD_JOINER}`);
}

/**
 * Splits `romanized` into consecutive stressed and unstressed segments.
 * @param {{romanized: string, stressRanges: {start: number, end: number}[]}} utterance
 *   The ranges are ascending and end-exclusive.
 * @returns {{text: string, isStressed: boolean}[]}
 */
export function splitByStress({romanized, stressRanges}) {
  const segments = [];
  let offset = 0;
  for (const {start, end} of stressRanges) {
    segments.push({text: romanized.slice(offset, start), isStressed: false});
    segments.push({text: romanized.slice(start, end), isStressed: true});
    offset = end;
  }
  segments.push({text: romanized.slice(offset), isStressed: false});
  return segments.filter(segment => segment.text !== '');
}

/** Returns how many lines of `lineLength` characters `words` wrap to. */
function countLines(words, lineLength) {
  let lineCount = 1;
  let columnIndex = 0;
  for (const word of words) {
    if (columnIndex + word.length > lineLength) {
      lineCount += 1;
      columnIndex = 0;
    }
    columnIndex += word.length + 1;
  }
  return lineCount;
}

/**
 * Returns the largest font size step, up to `maxFontSize`, at which `text` fits
 * in `lineWidth` without breaking a word; the smallest step when none does.
 * @param {{text: string, maxFontSize: number, lineWidth: number}} options
 */
export function getFittedFontSize({text, maxFontSize, lineWidth}) {
  const words = text.split(' ');
  const maxWordLength = Math.max(...words.map(word => word.length));
  const fittedSize = FONT_SIZE_STEPS.find(fontSize => {
    const lineLength = lineWidth / (fontSize * CHARACTER_WIDTH_RATIO);
    const maxLineCount = fontSize > MAX_WRAPPING_FONT_SIZE ? 1 : 2;
    return (
      fontSize <= maxFontSize &&
      maxWordLength <= lineLength &&
      countLines(words, lineLength) <= maxLineCount
    );
  });
  return fittedSize ?? Math.min(maxFontSize, FONT_SIZE_STEPS.at(-1));
}
