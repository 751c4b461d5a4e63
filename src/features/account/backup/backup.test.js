import {screen} from '@testing-library/react-native';

import {CREDENTIALS} from '../../../../dev/testing/accountBuilders';
import {renderAccountSettings} from '../../../../dev/testing/accountSteps';
import {
  createReviewLogs,
  createTestSnapshot,
  START_MS,
} from '../../../../dev/testing/recordBuilders';
import {advanceTime, pressControl} from '../../../../dev/testing/renderApp';
import {formatDatetime} from '../../../domain/time';

const BACK_UP_NOW = /^Back up now/;
const CHOICE_TITLE = 'Which progress do you want to keep?';

const TEN_LESSONS = Array.from({length: 10}, (_, index) => ({
  lessonId: `lesson-${index}`,
  status: 'done',
  completedAt: formatDatetime(START_MS),
}));

const countBackupLessons = device =>
  device.readBackup().snapshot.lessonProgress.length;

describe('Back up now', () => {
  test('uploads and shows the time of the backup', async () => {
    await renderAccountSettings();

    await pressControl(BACK_UP_NOW);

    expect(screen.getByText('Last backup today, 09:00')).toBeOnTheScreen();
  });

  test('is disabled during an upload', async () => {
    const device = await renderAccountSettings();
    device.api.setDelay(5000);

    await pressControl(BACK_UP_NOW);

    expect(screen.getByRole('button', {name: /Backing up…/})).toBeDisabled();
  });

  test('offline shows a toast whose retry backs up', async () => {
    const device = await renderAccountSettings();
    device.setOffline(true);
    await pressControl(BACK_UP_NOW);
    expect(screen.getByText(/no connection/)).toBeOnTheScreen();
    device.setOffline(false);

    await pressControl('Retry');

    expect(countBackupLessons(device)).toBe(1);
  });

  test('a 401 opens Sign in with the email and keeps the progress', async () => {
    const device = await renderAccountSettings();
    device.api.revokeSessions(CREDENTIALS.email);

    await pressControl(BACK_UP_NOW);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      CREDENTIALS.email,
    );
    expect(device.readRecord().lessonProgress).toHaveLength(1);
  });

  test('a conflict opens no screen once the learner has left Settings', async () => {
    const device = await renderAccountSettings({backup: {doneLessonCount: 3}});
    device.api.setDelay(5000);
    await pressControl(BACK_UP_NOW);
    await pressControl('Back');

    // The upload is refused, and then the backup is downloaded for the comparison.
    await advanceTime(10_000);

    expect(screen.queryByText(CHOICE_TITLE)).toBeNull();
    expect(screen.getByText('Your backup is different')).toBeOnTheScreen();
  });

  test('on a phone without progress says that there is nothing to back up', async () => {
    await renderAccountSettings({record: {}});

    await pressControl(BACK_UP_NOW);

    expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  });

  test('omits a missing log segment only after a confirmation', async () => {
    const device = await renderAccountSettings({
      record: {
        doneLessonCount: 1,
        logSegments: [{name: 'missing.json', logCount: 500}],
      },
    });
    await pressControl(BACK_UP_NOW);
    expect(device.readBackup()).toBeNull();

    await pressControl('Back up without it');

    expect(countBackupLessons(device)).toBe(1);
  });
});

describe('a phone with 1 lesson and a backup with 10', () => {
  async function openConflict() {
    const device = await renderAccountSettings({
      backup: {lessonProgress: TEN_LESSONS, logCount: 240},
    });
    await pressControl(BACK_UP_NOW);
    return device;
  }

  test('"Back up now" prompts with both counts and leaves the server unchanged', async () => {
    const device = await openConflict();

    expect(screen.getByText('10 lessons, 240 reviews')).toBeOnTheScreen();
    expect(screen.getByText('1 lesson, 0 reviews')).toBeOnTheScreen();
    expect(countBackupLessons(device)).toBe(10);
  });

  test('the backup is preselected and the phone is marked as never backed up', async () => {
    await openConflict();

    expect(screen.getByRole('radio', {name: /^Your backup/})).toBeChecked();
    expect(screen.getByRole('radio', {name: /never backed up/})).toBeEnabled();
  });

  test('restoring needs a second confirmation', async () => {
    const device = await openConflict();
    await pressControl('Restore the backup');
    expect(device.readRecord().lessonProgress).toHaveLength(1);

    await pressControl('Replace and restore');

    expect(device.readRecord().lessonProgress).toHaveLength(10);
  });

  test('replacing the backup needs a second confirmation', async () => {
    const device = await openConflict();
    await pressControl(/^This phone/, 'radio');
    await pressControl('Back up this phone');
    expect(countBackupLessons(device)).toBe(10);

    await pressControl('Replace backup');

    expect(countBackupLessons(device)).toBe(1);
  });

  test('a backup replaced during the prompt is shown again, not restored', async () => {
    const device = await openConflict();
    device.api.setBackup(
      CREDENTIALS.email,
      createTestSnapshot(device.manifest, {doneLessonCount: 2}),
    );

    await pressControl('Restore the backup');
    await pressControl('Replace and restore');

    expect(screen.getByText('Nothing was replaced')).toBeOnTheScreen();
    expect(screen.getByText('2 lessons, 0 reviews')).toBeOnTheScreen();
  });
});

describe('a phone and a backup with different reviews', () => {
  const createLogs = (idPrefix, logCount) =>
    createReviewLogs(logCount).map(log => ({...log, id: idPrefix + log.id}));

  async function openConflict({phoneLogCount, backupLogCount}) {
    const device = await renderAccountSettings({
      record: {
        doneLessonCount: 1,
        recentLogs: createLogs('phone', phoneLogCount),
      },
      backup: {doneLessonCount: 1, logCount: backupLogCount},
    });
    await pressControl(BACK_UP_NOW);
    return device;
  }

  test('replacing the smaller backup needs a second confirmation', async () => {
    await openConflict({phoneLogCount: 40, backupLogCount: 30});
    await pressControl(/^This phone/, 'radio');

    await pressControl('Back up this phone');

    expect(screen.getByText('Replace your backup?')).toBeOnTheScreen();
  });

  test('restoring a backup that contains the phone needs no second confirmation', async () => {
    const device = await openConflict({phoneLogCount: 0, backupLogCount: 30});

    await pressControl('Restore the backup');

    expect(device.readRecord().recentLogs).toHaveLength(30);
  });
});

describe('Restore', () => {
  test('without a backup says so', async () => {
    await renderAccountSettings();

    await pressControl('Restore');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('on a phone without progress needs one confirmation', async () => {
    const device = await renderAccountSettings({
      record: {},
      backup: {doneLessonCount: 3},
    });
    await pressControl('Restore');

    await pressControl('Restore the backup');

    expect(device.readRecord().lessonProgress).toHaveLength(3);
  });

  test.each([
    [{schemaVersion: 99}, 'Update the app to restore'],
    [{reviewItems: null}, 'Your backup didn’t open'],
  ])('a snapshot with %j shows "%s"', async (fields, message) => {
    const device = await renderAccountSettings();
    const snapshot = {...createTestSnapshot(device.manifest), ...fields};
    device.api.setBackup(CREDENTIALS.email, snapshot);

    await pressControl('Restore');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

test('the "Automatic backup" switch turns the setting off', async () => {
  const device = await renderAccountSettings();

  await pressControl(/^Automatic backup/, 'switch');

  expect(device.readRecord().settings.autoBackup).toBe(false);
});
