/** Creates a fake `systemSettings` adapter. */
export function createFakeSystemSettings() {
  let openCount = 0;
  return {
    async open() {
      openCount += 1;
    },

    /** Returns how many times the system settings were opened. */
    getOpenCount: () => openCount,
  };
}
