// Each fixture is data that a released version stored. Never edit one: add a
// directory for a new version, and a migration that keeps these tests passing.
import {createFakeFileSystem, createFakeStorage} from '../../dev/fakes';
import journal from '../../dev/testing/storedFormats/v1/journal.json';
import logSegment from '../../dev/testing/storedFormats/v1/logSegment.json';
import record from '../../dev/testing/storedFormats/v1/record.json';
import recordingIndex from '../../dev/testing/storedFormats/v1/recordingIndex.json';
import snapshot from '../../dev/testing/storedFormats/v1/snapshot.json';
import version2Record from '../../dev/testing/storedFormats/v2/record.json';
import {createLogArchive} from './logArchive';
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

  expect(await repository.loadRecord()).toEqual({
    ...record,
    schemaVersion: 2,
    journalId: null,
  });
});

test('a version 2 record opens whole', async () => {
  const storage = createFakeStorage({
    'bolbol.record': JSON.stringify(version2Record),
  });

  expect(await createRecordRepository({storage}).loadRecord()).toEqual(
    version2Record,
  );
});

test('a version 1 journal opens whole', async () => {
  const storage = createFakeStorage({
    'bolbol.record': JSON.stringify(version2Record),
    'bolbol.journal': JSON.stringify(journal),
  });
  const [{log, item, date}] = journal.entries;

  expect(await createRecordRepository({storage}).loadRecord()).toEqual({
    ...version2Record,
    reviewItems: [version2Record.reviewItems[0], item],
    recentLogs: [...version2Record.recentLogs, log],
    dailyActivity: {
      ...version2Record.dailyActivity,
      [date]: {reviewCount: 1, sessionCount: 0},
    },
    changeCount: version2Record.changeCount + 1,
  });
});

test('a version 1 log segment opens whole', async () => {
  const archive = createLogArchive(await createVersion1Device());

  expect(await archive.readAllLogs(record)).toEqual([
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
