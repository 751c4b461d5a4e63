import {AppState} from 'react-native';

/** Creates the source of foreground changes. */
export function createLifecycle() {
  return {
    /**
     * Calls `listener` when the app enters or leaves the foreground. The iOS
     * state "inactive" (Control Center, a system prompt) is no change. On Android
     * a permission prompt counts as leaving.
     *
     * @param {(isForeground: boolean) => void} listener
     * @returns {() => void} Unsubscribes.
     */
    subscribe(listener) {
      let wasForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', state => {
        if (state === (wasForeground ? 'background' : 'active')) {
          wasForeground = !wasForeground;
          listener(wasForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
