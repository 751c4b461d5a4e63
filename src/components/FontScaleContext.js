import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';

/** A multiplier of every text size, applied on top of the system's. */
const FontScaleContext = createContext(1);

const LARGE_FONT_SCALE = 1.3;

/** Returns the product of the system's font scale and the context's. */
export function useFontScale() {
  return useWindowDimensions().fontScale * useContext(FontScaleContext);
}

/** Returns true when text is so large that a row should become a column. */
export function useIsLargeText() {
  return useFontScale() > LARGE_FONT_SCALE;
}

export default FontScaleContext;
