import {screen} from '@testing-library/react-native';

import {CREDENTIALS} from '../../../dev/testing/accountBuilders';
import {renderAccountSettings} from '../../../dev/testing/accountSteps';
import {fillFields} from '../../../dev/testing/formSteps';
import {pressControl} from '../../../dev/testing/renderApp';

const KEYWORD_LABEL = 'Type RESET to confirm';

describe('Sign out', () => {
  test('warns about progress that is not backed up', async () => {
    await renderAccountSettings();

    await pressControl(/^Sign out/);

    expect(screen.getByText(/isn’t backed up/)).toBeOnTheScreen();
  });

  test('replaces the account rows with "Sign in"', async () => {
    await renderAccountSettings();

    await pressControl(/^Sign out/);
    await pressControl('Yes, sign out');

    expect(screen.getByRole('button', {name: /^Sign in/})).toBeOnTheScreen();
    expect(screen.queryByText('Delete account')).toBeNull();
  });
});

describe('Reset all progress', () => {
  async function typeKeyword(keyword, options) {
    const device = await renderAccountSettings(options);
    await pressControl('Reset all progress');
    await fillFields({[KEYWORD_LABEL]: keyword});
    return device;
  }

  test.each(['', 'reset', 'RESE'])('is disabled for %j', async keyword => {
    await typeKeyword(keyword);

    expect(
      screen.getByRole('button', {name: 'Reset everything'}),
    ).toBeDisabled();
  });

  test('"RESET" removes the record and returns to Welcome', async () => {
    const device = await typeKeyword('RESET');

    await pressControl('Reset everything');

    expect(screen.getByText('Start learning')).toBeOnTheScreen();
    expect(device.readRecord()).toBeNull();
  });

  test('a cancelled dialog opens again disabled', async () => {
    await typeKeyword('RESET');

    await pressControl('Cancel');
    await pressControl('Reset all progress');

    expect(
      screen.getByRole('button', {name: 'Reset everything'}),
    ).toBeDisabled();
  });
});

describe('Delete account', () => {
  async function openDeleteAccount() {
    const device = await renderAccountSettings();
    await pressControl('Delete account');
    return device;
  }

  async function confirmDeletionWithReset() {
    await pressControl('Also reset all progress', 'switch');
    await pressControl('Delete my account');
    await fillFields({[KEYWORD_LABEL]: 'RESET'});
    await pressControl('Delete everything');
  }

  test('removes the account and keeps the progress', async () => {
    const device = await openDeleteAccount();

    await pressControl('Delete my account');
    await pressControl('Delete for good');

    expect(device.api.hasAccount(CREDENTIALS.email)).toBe(false);
    expect(device.readRecord().account).toBeNull();
    expect(device.readRecord().lessonProgress).toHaveLength(1);
  });

  test('with a reset also removes the record', async () => {
    const device = await openDeleteAccount();

    await confirmDeletionWithReset();

    expect(device.api.hasAccount(CREDENTIALS.email)).toBe(false);
    expect(device.readRecord()).toBeNull();
  });

  test('resets nothing when the server is unreachable', async () => {
    const device = await openDeleteAccount();
    device.setOffline(true);

    await confirmDeletionWithReset();

    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    expect(device.readRecord().lessonProgress).toHaveLength(1);
  });
});
