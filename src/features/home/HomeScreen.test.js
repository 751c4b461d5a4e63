import {act, screen} from '@testing-library/react-native';

import {START_MS} from '../../../dev/testing/recordBuilders';
import {
  advanceTime,
  launchApp,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {createTestDevice} from '../../../dev/testing/testDevice';
import {DAY_MS, MINUTE_MS} from '../../domain/time';

const FIVE_DAY_STREAK = {streakDays: 5, lastActiveDate: '2027-03-10'};

test('Review is disabled and names the next due time while nothing is due', async () => {
  await renderApp({record: {doneLessonCount: 1}});

  expect(screen.getByText('Nothing due, next at 09:10')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Review'})).toBeDisabled();
});

test('the due count updates at the moment that items fall due', async () => {
  await renderApp({
    record: {doneLessonCount: 1},
    nowMs: START_MS + 10 * MINUTE_MS - 1000,
  });

  await advanceTime(1000);

  expect(screen.getByText('12 due')).toBeOnTheScreen();
  expect(screen.getByText('6 to hear, 6 to say')).toBeOnTheScreen();
});

test('the due count updates when the app returns to the foreground', async () => {
  const {adapters} = await renderApp({record: {doneLessonCount: 1}});
  await act(async () => adapters.lifecycle.setForeground(false));
  jest.setSystemTime(START_MS + DAY_MS);

  await act(async () => adapters.lifecycle.setForeground(true));

  expect(screen.getByText('12 due')).toBeOnTheScreen();
});

test('a backlog of reviews advises catching up first', async () => {
  await renderApp({record: {doneLessonCount: 4}, nowMs: START_MS + DAY_MS});

  expect(screen.getByText(/^Catch up first/)).toBeOnTheScreen();
});

test('the streak still shows on the day after the last session', async () => {
  await renderApp({
    record: {settings: FIVE_DAY_STREAK},
    nowMs: START_MS + DAY_MS,
  });

  expect(screen.getByText('5-day streak')).toBeOnTheScreen();
});

test('the streak shows 0 after a missed day', async () => {
  await renderApp({
    record: {settings: FIVE_DAY_STREAK},
    nowMs: START_MS + 2 * DAY_MS,
  });

  expect(screen.getByText('0-day streak')).toBeOnTheScreen();
});

test('the reviewed count covers today only', async () => {
  const dailyActivity = {
    '2027-03-09': {reviewCount: 7, sessionCount: 1},
    '2027-03-10': {reviewCount: 18, sessionCount: 1},
  };

  await renderApp({record: {dailyActivity}});

  expect(screen.getByText('18 reviewed today')).toBeOnTheScreen();
});

test('a finished course replaces the next lesson card', async () => {
  await renderApp({record: {doneLessonCount: 4}});

  expect(screen.getByText('Course complete')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Continue lesson'})).toBeNull();
});

test('a first launch without a connection offers a retry that loads the course', async () => {
  const device = createTestDevice();
  device.api.setOffline(true);
  await launchApp(device);
  expect(screen.getByText('Connect to get started')).toBeOnTheScreen();
  device.api.setOffline(false);

  await pressControl('Try again');

  expect(screen.getByText('Saying hello')).toBeOnTheScreen();
});

test('a server without a published course is not reported as offline', async () => {
  const device = createTestDevice();
  device.api.setRefusal('unavailable');

  await launchApp(device);

  expect(screen.getByText('The course didn’t load')).toBeOnTheScreen();
});
