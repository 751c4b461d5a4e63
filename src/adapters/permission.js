/** @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus */

/**
 * Creates `getPermission` and `requestPermission` from an Expo module's pair of
 * permission functions.
 *
 * Android reports "denied" with `canAskAgain` for notifications that were never
 * requested, and for a one-time microphone grant that has expired. Both count
 * as `undetermined`, until the user refuses a prompt in this launch.
 *
 * @param {{getResponse: Function, requestResponse: Function}} functions
 * @returns {{
 *   getPermission: () => Promise<PermissionStatus>,
 *   requestPermission: () => Promise<PermissionStatus>,
 * }}
 */
export function createPermission({getResponse, requestResponse}) {
  let wasRefused = false;

  async function getPermission() {
    const {granted, canAskAgain} = await getResponse();
    if (granted) {
      return 'granted';
    }
    return canAskAgain && !wasRefused ? 'undetermined' : 'denied';
  }

  async function requestPermission() {
    // On Android any request can pause the activity, which counts as leaving the foreground.
    const status = await getPermission();
    if (status !== 'undetermined') {
      return status;
    }
    const {granted} = await requestResponse();
    wasRefused = !granted;
    return granted ? 'granted' : 'denied';
  }

  return {getPermission, requestPermission};
}
