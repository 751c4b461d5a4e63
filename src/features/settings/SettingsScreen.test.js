import {act, screen} from '@testing-library/react-native';

import {createFakeApi} from '../../../dev/fakeApi';
import {createFakeNotifications} from '../../../dev/fakes';
import {fillFields} from '../../../dev/testing/formSteps';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/renderApp';

const REMINDER = /^Daily reminder/;
const NOTIFICATIONS_OFF = 'Notifications are off';

async function openSettings(options) {
  const device = await renderApp({record: {doneLessonCount: 1}, ...options});
  await pressControl('Settings');
  return device;
}

async function returnToForeground({adapters}) {
  await act(async () => adapters.lifecycle.setForeground(false));
  await act(async () => adapters.lifecycle.setForeground(true));
  await advanceTime(0);
}

test.each([
  ['Autoplay audio', 'switch', {autoplay: false}],
  ['0.75×', 'radio', {playbackRate: 0.75}],
  ['A woman', 'radio', {speakerForm: 'woman'}],
  [/^Show Arabic script/, 'switch', {showArabicScript: true}],
])('the control %s stores its setting', async (name, role, expected) => {
  const device = await openSettings();

  await pressControl(name, role);

  expect(device.readRecord().settings).toMatchObject(expected);
});

test('"Permissions" opens the system settings', async () => {
  const device = await openSettings();

  await pressControl(/^Permissions/);

  expect(device.adapters.systemSettings.getOpenCount()).toBe(1);
});

test('a denied microphone links to the system settings', async () => {
  const device = await openSettings();
  device.adapters.audioRecorder.setPermission('denied');
  await returnToForeground(device);

  await pressControl('Open phone settings');

  expect(device.adapters.systemSettings.getOpenCount()).toBe(1);
});

describe('the daily reminder', () => {
  async function enableDeniedReminder() {
    const notifications = createFakeNotifications({promptAnswer: 'denied'});
    const device = await openSettings({adapters: {notifications}});
    await pressControl(REMINDER, 'switch');
    return device;
  }

  test('is scheduled at the chosen time', async () => {
    const device = await openSettings();
    await pressControl(REMINDER, 'switch');

    await fillFields({'Reminder time': '07:45'});

    const [reminder] = device.adapters.notifications.getSchedule();
    expect(reminder.date).toEqual(new Date(2027, 2, 11, 7, 45));
  });

  test('is unscheduled when turned off', async () => {
    const device = await openSettings();
    await pressControl(REMINDER, 'switch');

    await pressControl(REMINDER, 'switch');

    expect(device.adapters.notifications.getSchedule()).toEqual([]);
  });

  test('links to the system settings when the permission is denied', async () => {
    const device = await enableDeniedReminder();

    await pressControl('Open phone settings');

    expect(screen.getByText(NOTIFICATIONS_OFF)).toBeOnTheScreen();
    expect(device.adapters.systemSettings.getOpenCount()).toBe(1);
  });

  test('starts once the permission is granted in the system settings', async () => {
    const device = await enableDeniedReminder();

    device.adapters.notifications.setPermission('granted');
    await returnToForeground(device);

    expect(screen.queryByText(NOTIFICATIONS_OFF)).toBeNull();
    expect(device.adapters.notifications.getSchedule()).toHaveLength(30);
  });

  test('offers the system prompt when it is on without a permission', async () => {
    const device = await openSettings({record: {settings: {reminderOn: true}}});

    await pressControl('Allow notifications');

    expect(device.adapters.notifications.getPromptCount()).toBe(1);
  });

  test('offers the system prompt again after the request fails', async () => {
    const device = await openSettings();
    const error = new Error('channel "reminders" was not created');
    jest
      .spyOn(device.adapters.notifications, 'requestPermission')
      .mockRejectedValue(error);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await pressControl(/^Daily reminder/, 'switch');

    expect(
      screen.getByRole('button', {name: 'Allow notifications'}),
    ).toBeEnabled();
  });

  test('fires once on Tuesday at 19:00 after 3 opens on Monday at 20:00 with 0 due', async () => {
    const tuesdayMorningMs = new Date(2027, 2, 9, 8).getTime();
    const notifications = createFakeNotifications({permission: 'granted'});
    const device = await renderApp({
      nowMs: new Date(2027, 2, 8, 20).getTime(),
      record: {
        doneLessonCount: 1,
        completedAtMs: tuesdayMorningMs,
        settings: {reminderOn: true, reminderTime: '19:00'},
      },
      adapters: {notifications},
    });

    await relaunchApp(device);
    await relaunchApp(device);

    const beforeWednesday = notifications
      .getSchedule()
      .filter(reminder => reminder.date < new Date(2027, 2, 10));
    expect(beforeWednesday).toEqual([
      expect.objectContaining({
        date: new Date(2027, 2, 9, 19),
        body: expect.stringMatching(/^12 reviews/),
      }),
    ]);
  });

  test('opens Review when tapped', async () => {
    const device = await openSettings({
      record: {doneLessonCount: 1, completedAtMs: Date.UTC(2027, 2, 1)},
    });

    await act(() => device.adapters.notifications.emitTap());
    await advanceTime(500);

    expect(screen.getByText('1/12')).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('credits each speaker of the manifest once', async () => {
    await openSettings();

    await pressControl('About Bolbol');

    expect(screen.getByText('Placeholder voice')).toBeOnTheScreen();
  });

  test('says that the course text is unchecked', async () => {
    await openSettings();

    await pressControl('About Bolbol');

    expect(screen.getByText(/not yet been checked/)).toBeOnTheScreen();
  });

  test('opens before the course has loaded', async () => {
    await openSettings({record: {}, api: createFakeApi({manifest: null})});

    await pressControl('About Bolbol');

    expect(screen.getByText('Fonts')).toBeOnTheScreen();
  });
});
