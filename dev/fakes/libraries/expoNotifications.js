// A fake of expo-notifications for the adapter tests, written from the library's
// iOS and Android source. Call `resetNotificationCenter()` before each test.
import {Platform} from 'react-native';

import {createListenerSet} from '../listenerSet';

/** The state of the simulated system, which a test arranges and inspects. */
export const notificationCenter = {};

export function resetNotificationCenter() {
  Object.assign(notificationCenter, {
    isGranted: true,
    channelIds: new Set(),
    requests: [],
    lastResponse: null,
    responseListeners: createListenerSet(),
  });
}

/** Taps the notification with `identifier`. */
export function emitResponse(identifier) {
  notificationCenter.lastResponse = {notification: {request: {identifier}}};
  notificationCenter.responseListeners.emit(notificationCenter.lastResponse);
}

const lacksChannel = () =>
  Platform.OS === 'android' && notificationCenter.channelIds.size === 0;

export const AndroidImportance = {DEFAULT: 5};
export const SchedulableTriggerInputTypes = {DATE: 'date'};

export const getPermissionsAsync = async () => ({
  granted: notificationCenter.isGranted,
  canAskAgain: true,
});

/** The user accepts the prompt, which Android shows only once a channel exists. */
export async function requestPermissionsAsync() {
  notificationCenter.isGranted = !lacksChannel();
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(channelId) {
  notificationCenter.channelIds.add(channelId);
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationCenter.requests = [];
}

export async function scheduleNotificationAsync(request) {
  const {date, channelId} = request.trigger;
  if (Math.floor(date / 1000) * 1000 <= Date.now()) {
    throw new Error('time interval must be greater than 0');
  }
  if (
    Platform.OS === 'android' &&
    !notificationCenter.channelIds.has(channelId)
  ) {
    throw new Error(`channel "${channelId}" does not exist`);
  }
  notificationCenter.requests.push(request);
}

export const getLastNotificationResponse = () =>
  notificationCenter.lastResponse;

export function clearLastNotificationResponse() {
  notificationCenter.lastResponse = null;
}

export const addNotificationResponseReceivedListener = listener => ({
  remove: notificationCenter.responseListeners.subscribe(listener),
});
