import {createListenerSet} from './listenerSet';
import {createFakePermission} from './permission';

/**
 * Creates a fake `notifications` adapter, with the permission controls of
 * `createFakePermission`.
 *
 * @param {{permission?: string, promptAnswer?: string}} [permissionOptions]
 */
export function createFakeNotifications(permissionOptions) {
  const tapListeners = createListenerSet();
  const state = {schedule: [], hasLaunchTap: false};

  return {
    ...createFakePermission(permissionOptions),
    async replaceSchedule(reminders) {
      state.schedule = [...reminders];
    },
    subscribeToTaps(listener) {
      if (state.hasLaunchTap) {
        state.hasLaunchTap = false;
        listener();
      }
      return tapListeners.subscribe(listener);
    },

    /** @returns {{date: Date, title: string, body: string}[]} */
    getSchedule: () => [...state.schedule],
    /** Taps a notification. With no subscriber, it is the tap that launches the app. */
    emitTap() {
      state.hasLaunchTap = tapListeners.getCount() === 0;
      tapListeners.emit();
    },
  };
}
