import {createReviewLogs} from '../../dev/testing/recordBuilders';
import {createTestDevice, launchStore} from '../../dev/testing/testDevice';
import {SEGMENT_LOG_COUNT} from '../services/logArchive';
import {createRecordingLibrary} from '../services/recordingLibrary';
import {JOURNAL_KEY, RECORD_KEY} from '../services/recordRepository';
import {SAVE_RETRY_DELAY_MS} from './recordSlice';

async function createDeviceWithRecording() {
  const device = createTestDevice({record: {doneLessonCount: 1}});
  const {fileSystem} = device.adapters;
  const uri = 'file:///cache/recording.m4a';
  fileSystem.addExternalFile(uri, new Uint8Array(100));
  await createRecordingLibrary({fileSystem}).saveRecording(
    {uri, durationMs: 900, levels: [1]},
    {wordId: 'tea', romanized: 'shāy', voiceName: 'Teta'},
  );
  return device;
}

test('a launch keeps the recordings when storage has lost the record', async () => {
  const device = await createDeviceWithRecording();
  await device.adapters.storage.removeItem(RECORD_KEY);

  const getState = await launchStore(device);

  expect(getState().recordings).toHaveLength(1);
});

test('resetAllProgress removes the recordings', async () => {
  const device = await createDeviceWithRecording();
  const getState = await launchStore(device);

  await getState().resetAllProgress();

  expect(device.adapters.fileSystem.listFileNames('recordings')).toEqual([]);
});

/** The next write of the record moves a segment of its logs to a file. */
async function launchWithFullSegment() {
  const device = createTestDevice({
    record: {recentLogs: createReviewLogs(SEGMENT_LOG_COUNT + 1)},
  });
  return {device, getState: await launchStore(device)};
}

test('the record is not stored while its segment cannot be written', async () => {
  const {device, getState} = await launchWithFullSegment();
  device.adapters.fileSystem.setWriteError(new Error('disk is full'));

  getState().toggleStar('tea');
  await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

  expect(device.readRecord().starredWordIds).toEqual([]);
});

test('retries of a failed record write add no segment file', async () => {
  const {device, getState} = await launchWithFullSegment();
  device.adapters.storage.setWriteError(new Error('disk is full'));

  getState().toggleStar('tea');
  await jest.advanceTimersByTimeAsync(3 * SAVE_RETRY_DELAY_MS);

  expect(device.adapters.fileSystem.listFileNames('logs')).toHaveLength(1);
});

test('a launch reads no segment', async () => {
  const {device, getState} = await launchWithFullSegment();
  await getState().toggleStar('tea');
  const readText = jest.spyOn(device.adapters.fileSystem, 'readText');

  await launchStore(device);

  expect(readText).not.toHaveBeenCalledWith(expect.stringMatching(/^logs/));
});

test('resetAllProgress removes the journal', async () => {
  const device = createTestDevice({record: {doneLessonCount: 1}});
  const getState = await launchStore(device);
  await getState().gradeItem('hello:recognize', 'good', 1000);

  await getState().resetAllProgress();

  expect(Object.keys(device.adapters.storage.getItems())).not.toContain(
    JOURNAL_KEY,
  );
});
