import {useWindowDimensions} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {durations} from '../../config/theme';

/** Movement below this is a tap; vertical movement is left to the scroll view. */
const PAN_ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 90;
/** A release counts as if it continued for this long, so a short flick is a swipe. */
const PROJECTION_SECONDS = 0.15;
const SWIPE_TIMING = {duration: durations.press};

/**
 * Returns a card's horizontal offset and gestures. `surfaceGesture` taps and
 * swipes. `controlsGesture` only swipes, because a recognized tap would cancel
 * the press of a button.
 *
 * @param {object} options
 * @param {boolean} options.hasPrevious
 * @param {() => void} options.onTap
 * @param {(offset: 1 | -1) => void} options.onSwipe Called once the card has
 *   left the screen, with 1 for a swipe to the left.
 */
export default function useCardGestures({hasPrevious, onTap, onSwipe}) {
  const {width} = useWindowDimensions();
  const translationX = useSharedValue(0);

  function createPan() {
    return Gesture.Pan()
      .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .onUpdate(event => {
        translationX.set(event.translationX);
      })
      .onEnd((event, isReleased) => {
        const distance =
          event.translationX + event.velocityX * PROJECTION_SECONDS;
        const offset = distance < 0 ? 1 : -1;
        const isSwipe =
          isReleased &&
          Math.abs(distance) >= SWIPE_DISTANCE &&
          Math.sign(distance) === Math.sign(event.translationX) &&
          (offset === 1 || hasPrevious);
        translationX.set(
          withTiming(
            isSwipe ? -offset * width : 0,
            SWIPE_TIMING,
            isFinished => {
              if (isSwipe && isFinished) {
                scheduleOnRN(onSwipe, offset);
              }
            },
          ),
        );
      });
  }

  const pan = createPan().withTestId('card-pan');
  const tap = Gesture.Tap()
    .withTestId('card-tap')
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onStart(() => {
      scheduleOnRN(onTap);
    });

  return {
    translationX,
    surfaceGesture: Gesture.Race(pan, tap),
    controlsGesture: createPan(),
  };
}
