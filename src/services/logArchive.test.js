import {createFakeFileSystem} from '../../dev/fakes';
import {createReviewLogs} from '../../dev/testing/recordBuilders';
import {createEmptyRecord} from '../domain/learnerRecord';
import {createLogArchive, SEGMENT_LOG_COUNT} from './logArchive';

async function archiveLogs(recentLogs) {
  const fileSystem = createFakeFileSystem();
  const archive = createLogArchive({fileSystem});
  const record = await archive.archiveOlderLogs(
    {...createEmptyRecord(), recentLogs},
    write => write(),
  );
  return {fileSystem, archive, record};
}

test('readAllLogs returns archived and recent logs in their original order', async () => {
  const logs = createReviewLogs(2 * SEGMENT_LOG_COUNT + 7);

  const {archive, record} = await archiveLogs(logs);

  expect(await archive.readAllLogs(record)).toEqual(logs);
});

test('archiveOlderLogs leaves the newest log in the record', async () => {
  const logs = createReviewLogs(SEGMENT_LOG_COUNT + 1);

  const {record} = await archiveLogs(logs);

  expect(record.recentLogs).toEqual(logs.slice(-1));
});

test('readAllLogs rejects when a segment is missing', async () => {
  const {fileSystem, archive, record} = await archiveLogs(
    createReviewLogs(SEGMENT_LOG_COUNT + 1),
  );
  await fileSystem.removeDirectory('logs');

  await expect(archive.readAllLogs(record)).rejects.toThrow('does not exist');
});
