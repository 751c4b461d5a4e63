/** Creates a fake `haptics` adapter. */
export function createFakeHaptics() {
  const signals = [];
  const createSignal = name => () => {
    signals.push(name);
  };

  return {
    signalSuccess: createSignal('success'),
    signalError: createSignal('error'),
    signalSelection: createSignal('selection'),

    /** @returns {('success' | 'error' | 'selection')[]} The signals so far, oldest first. */
    getSignals: () => [...signals],
  };
}
