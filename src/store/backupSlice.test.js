import {
  createAccountDevice,
  CREDENTIALS,
} from '../../dev/testing/accountBuilders';
import {
  createReviewLogs,
  createTestSnapshot,
} from '../../dev/testing/recordBuilders';
import {
  createTestDevice,
  flushTasks,
  launchStore,
} from '../../dev/testing/testDevice';
import {hasChangesSinceBackup, selectNewerSource} from '../domain/backup';
import {countReviewLogs} from '../domain/learnerRecord';

const DELAY_MS = 5000;

async function launchSignedIn(options) {
  const device = createAccountDevice({
    record: {doneLessonCount: 1},
    ...options,
  });
  return {device, getState: await launchStore(device)};
}

/** Returns a store whose `logCount` logs are archived in segment files. */
async function launchWithLogs(logCount) {
  const {device, getState} = await launchSignedIn();
  await getState().updateRecord(record => ({
    ...record,
    recentLogs: createReviewLogs(logCount),
  }));
  return {device, getState};
}

async function restoreOnNewPhone({api}) {
  const device = createTestDevice({api, record: null});
  const getState = await launchStore(device);
  await getState().signIn(CREDENTIALS);
  await getState().restoreBackup();
  return {device, getState};
}

function gradeFirstItem(getState) {
  return getState().gradeItem(getState().record.reviewItems[0].id, 'good', 900);
}

/** Leaves the server with the upload, and the record without its revision. */
async function backUpWithLostResponse(getState) {
  const {backupLink} = getState().record;
  await getState().backUpNow();
  await getState().updateRecord(record => ({...record, backupLink}));
}

/** Runs `interrupt` while `operate` awaits the server. Resolves to the error code, or null. */
async function interruptOperation(device, operate, interrupt) {
  device.api.setDelay(DELAY_MS);
  const errorCode = operate().then(
    () => null,
    error => error.code,
  );
  await flushTasks();
  await interrupt();
  await jest.advanceTimersByTimeAsync(DELAY_MS);
  device.api.setDelay(0);
  return errorCode;
}

describe('backUpNow', () => {
  test('links the record to the uploaded revision', async () => {
    const {device, getState} = await launchSignedIn();

    await getState().backUpNow();

    expect(device.readRecord().backupLink.revision).toBe(
      device.readBackup().revision,
    );
  });

  test('replaces the backup that this phone uploaded', async () => {
    const {device, getState} = await launchSignedIn();
    await getState().backUpNow();
    await gradeFirstItem(getState);

    await getState().backUpNow();

    expect(device.readBackup().snapshot.reviewLogs).toHaveLength(1);
  });

  test('keeps a grade made during the upload, as not backed up', async () => {
    const {device, getState} = await launchSignedIn();

    await interruptOperation(device, getState().backUpNow, () =>
      gradeFirstItem(getState),
    );

    expect(device.readRecord().recentLogs).toHaveLength(1);
    expect(hasChangesSinceBackup(device.readRecord())).toBe(true);
  });

  test('stores no link after a sign-out during the upload', async () => {
    const {device, getState} = await launchSignedIn();

    const errorCode = await interruptOperation(
      device,
      getState().backUpNow,
      getState().signOut,
    );

    expect(errorCode).toBe('canceled');
    expect(device.readRecord().backupLink).toBeNull();
  });

  test('succeeds after a lost response and a relaunch', async () => {
    const {device, getState} = await launchSignedIn();
    await gradeFirstItem(getState);
    await backUpWithLostResponse(getState);
    const getRelaunchedState = await launchStore(device);

    await getRelaunchedState().backUpNow();

    expect(device.readRecord().backupLink.revision).toBe(
      device.readBackup().revision,
    );
  });

  test('asks the learner after a lost response and a later grade', async () => {
    const {getState} = await launchSignedIn();
    await backUpWithLostResponse(getState);
    await gradeFirstItem(getState);

    await expect(getState().backUpNow()).rejects.toMatchObject({
      code: 'backup_conflict',
    });
  });

  test('preselects the phone after a lost response and a later grade', async () => {
    const {getState} = await launchSignedIn();
    await backUpWithLostResponse(getState);
    await gradeFirstItem(getState);

    const error = await getState()
      .backUpNow()
      .catch(conflict => conflict);

    expect(selectNewerSource(getState().record, error.details)).toBe('phone');
  });

  test('reports a conflict with a backup that this app cannot open', async () => {
    const {device, getState} = await launchSignedIn();
    const snapshot = createTestSnapshot(device.manifest, {doneLessonCount: 1});
    device.api.setBackup(CREDENTIALS.email, {...snapshot, schemaVersion: 99});

    await expect(getState().backUpNow()).rejects.toMatchObject({
      code: 'backup_conflict',
      details: {lessonCount: 1},
    });
  });

  test('uploads nothing from a phone without progress', async () => {
    const {device, getState} = await launchSignedIn({
      record: {},
      backup: {doneLessonCount: 3},
    });

    await expect(getState().backUpNow()).rejects.toMatchObject({
      code: 'no_progress',
    });
    expect(device.countUploads()).toBe(0);
  });

  test('uploads nothing when a log segment is missing', async () => {
    const {device, getState} = await launchWithLogs(1200);
    const [segment] = device.readRecord().logSegments;
    await device.adapters.fileSystem.removeFile(`logs/${segment.name}`);

    await expect(getState().backUpNow()).rejects.toMatchObject({
      code: 'unreadable_logs',
    });
    expect(device.countUploads()).toBe(0);
  });

  test('refuses a confirmed revision that another phone has replaced', async () => {
    const {device, getState} = await launchSignedIn({
      backup: {doneLessonCount: 2},
    });
    const {revision} = device.readBackup();
    device.api.setBackup(
      CREDENTIALS.email,
      createTestSnapshot(device.manifest, {doneLessonCount: 3}),
    );

    await expect(getState().backUpNow({revision})).rejects.toMatchObject({
      code: 'backup_conflict',
      details: {lessonCount: 3},
    });
  });
});

describe('restoreBackup', () => {
  test.each([
    [{schemaVersion: 99}, 'newer_version'],
    [{reviewItems: null}, 'malformed'],
  ])('refuses a snapshot with %j before any write', async (fields, code) => {
    const {device, getState} = await launchSignedIn();
    const snapshot = createTestSnapshot(device.manifest, {logCount: 900});
    device.api.setBackup(CREDENTIALS.email, {...snapshot, ...fields});
    const {storage, fileSystem} = device.adapters;
    const writeCount = storage.getWriteCount();

    await expect(getState().restoreBackup()).rejects.toMatchObject({code});

    expect(storage.getWriteCount()).toBe(writeCount);
    expect(fileSystem.listFileNames('logs')).toEqual([]);
  });

  test('does not replace a grade made during the download', async () => {
    const {device, getState} = await launchSignedIn({
      backup: {doneLessonCount: 3},
    });

    const errorCode = await interruptOperation(
      device,
      getState().restoreBackup,
      () => gradeFirstItem(getState),
    );

    expect(errorCode).toBe('backup_conflict');
    expect(device.readRecord().recentLogs).toHaveLength(1);
  });

  test('refuses a backup other than the confirmed revision', async () => {
    const {getState} = await launchSignedIn({backup: {doneLessonCount: 3}});

    await expect(
      getState().restoreBackup({revision: 'replaced-revision'}),
    ).rejects.toMatchObject({code: 'backup_conflict'});
  });

  test('writes nothing after a reset during the download', async () => {
    const {device, getState} = await launchSignedIn({
      backup: {doneLessonCount: 3},
    });

    await interruptOperation(
      device,
      getState().restoreBackup,
      getState().resetAllProgress,
    );

    expect(device.readRecord()).toBeNull();
  });

  test('creates the items of words added since the backup', async () => {
    const {device, getState} = await launchSignedIn({
      backup: {doneLessonCount: 1, reviewItems: []},
    });

    await getState().restoreBackup();

    expect(device.readRecord().unpresentedWordIds).toEqual(
      device.manifest.lessons[0].wordIds,
    );
  });

  test('downloads the audio of the restored lessons', async () => {
    const {device, getState} = await launchSignedIn({
      backup: {doneLessonCount: 3},
    });
    const [wordId] = device.manifest.lessons[2].wordIds;

    await getState().restoreBackup();
    await flushTasks();

    const {cachedAudioKeys, course} = getState();
    expect(cachedAudioKeys).toContain(course.wordsById.get(wordId).audioKey);
  });

  test('asks for the notification permission when the backup has the reminder on', async () => {
    const {device, getState} = await launchSignedIn({
      backup: {doneLessonCount: 1, settings: {reminderOn: true}},
    });

    await getState().restoreBackup();
    await flushTasks();

    expect(device.adapters.notifications.getPromptCount()).toBe(1);
    expect(device.adapters.notifications.getSchedule()).toHaveLength(30);
  });

  test('removes the replaced log segments', async () => {
    const {device, getState} = await launchWithLogs(1200);
    device.api.setBackup(
      CREDENTIALS.email,
      createTestSnapshot(device.manifest, {logCount: 600}),
    );

    await getState().restoreBackup();

    expect(device.adapters.fileSystem.listFileNames('logs')).toEqual(
      device.readRecord().logSegments.map(segment => segment.name),
    );
  });
});

describe('a long history', () => {
  test('40,001 logs survive a grade, a relaunch, a backup and a restore', async () => {
    const {device, getState} = await launchWithLogs(40_000);
    await gradeFirstItem(getState);
    const getRelaunchedState = await launchStore(device);
    await getRelaunchedState().backUpNow();

    const newPhone = await restoreOnNewPhone(device);

    expect(countReviewLogs(newPhone.device.readRecord())).toBe(40_001);
  });

  test('100,000 logs round-trip unchanged', async () => {
    const {device, getState} = await launchWithLogs(100_000);
    await getState().backUpNow();
    const newPhone = await restoreOnNewPhone(device);

    await newPhone.getState().backUpNow();

    // toEqual takes seconds on this many objects.
    expect(JSON.stringify(device.readBackup().snapshot.reviewLogs)).toBe(
      JSON.stringify(createReviewLogs(100_000)),
    );
    expect(device.countUploads()).toBe(2);
  });
});
