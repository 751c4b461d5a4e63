import {fireEvent, screen} from '@testing-library/react-native';

import {CREDENTIALS} from '../../../../dev/testing/accountBuilders';
import {
  renderAccountApp,
  renderAccountSettings,
} from '../../../../dev/testing/accountSteps';
import {fillFields} from '../../../../dev/testing/formSteps';
import {advanceTime, pressControl} from '../../../../dev/testing/renderApp';

const {email, password} = CREDENTIALS;
const NEW_PASSWORD = 'a brand new password';

async function openSignIn() {
  const device = await renderAccountApp({isSignedIn: false, record: null});
  await pressControl('Sign in');
  return device;
}

async function submitSignIn(fields) {
  await fillFields({Email: email, Password: password, ...fields});
  await pressControl('Sign in');
}

const countLogins = ({api}) =>
  api.requests.filter(request => request.path === '/auth/login').length;

describe('Sign in', () => {
  test('from Welcome creates the profile and opens Home', async () => {
    const device = await openSignIn();

    await submitSignIn();

    expect(screen.getByText('0 due')).toBeOnTheScreen();
    expect(device.readRecord().account.email).toBe(email);
  });

  test('from Settings returns to Home', async () => {
    await renderAccountSettings({isSignedIn: false});
    await pressControl(/^Sign in/);

    await submitSignIn();

    expect(screen.getByText('0 due')).toBeOnTheScreen();
  });

  test('" Name@Example.com " is the account of name@example.com', async () => {
    const device = await openSignIn();

    await submitSignIn({Email: ' Name@Example.com '});

    expect(device.readRecord().account.email).toBe('name@example.com');
  });

  test('invalid fields show their errors and send nothing', async () => {
    const device = await openSignIn();

    await submitSignIn({Email: 'name', Password: 'short'});

    expect(screen.getByText(/^Enter an email like/)).toBeOnTheScreen();
    expect(screen.getByText(/8 or more characters/)).toBeOnTheScreen();
    expect(countLogins(device)).toBe(0);
  });

  test('a wrong password shows "wrong password"', async () => {
    await openSignIn();

    await submitSignIn({Password: 'not the password'});

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong password/);
  });

  test('a 10 s timeout shows "no connection" and keeps the typed text', async () => {
    const device = await openSignIn();
    device.api.setDelay(60_000);

    await submitSignIn();
    await advanceTime(10_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/no connection/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(password);
  });

  test('succeeds on a second attempt after a failure', async () => {
    const device = await openSignIn();
    device.api.setOffline(true);
    await submitSignIn();
    device.api.setOffline(false);

    await pressControl('Sign in');

    expect(device.readRecord().account.email).toBe(email);
  });

  test('a rate limit says how long to wait', async () => {
    const device = await openSignIn();
    device.api.setRefusal('rate_limited', {retryAfterSeconds: 841});

    await submitSignIn();

    expect(screen.getByText('Too many attempts')).toBeOnTheScreen();
    expect(screen.getByText('Try again in 15 minutes.')).toBeOnTheScreen();
  });

  test('the button and the return key together send one request', async () => {
    const device = await openSignIn();
    device.api.setDelay(1000);
    await submitSignIn();

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime(2000);

    expect(countLogins(device)).toBe(1);
  });
});

describe('Create account', () => {
  async function submitNewAccount(newEmail) {
    await fillFields({Email: newEmail});
    await pressControl('Create an account');
    await fillFields({Password: password});
    await pressControl('Create account');
  }

  test('signs in with the email typed on Sign in', async () => {
    const device = await openSignIn();

    await submitNewAccount('new@example.com');

    expect(device.readRecord().account.email).toBe('new@example.com');
  });

  test('an existing email shows its error', async () => {
    await openSignIn();

    await submitNewAccount(email);

    expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe('Reset password', () => {
  async function requestCode() {
    const device = await openSignIn();
    await fillFields({Email: email});
    await pressControl('Reset password');
    await pressControl('Send code');
    return device;
  }

  async function submitNewPassword(code) {
    await fillFields({Code: code, 'New password': NEW_PASSWORD});
    await pressControl('Change password');
  }

  test('the mailed code sets the password and signs in', async () => {
    const device = await requestCode();

    await submitNewPassword(device.api.getResetCode(email));

    expect(device.readRecord().account.email).toBe(email);
  });

  test('a wrong code shows its error', async () => {
    await requestCode();

    await submitNewPassword('00000000');

    expect(screen.getByText(/code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('"I already have a code" accepts the code without a second mail', async () => {
    const device = await requestCode();
    const code = device.api.getResetCode(email);
    await pressControl('Back');

    await pressControl('I already have a code');
    await submitNewPassword(code);

    expect(device.readRecord().account.email).toBe(email);
  });

  test('"Send a new code" replaces the code', async () => {
    const device = await requestCode();
    const firstCode = device.api.getResetCode(email);
    await advanceTime(60_000);

    await pressControl('Send a new code');

    expect(device.api.getResetCode(email)).not.toBe(firstCode);
  });

  test('a failed sign-in after the change returns to Sign in', async () => {
    const device = await requestCode();
    device.api.setDelay(1000);
    await submitNewPassword(device.api.getResetCode(email));
    await advanceTime(1000);

    device.api.setOffline(true);
    await advanceTime(1000);

    expect(screen.getByRole('heading', {name: 'Sign in'})).toBeOnTheScreen();
    expect(screen.getByText('Password changed')).toBeOnTheScreen();
  });
});
