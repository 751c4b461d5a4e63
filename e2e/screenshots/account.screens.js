import {createCredentials, expect, test} from '../support';
import {
  fillFields,
  getRow,
  openSignIn,
  seedAccount,
  submitSignIn,
} from '../support/accountSteps';
import {getButton} from '../support/lessonSteps';

const BACKUP = {doneLessonCount: 10, logCount: 240};

test('the sign-in forms', async ({app, page, captureScreen}) => {
  await app.open();
  await getButton(page, 'Sign in').click();
  await captureScreen('sign-in');
  await submitSignIn(page, createCredentials());
  await expect(page.getByText(/wrong password/)).toBeVisible();
  await captureScreen('sign-in-wrong-password');

  await getButton(page, 'Create an account').click();
  await captureScreen('create-account');
  await fillFields(page, {Password: 'correct horse battery'});
  await page.route('**/auth/register', route => route.abort());
  await getButton(page, 'Create account').click();
  await expect(page.getByText(/no connection/)).toBeVisible();
  await captureScreen('create-account-offline');

  await getButton(page, 'Back').click();
  await getButton(page, 'Reset password').click();
  await captureScreen('reset-password');
  await getButton(page, 'Send code').click();
  await getButton(page, 'Change password').click();
  await captureScreen('new-password-invalid');
});

test('a restore on a new phone', async ({
  app,
  page,
  request,
  backend,
  captureScreen,
}) => {
  await app.open();
  await getButton(page, 'Sign in').click();
  const {credentials} = await seedAccount(request, backend, BACKUP);
  await submitSignIn(page, credentials);
  await expect(page.getByText('Restore your progress?')).toBeVisible();
  await captureScreen('home-restore-offer');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'Restore the backup')).toBeVisible();
  await captureScreen('restore');
});

test('a conflict, and the account’s dialogs', async ({
  app,
  page,
  request,
  backend,
  captureScreen,
}) => {
  await app.open({progress: {doneLessonCount: 1}});
  await openSignIn(page);
  const {credentials} = await seedAccount(request, backend, BACKUP);
  await submitSignIn(page, credentials);
  await expect(getButton(page, 'Compare')).toBeVisible();
  await captureScreen('home-backup-conflict');
  await getButton(page, 'Compare').click();
  await captureScreen('backup-choice');
  await getButton(page, 'Restore the backup').click();
  await captureScreen('backup-choice-confirmation');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Settings').click();
  await getRow(page, 'Sign out').click();
  await captureScreen('sign-out');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await captureScreen('delete-account');
  await getRow(page, 'Also reset', 'switch').click();
  await getButton(page, 'Delete my account').click();
  await captureScreen('delete-account-and-reset');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await page.route('**/backup', route => route.abort());
  await getRow(page, 'Back up now').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('settings-backup-failed');
});

test('a backup with the same progress', async ({
  app,
  page,
  request,
  backend,
  captureScreen,
}) => {
  const progress = {doneLessonCount: 1};
  await app.open({progress});
  await openSignIn(page);
  const {credentials} = await seedAccount(request, backend, progress);
  await submitSignIn(page, credentials);
  await expect(page.getByText('Resume your backups')).toBeVisible();
  await captureScreen('home-backup-identical');
});

test('an expired session and a missing log segment', async ({
  app,
  page,
  request,
  backend,
  captureScreen,
}) => {
  const {credentials} = await seedAccount(request, backend);
  await app.open({
    progress: {
      doneLessonCount: 1,
      account: {uid: 'expired', email: credentials.email},
      logSegments: [{name: 'missing.json', logCount: 500}],
    },
  });
  await expect(page.getByText('Sign in again to back up')).toBeVisible();
  await captureScreen('home-session-expired');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, credentials);
  await expect(getButton(page, 'Back up now')).toBeVisible();
  await captureScreen('home-first-backup');
  await getButton(page, 'Back up now').click();
  await expect(getButton(page, 'Back up without it')).toBeVisible();
  await captureScreen('unreadable-history');
});
