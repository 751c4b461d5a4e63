import {useWindowDimensions} from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** Returns true when a step needs its compact layout to fit without scrolling. */
export default function useIsShortScreen() {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
