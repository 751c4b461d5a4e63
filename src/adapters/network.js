import NetInfo from '@react-native-community/netinfo';

/** Creates the source of connection changes. An unknown state counts as connected. */
export function createNetwork() {
  // By default netinfo polls a Google URL on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    /**
     * Calls `listener` with the current state, then on each change.
     *
     * @param {(state: {isConnected: boolean, isMetered: boolean}) => void} listener
     * @returns {() => void} Unsubscribes.
     */
    subscribe(listener) {
      let previous = null;
      // netinfo also emits for changes that do not matter here, such as signal strength.
      return NetInfo.addEventListener(state => {
        const isConnected = state.isConnected !== false;
        const isMetered = state.details?.isConnectionExpensive === true;
        if (
          isConnected !== previous?.isConnected ||
          isMetered !== previous?.isMetered
        ) {
          previous = {isConnected, isMetered};
          listener(previous);
        }
      });
    },
  };
}
