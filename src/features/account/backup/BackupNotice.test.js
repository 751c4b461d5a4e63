import {screen} from '@testing-library/react-native';

import {CREDENTIALS} from '../../../../dev/testing/accountBuilders';
import {renderAccountApp} from '../../../../dev/testing/accountSteps';
import {fillFields} from '../../../../dev/testing/formSteps';
import {pressControl, relaunchApp} from '../../../../dev/testing/renderApp';

const OFFER_TITLE = 'Restore your progress?';
const BACKUP = {doneLessonCount: 3, logCount: 12};

/** Signs in from Welcome, or from Settings on a phone with `record`. */
async function signIn({record = null, backup}) {
  const device = await renderAccountApp({isSignedIn: false, record, backup});
  if (record) {
    await pressControl('Settings');
  }
  await pressControl(/^Sign in/);
  await fillFields({Email: CREDENTIALS.email, Password: CREDENTIALS.password});
  await pressControl('Sign in');
  return device;
}

test('signing in from Welcome offers the backup and restores nothing yet', async () => {
  const device = await signIn({backup: BACKUP});

  expect(screen.getByText(/^3 lessons, 12 reviews/)).toBeOnTheScreen();
  expect(device.readRecord().lessonProgress).toEqual([]);
});

test('"Restore" restores the backup and removes the offer', async () => {
  const device = await signIn({backup: BACKUP});

  await pressControl('Restore');

  expect(device.readRecord().lessonProgress).toHaveLength(3);
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('"Not now" removes the offer', async () => {
  await signIn({backup: BACKUP});

  await pressControl('Not now');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('a phone without progress gets the offer again at launch', async () => {
  const device = await signIn({backup: BACKUP});

  await relaunchApp(device);

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('an account without a backup gets no offer', async () => {
  await signIn({});

  expect(screen.queryByRole('button', {name: 'Not now'})).toBeNull();
});

test('a phone with progress compares before it restores', async () => {
  await signIn({record: {doneLessonCount: 1}, backup: BACKUP});

  await pressControl('Compare');

  expect(screen.getByRole('radio', {name: /^This phone/})).toBeOnTheScreen();
});

test('a phone with the same progress as its backup resumes backups with one tap', async () => {
  const progress = {doneLessonCount: 1};
  const device = await signIn({record: progress, backup: progress});
  expect(screen.getByText('Resume your backups')).toBeOnTheScreen();

  await pressControl('Back up now');

  expect(device.readRecord().backupLink.revision).toBe(
    device.readBackup().revision,
  );
});

test('a phone with progress and no backup is offered its first one', async () => {
  const device = await signIn({record: {doneLessonCount: 1}});

  await pressControl('Back up now');

  expect(device.readBackup().snapshot.lessonProgress).toHaveLength(1);
});

test('"Try again" repeats a failed check for a backup', async () => {
  const device = await signIn({backup: BACKUP});
  device.api.setRefusal('unavailable');
  await relaunchApp(device);
  device.api.setRefusal(null);

  await pressControl('Try again');

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('a missing token leads to Sign in', async () => {
  const device = await renderAccountApp({record: {doneLessonCount: 1}});
  await device.adapters.tokenStore.deleteToken();
  await relaunchApp(device);

  await pressControl('Sign in');

  expect(screen.getByText(/^Please sign in again/)).toBeOnTheScreen();
});
