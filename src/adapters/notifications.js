import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import {Platform} from 'react-native';

import {createPermission} from './permission';

const CHANNEL_ID = 'reminders';

// iOS truncates a trigger's date to seconds, and throws unless that is in the future.
const MIN_LEAD_TIME_MS = 2000;

async function createAndroidChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Daily reminder',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function requestSystemPermission() {
  // Android 13 shows no prompt until a channel exists.
  await createAndroidChannel();
  return Notifications.requestPermissionsAsync({
    ios: {allowAlert: true, allowSound: true},
  });
}

async function scheduleReminder({date, title, body}) {
  if (date.getTime() - Date.now() >= MIN_LEAD_TIME_MS) {
    await Notifications.scheduleNotificationAsync({
      content: {title, body, sound: true},
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/**
 * Creates the scheduler of local reminders. It sets no notification handler, so
 * a reminder that falls due while the app is open is not shown.
 */
export function createNotifications() {
  const enqueue = pLimit(1);
  const permission = createPermission({
    getResponse: Notifications.getPermissionsAsync,
    requestResponse: requestSystemPermission,
  });
  let lastTappedId = null;

  return {
    ...permission,

    /**
     * Replaces every scheduled reminder. Calls run one at a time, so overlapping
     * calls leave no duplicate. Without permission, nothing is scheduled.
     *
     * @param {{date: Date, title: string, body: string}[]} reminders
     */
    replaceSchedule: reminders =>
      enqueue(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        if ((await permission.getPermission()) !== 'granted') {
          return;
        }
        await createAndroidChannel();
        for (const reminder of reminders) {
          await scheduleReminder(reminder);
        }
      }),

    /** Calls `listener` once per tapped reminder, including the one that launched the app. */
    subscribeToTaps(listener) {
      // The launch tap can arrive both as the last response and as an event.
      function handleResponse(response) {
        const tappedId = response?.notification.request.identifier;
        if (tappedId && tappedId !== lastTappedId) {
          lastTappedId = tappedId;
          Notifications.clearLastNotificationResponse();
          listener();
        }
      }

      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
