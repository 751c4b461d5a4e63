import {createAccountDevice} from '../../dev/testing/accountBuilders';
import {flushTasks, launchStore} from '../../dev/testing/testDevice';
import {DAY_MS} from '../domain/time';

async function launchLearner({settings, ...options} = {}) {
  const device = createAccountDevice({
    record: {doneLessonCount: 1, settings},
    ...options,
  });
  const getState = await launchStore(device);
  async function completeReview() {
    await getState().completeReview();
    await flushTasks();
  }
  return {device, getState, completeReview};
}

test('a completed lesson is backed up', async () => {
  const {device, getState} = await launchLearner();

  await getState().completeLesson(device.manifest.lessons[1]);
  await flushTasks();

  expect(device.readBackup().snapshot.lessonProgress).toHaveLength(2);
});

test('a second session on the same day is not backed up, also after a relaunch', async () => {
  const {device, completeReview} = await launchLearner();
  await completeReview();
  const getRelaunchedState = await launchStore(device);

  await getRelaunchedState().completeReview();
  await flushTasks();

  expect(device.countUploads()).toBe(1);
});

test('a session on the next day is backed up', async () => {
  const {device, completeReview} = await launchLearner();
  await completeReview();
  jest.setSystemTime(Date.now() + DAY_MS);

  await completeReview();

  expect(device.readBackup().snapshot.settings.streakDays).toBe(2);
});

test('nothing is uploaded on a metered connection', async () => {
  const {device, completeReview} = await launchLearner();
  device.adapters.network.setState({isMetered: true});

  await completeReview();

  expect(device.countUploads()).toBe(0);
});

test.each([
  ['with the switch off', {settings: {autoBackup: false}}],
  ['for a signed-out learner', {isSignedIn: false}],
])('nothing is uploaded %s', async (_name, options) => {
  const {device, completeReview} = await launchLearner(options);

  await completeReview();

  expect(device.countUploads()).toBe(0);
});

test('a server failure sets no notice, and the next session retries', async () => {
  const {device, getState, completeReview} = await launchLearner();
  device.api.setRefusal('unavailable');
  await completeReview();
  const {backupNotice} = getState();
  device.api.setRefusal(null);

  await completeReview();

  expect(backupNotice).toBeNull();
  expect(device.readBackup()).not.toBeNull();
});

test('a conflict changes neither side and sets a notice', async () => {
  const {device, getState, completeReview} = await launchLearner({
    backup: {doneLessonCount: 3},
  });

  await completeReview();

  expect(device.readBackup().snapshot.lessonProgress).toHaveLength(3);
  expect(device.readRecord().lessonProgress).toHaveLength(1);
  expect(getState().backupNotice.kind).toBe('backup_found');
});

test('a pending conflict is not uploaded again', async () => {
  const {device, completeReview} = await launchLearner({
    backup: {doneLessonCount: 3},
  });
  await completeReview();

  await completeReview();

  expect(device.countUploads()).toBe(1);
});

test.each([
  ['unauthorized', 'session_expired'],
  ['payload_too_large', 'upload_failed'],
])('the error %s sets the notice %s', async (errorCode, noticeKind) => {
  const {device, getState, completeReview} = await launchLearner();
  device.api.setRefusal(errorCode);

  await completeReview();

  expect(getState().backupNotice.kind).toBe(noticeKind);
});
