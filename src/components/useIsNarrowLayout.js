import {useWindowDimensions} from 'react-native';
import {useFontScale} from './FontScaleContext';

const MINIMUM_REGULAR_WIDTH = 370;

/** Returns true when a line holds little text: on a small phone, or with large text. */
export default function useIsNarrowLayout() {
  return useWindowDimensions().width / useFontScale() < MINIMUM_REGULAR_WIDTH;
}
