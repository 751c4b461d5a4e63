export const PHONE_VIEWPORT = {width: 390, height: 844};

/** Playwright options by variant name, which is also the output directory. */
export const SCREENSHOT_VARIANTS = {
  light: {colorScheme: 'light'},
  dark: {colorScheme: 'dark'},
  small: {viewport: {width: 320, height: 568}},
  tablet: {viewport: {width: 820, height: 1180}, deviceScaleFactor: 1},
  'large-text': {fontScale: 2},
};
