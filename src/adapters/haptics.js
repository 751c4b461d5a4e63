import * as Haptics from 'expo-haptics';
import {Platform} from 'react-native';

const {AndroidHaptics, NotificationFeedbackType} = Haptics;

/**
 * Android's own feedback types follow the system's touch setting and need no
 * VIBRATE permission. A device that lacks a type rejects, and gives no feedback.
 */
function emitFeedback(androidType, emitDefaultFeedback) {
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(androidType)
      : emitDefaultFeedback();
  feedback.catch(() => {});
}

/** Creates the haptic signals, which never throw. */
export function createHaptics() {
  return {
    signalSuccess: () =>
      emitFeedback(AndroidHaptics.Confirm, () =>
        Haptics.notificationAsync(NotificationFeedbackType.Success),
      ),
    signalError: () =>
      emitFeedback(AndroidHaptics.Reject, () =>
        Haptics.notificationAsync(NotificationFeedbackType.Error),
      ),
    signalSelection: () =>
      emitFeedback(AndroidHaptics.Clock_Tick, Haptics.selectionAsync),
  };
}
