import {screen} from '@testing-library/react-native';

import {createFakeStorage} from '../../../dev/fakes';
import {
  advanceTime,
  launchApp,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {createTestDevice} from '../../../dev/testing/testDevice';
import {RECORD_KEY} from '../../services/recordRepository';
import {SAVE_RETRY_DELAY_MS} from '../../store/recordSlice';

const TRUNCATED_RECORD = '{"schemaVersion":1,"lessonProg';

function renderWithRecordText(text) {
  return renderApp({
    adapters: {storage: createFakeStorage({[RECORD_KEY]: text})},
  });
}

test('an unreadable record shows the recovery screen and is not overwritten', async () => {
  const {adapters} = await renderWithRecordText(TRUNCATED_RECORD);

  await pressControl('Try again');

  expect(screen.getByText('Your progress didn’t open')).toBeOnTheScreen();
  expect(adapters.storage.getItems()[RECORD_KEY]).toBe(TRUNCATED_RECORD);
});

test('nothing is written while the record is unreadable', async () => {
  const {adapters} = await renderWithRecordText(TRUNCATED_RECORD);

  await advanceTime(5000);

  expect(adapters.storage.getWriteCount()).toBe(0);
});

test('a record from a newer app asks for an update', async () => {
  await renderWithRecordText('{"schemaVersion":99}');

  expect(screen.getByText('Update Bolbol to continue')).toBeOnTheScreen();
});

test('"Try again" opens the record after a transient read error', async () => {
  const device = createTestDevice({record: {doneLessonCount: 1}});
  device.adapters.storage.setReadError(new Error('database is locked'));
  await launchApp(device);
  device.adapters.storage.setReadError(null);

  await pressControl('Try again');

  expect(screen.getByText('Being polite')).toBeOnTheScreen();
});

test('"Start over" leads to Welcome after a confirmation', async () => {
  await renderWithRecordText(TRUNCATED_RECORD);
  await pressControl('Start over');

  await pressControl('Delete and start over');

  expect(
    screen.getByRole('button', {name: 'Start learning'}),
  ).toBeOnTheScreen();
});

test('"Start over" offline, with no cached course, leads to a retry button', async () => {
  const device = createTestDevice({
    adapters: {storage: createFakeStorage({[RECORD_KEY]: TRUNCATED_RECORD})},
  });
  device.setOffline(true);
  await launchApp(device);
  await pressControl('Start over');
  await pressControl('Delete and start over');

  await pressControl('Start learning');

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('a failed write shows a banner until its retry succeeds', async () => {
  const {adapters} = await renderApp({record: null});
  adapters.storage.setWriteError(new Error('disk is full'));
  await pressControl('Start learning');
  expect(screen.getByText('Couldn’t save your progress')).toBeOnTheScreen();

  adapters.storage.setWriteError(null);
  await advanceTime(SAVE_RETRY_DELAY_MS);

  expect(screen.queryByText('Couldn’t save your progress')).toBeNull();
  expect(screen.getByText('0 due')).toBeOnTheScreen();
});
