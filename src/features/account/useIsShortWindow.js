import {useWindowDimensions} from 'react-native';

const MIN_TALL_HEIGHT = 640;

/** Returns whether decoration would push a screen's controls out of view. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
