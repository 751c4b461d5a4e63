import {createTestDevice, launchStore} from '../../dev/testing/testDevice';
import {createRecordingLibrary} from '../services/recordingLibrary';
import {RECORD_KEY} from '../services/recordRepository';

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
