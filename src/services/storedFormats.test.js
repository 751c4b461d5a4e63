// Each fixture is data that a released version stored. Never edit one: add a
// directory for a new version, and a migration that keeps these tests passing.
import {createFakeFileSystem, createFakeStorage} from '../../dev/fakes';
import logSegment from '../../dev/testing/storedFormats/v1/logSegment.json';
import record from '../../dev/testing/storedFormats/v1/record.json';
import recordingIndex from '../../dev/testing/storedFormats/v1/recordingIndex.json';
import snapshot from '../../dev/testing/storedFormats/v1/snapshot.json';
import {createRecordingLibrary} from './recordingLibrary';
import {createRecordRepository} from './recordRepository';
import {parseSnapshot} from './snapshot';

async function createVersion1Device() {
  const storage = createFakeStorage({'bolbol.record': JSON.stringify(record)});
  const fileSystem = createFakeFileSystem();
  await fileSystem.writeText('logs/segment.json', JSON.stringify(logSegment));
  await fileSystem.writeText(
    'recordings/index.json',
    JSON.stringify(recordingIndex),
  );
  return {storage, fileSystem};
}

test('a version 1 record opens whole', async () => {
  const repository = createRecordRepository(await createVersion1Device());

  expect(await repository.loadRecord()).toEqual(record);
});

test('a version 1 log segment opens whole', async () => {
  const repository = createRecordRepository(await createVersion1Device());

  expect(await repository.readAllLogs(record)).toEqual([
    ...logSegment.reviewLogs,
    ...record.recentLogs,
  ]);
});

test('a version 1 recording index opens whole', async () => {
  const library = createRecordingLibrary(await createVersion1Device());

  expect(await library.loadRecordings()).toEqual(recordingIndex.recordings);
});

test('a version 1 snapshot opens whole', () => {
  expect(parseSnapshot(snapshot)).toEqual(snapshot);
});
