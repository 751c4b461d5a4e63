import {createFakeStorage} from '../../dev/fakes';
import {
  createReviewItem,
  createReviewLogs,
} from '../../dev/testing/recordBuilders';
import {createEmptyRecord} from '../domain/learnerRecord';
import {createGradeEntry} from '../domain/reviewProgress';
import {
  createRecordRepository,
  JOURNAL_KEY,
  MAX_JOURNAL_ENTRY_COUNT,
  RECORD_KEY,
} from './recordRepository';

async function createStoredRecord() {
  const storage = createFakeStorage();
  const repository = createRecordRepository({storage});
  const record = await repository.saveRecord({
    ...createEmptyRecord(),
    reviewItems: [createReviewItem()],
  });
  return {storage, repository, record};
}

/** Grades the record's first item `gradeCount` times, and returns the last record. */
async function saveGrades(repository, initialRecord, gradeCount) {
  let record = initialRecord;
  for (const log of createReviewLogs(gradeCount, record.reviewItems[0].id)) {
    const entry = createGradeEntry(record.reviewItems[0], log);
    record = await repository.saveGrade(record, entry);
  }
  return record;
}

const reloadRecord = storage => createRecordRepository({storage}).loadRecord();

test('saveGrade does not rewrite the record', async () => {
  const {storage, repository, record} = await createStoredRecord();
  const recordText = storage.getItems()[RECORD_KEY];

  await saveGrades(repository, record, 2);

  expect(storage.getItems()[RECORD_KEY]).toBe(recordText);
});

test('loadRecord applies the grades of the journal', async () => {
  const {storage, repository, record} = await createStoredRecord();

  const gradedRecord = await saveGrades(repository, record, 3);

  expect(await reloadRecord(storage)).toEqual(gradedRecord);
});

test('loadRecord ignores the journal of an earlier record', async () => {
  const {storage, repository, record} = await createStoredRecord();
  await repository.saveRecord(await saveGrades(repository, record, 3));

  expect((await reloadRecord(storage)).recentLogs).toHaveLength(3);
});

test('saveGrade after loadRecord keeps the earlier grades of the journal', async () => {
  const {storage, repository, record} = await createStoredRecord();
  await saveGrades(repository, record, 2);
  const nextRepository = createRecordRepository({storage});

  await saveGrades(nextRepository, await nextRepository.loadRecord(), 1);

  expect((await reloadRecord(storage)).recentLogs).toHaveLength(3);
});

test('saveGrade moves a full journal into the record', async () => {
  const {storage, repository, record} = await createStoredRecord();

  await saveGrades(repository, record, MAX_JOURNAL_ENTRY_COUNT + 1);

  expect(JSON.parse(storage.getItems()[RECORD_KEY]).recentLogs).toHaveLength(
    MAX_JOURNAL_ENTRY_COUNT + 1,
  );
});

test('a saveGrade that is repeated after a failure stores one grade', async () => {
  const {storage, repository, record} = await createStoredRecord();
  storage.setWriteError(new Error('disk is full'));
  await saveGrades(repository, record, 1).catch(() => {});
  storage.setWriteError(null);

  await saveGrades(repository, record, 1);

  expect((await reloadRecord(storage)).recentLogs).toHaveLength(1);
});

test('loadRecord rejects when the journal is malformed', async () => {
  const {storage} = await createStoredRecord();
  await storage.setItem(JOURNAL_KEY, '{"schemaVersion":1}');

  await expect(reloadRecord(storage)).rejects.toThrow('journal: journalId');
});
