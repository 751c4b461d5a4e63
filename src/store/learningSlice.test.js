import {START_MS} from '../../dev/testing/recordBuilders';
import {
  createTestDevice,
  flushTasks,
  launchStore,
} from '../../dev/testing/testDevice';
import {DAY_MS, formatDatetime, MINUTE_MS} from '../domain/time';
import {SAVE_RETRY_DELAY_MS} from './recordSlice';

const ITEM_ID = 'hello:recognize';

async function launchAfterFirstLesson() {
  const device = createTestDevice({record: {doneLessonCount: 1}});
  return {device, getState: await launchStore(device)};
}

test('completeLesson creates two items for each word, due in 10 minutes', async () => {
  const device = createTestDevice();
  const getState = await launchStore(device);

  await getState().completeLesson(device.manifest.lessons[0]);

  expect(device.readRecord().reviewItems.map(item => item.dueAt)).toEqual(
    Array(12).fill(formatDatetime(START_MS + 10 * MINUTE_MS)),
  );
});

test('completeLesson on a done lesson changes no item and no completedAt', async () => {
  const {device, getState} = await launchAfterFirstLesson();
  await getState().gradeItem(ITEM_ID, 'good', 1000);
  const {reviewItems, lessonProgress} = device.readRecord();
  jest.setSystemTime(START_MS + DAY_MS);

  await getState().completeLesson(device.manifest.lessons[0]);

  expect(device.readRecord()).toMatchObject({reviewItems, lessonProgress});
});

test('gradeItem stores the item, its log and the daily count with one write', async () => {
  const {device, getState} = await launchAfterFirstLesson();
  const writeCount = device.adapters.storage.getWriteCount();

  await getState().gradeItem(ITEM_ID, 'good', 1234.4);

  const record = device.readRecord();
  expect(device.adapters.storage.getWriteCount()).toBe(writeCount + 1);
  expect(record.reviewItems[0]).toMatchObject({id: ITEM_ID, reps: 1});
  expect(record.recentLogs).toMatchObject([
    {reviewItemId: ITEM_ID, elapsedMs: 1234},
  ]);
  expect(record.dailyActivity['2027-03-10'].reviewCount).toBe(1);
});

test('undoGrade restores the item, the logs and the daily count', async () => {
  const {device, getState} = await launchAfterFirstLesson();
  const {reviewItems, recentLogs, dailyActivity} = device.readRecord();
  const gradeReceipt = await getState().gradeItem(ITEM_ID, 'again', 1000);

  await getState().undoGrade(gradeReceipt);

  expect(device.readRecord()).toMatchObject({
    reviewItems,
    recentLogs,
    dailyActivity,
  });
});

test('concurrent changes are all stored', async () => {
  const {device, getState} = await launchAfterFirstLesson();
  device.adapters.storage.setWriteDelay(500);

  getState().gradeItem(ITEM_ID, 'good', 1000);
  getState().toggleStar('tea');
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.readRecord()).toMatchObject({
    recentLogs: [{reviewItemId: ITEM_ID}],
    starredWordIds: ['tea'],
  });
});

test('a grade whose write fails is not shown until a retry stores it', async () => {
  const {device, getState} = await launchAfterFirstLesson();
  device.adapters.storage.setWriteError(new Error('disk is full'));
  getState().gradeItem(ITEM_ID, 'good', 1000);
  await flushTasks();
  expect(getState().record.recentLogs).toHaveLength(0);

  device.adapters.storage.setWriteError(null);
  await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

  expect(device.readRecord().recentLogs).toHaveLength(1);
});

test('resetWord returns both items to their creation values and keeps the logs', async () => {
  const {device, getState} = await launchAfterFirstLesson();
  const {reviewItems} = device.readRecord();
  await getState().gradeItem('hello:recognize', 'easy', 1000);
  await getState().gradeItem('hello:produce', 'again', 1000);

  await getState().resetWord('hello');

  expect(device.readRecord().reviewItems).toEqual(reviewItems);
  expect(device.readRecord().recentLogs).toHaveLength(2);
});

test('a change queued behind a reset does not recreate the record', async () => {
  const {device, getState} = await launchAfterFirstLesson();

  await Promise.all([
    getState().resetAllProgress(),
    getState().toggleStar('tea'),
  ]);

  expect(device.readRecord()).toBeNull();
});
