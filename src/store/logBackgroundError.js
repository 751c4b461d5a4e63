/**
 * Handles the failure of a task that runs again by itself, such as a prefetch.
 * Being offline is expected, so it is not logged.
 */
export function logBackgroundError(error) {
  if (error.code !== 'no_connection') {
    console.warn(error);
  }
}
