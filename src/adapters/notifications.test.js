import {
  emitResponse,
  notificationCenter,
  resetNotificationCenter,
} from '../../dev/fakes/libraries/expoNotifications';
import {createNotifications} from './notifications';

jest.mock('expo-notifications', () =>
  require('../../dev/fakes/libraries/expoNotifications'),
);

const MONDAY = new Date('2027-03-08T19:00:00Z');
const TUESDAY = new Date('2027-03-09T19:00:00Z');

const createReminder = date => ({
  date,
  title: 'Review',
  body: '12 words are due',
});
const getScheduledDates = () =>
  notificationCenter.requests.map(request => request.trigger.date);

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-03-08T08:00:00Z')});
  resetNotificationCenter();
});

test('requestPermission shows the prompt on a fresh install', async () => {
  notificationCenter.isGranted = false;

  expect(await createNotifications().requestPermission()).toBe('granted');
});

test('replaceSchedule schedules a reminder with a date trigger', async () => {
  await createNotifications().replaceSchedule([createReminder(MONDAY)]);

  expect(notificationCenter.requests).toMatchObject([
    {
      content: {title: 'Review', body: '12 words are due'},
      trigger: {type: 'date', date: MONDAY},
    },
  ]);
});

test('overlapping calls of replaceSchedule leave only the last schedule', async () => {
  const notifications = createNotifications();

  await Promise.all([
    notifications.replaceSchedule([
      createReminder(MONDAY),
      createReminder(TUESDAY),
    ]),
    notifications.replaceSchedule([createReminder(TUESDAY)]),
  ]);

  expect(getScheduledDates()).toEqual([TUESDAY]);
});

test('replaceSchedule skips a date that has just passed', async () => {
  jest.setSystemTime(MONDAY);

  await createNotifications().replaceSchedule([
    createReminder(MONDAY),
    createReminder(TUESDAY),
  ]);

  expect(getScheduledDates()).toEqual([TUESDAY]);
});

test('replaceSchedule only cancels when the permission is revoked', async () => {
  const notifications = createNotifications();
  await notifications.replaceSchedule([createReminder(MONDAY)]);
  notificationCenter.isGranted = false;

  await notifications.replaceSchedule([createReminder(TUESDAY)]);

  expect(getScheduledDates()).toEqual([]);
});

test('subscribeToTaps reports the launch tap', () => {
  const listener = jest.fn();
  emitResponse('monday');

  createNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('subscribeToTaps reports each notification once', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  ['monday', 'monday', 'tuesday'].forEach(emitResponse);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('subscribeToTaps reports no tap after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createNotifications().subscribeToTaps(listener);

  unsubscribe();
  emitResponse('monday');

  expect(listener).not.toHaveBeenCalled();
});
