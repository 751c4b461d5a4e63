import {
  createCredentials,
  expectApiError,
  failTenLogins,
  registerAccount,
  waitUntil,
} from './helpers';

const createWrongCode = code => (code === '00000000' ? '11111111' : '00000000');

/** @param {import('./helpers').ContractContext} context */
export function definePasswordResetTests(context) {
  /** Registers an account and returns its token and a valid confirmation. */
  async function startReset() {
    const {credentials, token} = await registerAccount(context.client);
    const {email} = credentials;
    await context.client.requestPasswordReset(email);
    const code = await waitUntil(() => context.target.getResetCode(email));
    return {
      credentials,
      token,
      confirmation: {email, code, password: 'a new password'},
    };
  }

  function expectInvalidCode(confirmation) {
    return expectApiError(context.client.confirmPasswordReset(confirmation), {
      code: 'invalid_reset_code',
      status: 400,
    });
  }

  test('the mailed code replaces the password', async () => {
    const {client} = context;
    const {credentials, confirmation} = await startReset();

    await client.confirmPasswordReset(confirmation);

    expect(await client.login(confirmation)).toHaveProperty('token');
    await expectApiError(client.login(credentials), {
      code: 'invalid_credentials',
    });
  });

  test('a reset revokes existing tokens', async () => {
    const {token, confirmation} = await startReset();

    await context.client.confirmPasswordReset(confirmation);

    await expectApiError(context.client.downloadBackup(token), {
      code: 'unauthorized',
    });
  });

  test('a reset lifts the login rate limit', async () => {
    const {confirmation} = await startReset();
    await failTenLogins(context.client, confirmation.email);

    await context.client.confirmPasswordReset(confirmation);

    expect(await context.client.login(confirmation)).toHaveProperty('token');
  });

  test('a code is single use', async () => {
    const {confirmation} = await startReset();

    await context.client.confirmPasswordReset(confirmation);

    await expectInvalidCode(confirmation);
  });

  test('a code is invalid after 5 wrong attempts', async () => {
    const {confirmation} = await startReset();

    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      await expectInvalidCode({
        ...confirmation,
        code: createWrongCode(confirmation.code),
      });
    }

    await expectInvalidCode(confirmation);
  });

  test('a request for an unknown email succeeds', async () => {
    await expect(
      context.client.requestPasswordReset(createCredentials().email),
    ).resolves.toBeUndefined();
  });

  test('a second request within a minute is rate limited', async () => {
    const {email} = createCredentials();

    await context.client.requestPasswordReset(email);

    await expectApiError(context.client.requestPasswordReset(email), {
      code: 'rate_limited',
      status: 429,
      retryAfterSeconds: expect.any(Number),
    });
  });
}
