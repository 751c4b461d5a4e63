import {createReviewLogs, START_MS} from '../dev/testing/recordBuilders';
import {createEmptyRecord} from '../src/domain/learnerRecord';
import {MINUTE_MS} from '../src/domain/time';
import {createCredentials, expect, test} from './support';
import {
  backUpNow,
  createAccount,
  fillFields,
  getRow,
  openSignIn,
  seedAccount,
  submitSignIn,
  waitForToast,
} from './support/accountSteps';
import {getButton} from './support/lessonSteps';

/** One lesson whose 12 items are due, on the fifth day of a streak. */
const PROGRESS = {
  doneLessonCount: 1,
  completedAtMs: START_MS - 11 * MINUTE_MS,
  settings: {streakDays: 5},
};

async function signInFromWelcome(page, credentials) {
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, credentials);
}

test('acceptance check 10: a restore after a reinstall brings back the due count and the streak', async ({
  app,
  page,
}) => {
  const credentials = createCredentials();
  await app.open({progress: PROGRESS});
  await expect(page.getByText('12 due')).toBeVisible();
  await expect(page.getByText('5-day streak')).toBeVisible();
  await createAccount(page, credentials);
  await backUpNow(page);

  await app.reinstall();
  await signInFromWelcome(page, credentials);
  await expect(page.getByText('0 due')).toBeVisible();
  await getButton(page, 'Restore').click();

  await expect(page.getByText('12 due')).toBeVisible();
  await expect(page.getByText('5-day streak')).toBeVisible();
});

test('acceptance check 11: typing "RESET" returns the app to the fresh-install state', async ({
  app,
  page,
}) => {
  await app.open({progress: PROGRESS});
  await createAccount(page, createCredentials());
  await getButton(page, 'Settings').click();
  await getButton(page, 'Reset all progress').click();
  await expect(getButton(page, 'Reset everything')).toBeDisabled();

  await fillFields(page, {'Type RESET to confirm': 'RESET'});
  await getButton(page, 'Reset everything').click();

  await expect(getButton(page, 'Start learning')).toBeVisible();
  await app.relaunch();
  await getButton(page, 'Start learning').click();
  await expect(page.getByText('0 due')).toBeVisible();
  expect(await app.readRecord()).toEqual({
    ...createEmptyRecord(),
    journalId: expect.any(String),
  });
  await getRow(page, 'Word list').click();
  await expect(page.getByText('No words yet')).toBeVisible();
});

test('the code of a reset mail replaces the password and signs in', async ({
  app,
  page,
  request,
  backend,
}) => {
  const {credentials} = await seedAccount(request, backend);
  const newPassword = 'a brand new password';
  await app.open();
  await getButton(page, 'Sign in').click();
  await fillFields(page, {Email: ` ${credentials.email.toUpperCase()} `});
  await getButton(page, 'Reset password').click();

  await getButton(page, 'Send code').click();
  const mail = await backend.waitForMail(credentials.email);
  await fillFields(page, {
    Code: mail.text.match(/\d{8}/)[0],
    'New password': newPassword,
  });
  await getButton(page, 'Change password').click();
  await expect(page.getByText('0 due')).toBeVisible();

  await app.reinstall();
  await signInFromWelcome(page, credentials);
  await expect(page.getByText(/wrong password/)).toBeVisible();
  await submitSignIn(page, {...credentials, password: newPassword});
  await expect(page.getByText('0 due')).toBeVisible();
});

test('a new phone replaces a larger backup only after both confirmations', async ({
  app,
  page,
  request,
  backend,
}) => {
  const {credentials, readSnapshot} = await seedAccount(request, backend, {
    doneLessonCount: 10,
    logCount: 240,
  });
  await app.open({progress: PROGRESS});
  await openSignIn(page);
  await submitSignIn(page, credentials);
  await getButton(page, 'Not now').click();

  await getButton(page, 'Settings').click();
  await getRow(page, 'Back up now').click();
  await expect(getRow(page, 'Your backup', 'radio')).toContainText(
    '10 lessons, 240 reviews',
  );
  await getRow(page, 'This phone', 'radio').click();
  await getButton(page, 'Back up this phone').click();
  expect((await readSnapshot()).lessonProgress).toHaveLength(10);
  await getButton(page, 'Replace backup').click();

  await expect(page.getByText('Progress backed up')).toBeVisible();
  expect((await readSnapshot()).lessonProgress).toHaveLength(1);
});

test('100,000 logs round-trip through a restore and a backup', async ({
  app,
  page,
  request,
  backend,
}) => {
  const {credentials, readSnapshot} = await seedAccount(request, backend, {
    doneLessonCount: 1,
    logCount: 100_000,
  });
  await app.open();
  await signInFromWelcome(page, credentials);
  await getButton(page, 'Restore').click();
  await waitForToast(page, 'Progress restored');
  await getButton(page, 'Settings').click();
  await getRow(page, 'Autoplay audio', 'switch').click();
  await expect(getRow(page, 'Autoplay audio', 'switch')).not.toBeChecked();
  await app.relaunch();

  await backUpNow(page);

  const storedSnapshot = await readSnapshot();
  // toEqual takes seconds on this many objects.
  expect(JSON.stringify(storedSnapshot.reviewLogs)).toBe(
    JSON.stringify(createReviewLogs(100_000)),
  );
  expect(storedSnapshot.settings.autoplay).toBe(false);
});

test('a toast leaves the back button uncovered', async ({app, page}) => {
  await app.open({progress: PROGRESS});
  await createAccount(page, createCredentials());
  await getButton(page, 'Settings').click();
  await page.route('**/backup', route => route.abort());
  await getRow(page, 'Back up now').click();
  await waitForToast(page, 'There’s no connection');

  await getButton(page, 'Back').click();

  await expect(page.getByText('12 due')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('deleting the account frees its email and keeps the progress', async ({
  app,
  page,
}) => {
  const credentials = createCredentials();
  await app.open({progress: PROGRESS});
  await createAccount(page, credentials);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await waitForToast(page, 'Account deleted');
  await getButton(page, 'Back').click();

  await expect(page.getByText('12 due')).toBeVisible();
  await createAccount(page, credentials);
});
