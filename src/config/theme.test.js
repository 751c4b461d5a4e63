import {themes, tones} from './theme';

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(textNames, backgroundNames) {
  return textNames.flatMap(text => backgroundNames.map(name => [text, name]));
}

const COLOR_PAIRS = [
  ...createPairs(
    ['textStrong', 'text', 'textMuted', 'link', 'successText', 'errorText'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...Object.values(tones).flatMap(tone =>
    createPairs(
      [tone.text, 'textStrong', 'text', 'textMuted', 'link'],
      [tone.background],
    ),
  ),
  ...createPairs(
    ['onAccent'],
    ['primary', 'selected', 'cyan', 'gold', 'coral', 'green', 'skyTop'],
  ),
  ...createPairs(['onHero'], ['heroTop', 'heroBottom']),
];

describe.each(['light', 'dark'])('%s theme', scheme => {
  test.each(COLOR_PAIRS)(
    '%s on %s has a contrast of 4.5',
    (text, background) => {
      const {colors} = themes[scheme];

      const ratio = getContrastRatio(colors[text], colors[background]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
