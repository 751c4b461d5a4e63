import {createFakeManifest} from '../../dev/fakeApi';
import {
  createRecord,
  createTestSnapshot,
  START_MS,
} from '../../dev/testing/recordBuilders';
import {
  containsProgress,
  needsSecondConfirmation,
  selectNewerSource,
} from './backup';

const EARLIER = '2027-03-08T09:00:00Z';
const LATER = '2027-03-09T09:00:00.5Z';

/** Returns a record with 2 lessons, all of which a backup at `lastBackupAt` contained. */
function createLinkedRecord(lastBackupAt = EARLIER) {
  const record = createRecord(createFakeManifest(), {doneLessonCount: 2});
  const {changeCount} = record;
  return {
    ...record,
    backupLink: {uid: 'uid', revision: 'old', lastBackupAt, changeCount},
  };
}

function createSummary(overrides) {
  return {
    lessonCount: 2,
    reviewCount: 0,
    lastBackupAt: LATER,
    revision: 'new',
    ...overrides,
  };
}

describe('containsProgress', () => {
  const createSnapshot = options =>
    createTestSnapshot(createFakeManifest(), {doneLessonCount: 1, ...options});

  test('is true for a snapshot with further logs', () => {
    expect(
      containsProgress(
        createSnapshot({logCount: 3}),
        createSnapshot({logCount: 2}),
      ),
    ).toBe(true);
  });

  test.each([
    ['a log', {logCount: 1}],
    [
      'a session',
      {dailyActivity: {'2027-03-12': {reviewCount: 0, sessionCount: 1}}},
    ],
    ['a star', {starredWordIds: ['tea']}],
    ['another completion of the same lesson', {completedAtMs: START_MS + 1}],
  ])('is false for a snapshot that lacks %s', (_description, options) => {
    expect(containsProgress(createSnapshot(), createSnapshot(options))).toBe(
      false,
    );
  });
});

describe('selectNewerSource', () => {
  test('selects a phone that has continued from the backup', () => {
    const record = {...createLinkedRecord(), changeCount: 99};

    expect(selectNewerSource(record, createSummary({isOnPhone: true}))).toBe(
      'phone',
    );
  });

  test('selects a backup that is newer than the phone’s', () => {
    expect(selectNewerSource(createLinkedRecord(), createSummary())).toBe(
      'backup',
    );
  });

  test('selects a phone whose last backup is newer', () => {
    const summary = createSummary({lastBackupAt: EARLIER});

    expect(selectNewerSource(createLinkedRecord(LATER), summary)).toBe('phone');
  });

  test('selects the backup for a phone that never backed up', () => {
    expect(selectNewerSource({backupLink: null}, createSummary())).toBe(
      'backup',
    );
  });
});

describe('needsSecondConfirmation', () => {
  const linkedRecord = createLinkedRecord();
  const unlinkedRecord = {...linkedRecord, backupLink: null};
  const containingSummary = createSummary({
    containsPhone: true,
    comparedChangeCount: linkedRecord.changeCount,
  });

  test.each([
    ['linked', linkedRecord],
    ['unlinked', unlinkedRecord],
  ])(
    'is false for restoring over %s progress that the backup contains',
    (_description, record) => {
      expect(needsSecondConfirmation(record, containingSummary, 'backup')).toBe(
        false,
      );
    },
  );

  test('is true for restoring over a change since the last backup', () => {
    const record = {...linkedRecord, changeCount: 99};
    const summary = createSummary({
      containsPhone: true,
      comparedChangeCount: 99,
    });

    expect(needsSecondConfirmation(record, summary, 'backup')).toBe(true);
  });

  test('is true for restoring over a change since the comparison', () => {
    const record = {...unlinkedRecord, changeCount: 99};

    expect(needsSecondConfirmation(record, containingSummary, 'backup')).toBe(
      true,
    );
  });

  test('is true for restoring a larger backup that lacks the phone’s progress', () => {
    const summary = createSummary({
      reviewCount: 40,
      containsPhone: false,
    });

    expect(needsSecondConfirmation(linkedRecord, summary, 'backup')).toBe(true);
  });

  test('is true for replacing a smaller backup that has progress of its own', () => {
    const summary = createSummary({lessonCount: 1, isOnPhone: false});

    expect(needsSecondConfirmation(linkedRecord, summary, 'phone')).toBe(true);
  });

  test('is false for replacing a backup that the phone contains', () => {
    const summary = createSummary({isOnPhone: true});

    expect(needsSecondConfirmation(linkedRecord, summary, 'phone')).toBe(false);
  });

  test.each(['phone', 'backup'])(
    'is true for keeping the %s when the comparison failed',
    keptSource => {
      expect(
        needsSecondConfirmation(linkedRecord, createSummary(), keptSource),
      ).toBe(true);
    },
  );
});
