import {createListenerSet} from './listenerSet';

/**
 * Creates a fake `network` adapter. It only reports the state: the fake API has
 * its own offline switch.
 *
 * @param {{isConnected?: boolean, isMetered?: boolean}} [initialState]
 */
export function createFakeNetwork(initialState) {
  const listeners = createListenerSet();
  let networkState = {isConnected: true, isMetered: false, ...initialState};

  return {
    subscribe(listener) {
      listener(networkState);
      return listeners.subscribe(listener);
    },

    /** Merges `changes` into the state and notifies the subscribers. */
    setState(changes) {
      networkState = {...networkState, ...changes};
      listeners.emit(networkState);
    },
  };
}
