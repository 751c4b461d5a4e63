/** @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus */

/**
 * Creates the permission methods of a fake. Like the system, it prompts only
 * while the status is `undetermined`.
 *
 * @param {{permission?: PermissionStatus, promptAnswer?: PermissionStatus}} [options]
 */
export function createFakePermission({
  permission = 'undetermined',
  promptAnswer = 'granted',
} = {}) {
  const state = {permission, promptAnswer, promptCount: 0};
  return {
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') {
        state.promptCount += 1;
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },

    /** Sets the status, as a change in the system settings does. */
    setPermission(status) {
      state.permission = status;
    },
    /** Sets the status that the next prompt gives. */
    setPromptAnswer(status) {
      state.promptAnswer = status;
    },
    /** Returns how many times the system prompt was shown. */
    getPromptCount: () => state.promptCount,
  };
}
