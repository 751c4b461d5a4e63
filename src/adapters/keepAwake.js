import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

const TAG = 'practice';

/**
 * Creates the switch that keeps the screen on. Errors are ignored: Android
 * rejects while the app has no activity, and then there is no screen to keep on.
 */
export function createKeepAwake() {
  return {
    activate() {
      activateKeepAwakeAsync(TAG).catch(() => {});
    },
    deactivate() {
      deactivateKeepAwake(TAG).catch(() => {});
    },
  };
}
