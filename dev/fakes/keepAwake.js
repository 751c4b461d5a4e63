/** Creates a fake `keepAwake` adapter. */
export function createFakeKeepAwake() {
  let isActive = false;
  return {
    activate() {
      isActive = true;
    },
    deactivate() {
      isActive = false;
    },

    /** Returns whether the screen is being kept on. */
    isActive: () => isActive,
  };
}
