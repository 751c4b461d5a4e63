import {createFakeFileSystem, createFakeStorage} from '../../dev/fakes';
import {createReviewLogs} from '../../dev/testing/recordBuilders';
import {createEmptyRecord} from '../domain/learnerRecord';
import {createRecordRepository, SEGMENT_LOG_COUNT} from './recordRepository';

function createRepository() {
  const fileSystem = createFakeFileSystem();
  const storage = createFakeStorage();
  return {
    fileSystem,
    repository: createRecordRepository({storage, fileSystem}),
  };
}

function createRecordWithLogs(logCount) {
  return {...createEmptyRecord(), recentLogs: createReviewLogs(logCount)};
}

test('readAllLogs returns archived and recent logs in their original order', async () => {
  const {repository} = createRepository();
  const record = createRecordWithLogs(2 * SEGMENT_LOG_COUNT + 7);

  await repository.saveRecord(record);

  expect(await repository.readAllLogs(await repository.loadRecord())).toEqual(
    record.recentLogs,
  );
});

test('saveRecord leaves the newest log in the record', async () => {
  const {repository} = createRepository();
  const record = createRecordWithLogs(SEGMENT_LOG_COUNT + 1);

  const {recentLogs} = await repository.saveRecord(record);

  expect(recentLogs).toEqual(record.recentLogs.slice(-1));
});

test('saveRecord stores no record when a segment cannot be written', async () => {
  const {repository, fileSystem} = createRepository();
  fileSystem.setWriteError(new Error('disk is full'));

  await expect(
    repository.saveRecord(createRecordWithLogs(SEGMENT_LOG_COUNT + 1)),
  ).rejects.toThrow('disk is full');

  expect(await repository.loadRecord()).toBeNull();
});

test('loadRecord reads no segment', async () => {
  const {repository, fileSystem} = createRepository();
  await repository.saveRecord(createRecordWithLogs(SEGMENT_LOG_COUNT + 1));
  const readText = jest.spyOn(fileSystem, 'readText');

  await repository.loadRecord();

  expect(readText).not.toHaveBeenCalled();
});

test('readAllLogs rejects when a segment is missing', async () => {
  const {repository, fileSystem} = createRepository();
  const record = await repository.saveRecord(
    createRecordWithLogs(SEGMENT_LOG_COUNT + 1),
  );
  await fileSystem.removeDirectory('logs');

  await expect(repository.readAllLogs(record)).rejects.toThrow(
    'does not exist',
  );
});
