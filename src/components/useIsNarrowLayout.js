import {useWindowDimensions} from 'react-native';
import {useFontScale} from './FontScaleContext';

/**
 * Returns true when the window is narrower than `minimumWidth`.
 * @param {number} minimumWidth At a font scale of 1; it grows with the text.
 */
export default function useIsNarrowLayout(minimumWidth) {
  return useWindowDimensions().width < minimumWidth * useFontScale();
}
