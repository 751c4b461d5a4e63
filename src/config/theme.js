import {createContext, useContext} from 'react';

const sharedColors = {
  primary: '#39B8FF',
  selected: '#FFCB3A',
  cyan: '#44DCF8',
  gold: '#FCC40B',
  coral: '#FF7A69',
  green: '#0ED89E',
  onAccent: '#06283D',
  white: '#FFFFFF',
  flame: '#F4573B',
  skyTop: '#39B8FF',
  skyBottom: '#7FD2FF',
  heroTop: '#1C5B83',
  heroBottom: '#1176B8',
  onHero: '#FFFFFF',
};

const lightColors = {
  ...sharedColors,
  background: '#DBF6FF',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF8FE',
  border: '#C4E3F3',
  divider: '#E6F3FA',
  textStrong: '#0F3F5E',
  text: '#1C5B83',
  textMuted: '#3D6B89',
  link: '#0868A8',
  successText: '#06684B',
  successBackground: '#D5F9EC',
  errorText: '#B3301F',
  errorBackground: '#FFE4DF',
  hintBackground: '#FFF3CC',
  backdrop: 'rgba(6, 40, 61, 0.55)',
};

const darkColors = {
  ...sharedColors,
  background: '#08202F',
  surface: '#12344A',
  surfaceMuted: '#1A425C',
  border: '#27536F',
  divider: '#1D465F',
  textStrong: '#F0F8FF',
  text: '#D3EAF8',
  textMuted: '#9DC0D6',
  link: '#6CCBFF',
  successText: '#6BF0C8',
  successBackground: '#0B4436',
  errorText: '#FFA99E',
  errorBackground: '#52251F',
  hintBackground: '#463A10',
  backdrop: 'rgba(0, 8, 14, 0.72)',
};

/** @typedef {keyof typeof lightColors} ColorName */

export const themes = {
  light: {
    isDark: false,
    colors: lightColors,
    shadows: {
      card: {boxShadow: '0 3px 10px rgba(28, 91, 131, 0.08)'},
      button: {boxShadow: '0 4px 8px rgba(15, 63, 94, 0.16)'},
      overlay: {boxShadow: '0 8px 24px rgba(15, 63, 94, 0.24)'},
    },
  },
  dark: {
    isDark: true,
    colors: darkColors,
    shadows: {
      card: {},
      button: {boxShadow: '0 4px 8px rgba(0, 0, 0, 0.2)'},
      overlay: {boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)'},
    },
  },
};

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

const ACCENT_NAMES = ['cyan', 'gold', 'coral', 'green'];

/**
 * Cycles through the four accents.
 * @param {number} index Zero-based position, such as a unit's.
 * @returns {ColorName}
 */
export function getAccentName(index) {
  return ACCENT_NAMES[index % ACCENT_NAMES.length];
}

/** Color names and icon of each kind of message. */
export const tones = {
  hint: {
    background: 'hintBackground',
    text: 'textStrong',
    accent: 'selected',
    icon: 'lightbulb-on-outline',
  },
  success: {
    background: 'successBackground',
    text: 'successText',
    accent: 'green',
    icon: 'check-bold',
  },
  error: {
    background: 'errorBackground',
    text: 'errorText',
    accent: 'coral',
    icon: 'alert-circle-outline',
  },
  info: {
    background: 'surfaceMuted',
    text: 'link',
    accent: 'primary',
    icon: 'information-outline',
  },
};

/** @typedef {keyof typeof tones} Tone */

/** Each weight is its own family, so no style sets fontWeight. */
export const fonts = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
  arabic: 'BalooBhaijaan2_600SemiBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight) {
  return {fontFamily, fontSize, lineHeight};
}

export const typography = {
  display: createTextStyle(fonts.bold, 46, 62),
  headline: createTextStyle(fonts.bold, 28, 36),
  title: createTextStyle(fonts.bold, 24, 32),
  heading: createTextStyle(fonts.bold, 20, 27),
  subheading: createTextStyle(fonts.bold, 18, 24),
  lead: createTextStyle(fonts.regular, 20, 27),
  body: createTextStyle(fonts.regular, 16, 22),
  bodyStrong: createTextStyle(fonts.bold, 16, 22),
  caption: createTextStyle(fonts.regular, 14, 19),
  captionStrong: createTextStyle(fonts.bold, 14, 19),
  label: createTextStyle(fonts.bold, 13, 18),
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  section: 14,
};

export const radii = {button: 16, card: 20, panel: 32, bubble: 18, pill: 999};

export const sizes = {touchTarget: 48, button: 56, control: 44, column: 560};

export const durations = {press: 150, transition: 220, celebration: 900};

/** The speech bubble: round, with one square corner. */
export const bubbleShape = {
  borderRadius: radii.bubble,
  borderBottomLeftRadius: 3,
};

/** The centered content column, with the screen's side padding. */
export const columnLayout = {
  width: '100%',
  maxWidth: sizes.column + 2 * spacing.xl,
  alignSelf: 'center',
  paddingHorizontal: spacing.xl,
};
