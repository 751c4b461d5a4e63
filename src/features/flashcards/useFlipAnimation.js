import {useEffect, useState} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {durations} from '../../config/theme';

const EDGE_ON_DEGREES = 90;
const HALF_DURATION_MS = durations.transition / 2;
const CLOSE_TIMING = {
  duration: HALF_DURATION_MS,
  easing: Easing.in(Easing.quad),
};
const OPEN_TIMING = {
  duration: HALF_DURATION_MS,
  easing: Easing.out(Easing.quad),
};

/**
 * Rotates a card when `isFlipped` changes. `isBackShown` follows while the card
 * is edge-on, so only the visible side is ever mounted.
 */
export default function useFlipAnimation(isFlipped) {
  const rotationDegrees = useSharedValue(0);
  const [isBackShown, setIsBackShown] = useState(isFlipped);

  useEffect(() => {
    if (isBackShown === isFlipped) {
      rotationDegrees.set(withTiming(0, OPEN_TIMING));
      return;
    }
    rotationDegrees.set(
      withTiming(EDGE_ON_DEGREES, CLOSE_TIMING, isFinished => {
        if (isFinished) {
          rotationDegrees.set(-EDGE_ON_DEGREES);
          scheduleOnRN(setIsBackShown, isFlipped);
        }
      }),
    );
  }, [isBackShown, isFlipped, rotationDegrees]);

  return {rotationDegrees, isBackShown};
}
