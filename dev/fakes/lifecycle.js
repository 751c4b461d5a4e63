import {createListenerSet} from './listenerSet';

/** Creates a fake `lifecycle` adapter that starts in the foreground. */
export function createFakeLifecycle() {
  const listeners = createListenerSet();
  let wasForeground = true;

  return {
    subscribe: listeners.subscribe,

    /** Moves the app to the foreground (true) or the background (false). */
    setForeground(isForeground) {
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listeners.emit(isForeground);
      }
    },
  };
}
