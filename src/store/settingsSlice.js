import pLimit from 'p-limit';
import {listActiveItems} from '../domain/course';
import {changeSettings} from '../domain/learnerRecord';
import {planReminders} from '../domain/reminders';
import {logBackgroundError} from './logBackgroundError';

/**
 * Settings, and the reminders that follow from them.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createSettingsSlice({set, get, adapters}) {
  const {notifications} = adapters;
  const serialize = pLimit(1);

  function listReminders() {
    const {course, record, notificationPermission} = get();
    const {reminderOn, reminderTime} = record.settings;
    if (!course || !reminderOn || notificationPermission !== 'granted') {
      return [];
    }
    const items = listActiveItems(course, record.reviewItems);
    return planReminders(items, reminderTime, Date.now()).map(
      createNotification,
    );
  }

  return {
    /** @type {'granted' | 'denied' | 'undetermined'} */
    notificationPermission: 'undetermined',

    /** @param {Partial<import('../domain/types').Settings>} changes */
    async updateSettings(changes) {
      await get().updateRecord(record => changeSettings(record, changes));
      if ('reminderOn' in changes || 'reminderTime' in changes) {
        await get().rescheduleReminders();
      }
    },

    /** Asks for the notification permission, then turns the reminder on. It never rejects. */
    async enableReminder() {
      try {
        set({notificationPermission: await notifications.requestPermission()});
      } catch (error) {
        // Settings then offers the prompt again.
        logBackgroundError(error);
      }
      await get().updateSettings({reminderOn: true});
    },

    /** Replaces the scheduled reminders. It never rejects. */
    rescheduleReminders() {
      return serialize(async () => {
        set({notificationPermission: await notifications.getPermission()});
        await notifications.replaceSchedule(listReminders());
      }).catch(logBackgroundError);
    },
  };
}

function createNotification({timeMs, dueItemCount}) {
  return {
    date: new Date(timeMs),
    title: 'yalla! Time to review',
    body:
      dueItemCount === 1
        ? '1 review is waiting. It only takes a moment.'
        : `${dueItemCount} reviews are waiting. A few minutes keeps your words fresh.`,
  };
}
