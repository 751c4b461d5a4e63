/** Creates the listener registry behind a fake's `subscribe` method. */
export function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
    getCount: () => listeners.size,
  };
}
