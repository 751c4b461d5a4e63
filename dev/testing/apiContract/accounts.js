import {
  createCredentials,
  createSnapshot,
  expectApiError,
  failTenLogins,
  registerAccount,
} from './helpers';

/** @param {import('./helpers').ContractContext} context */
export function defineAccountTests(context) {
  test('register returns a token and the account', async () => {
    const credentials = createCredentials();

    expect(await context.client.register(credentials)).toEqual({
      token: expect.any(String),
      account: {uid: expect.any(String), email: credentials.email},
    });
  });

  test('register rejects a taken email', async () => {
    const {credentials} = await registerAccount(context.client);

    await expectApiError(context.client.register(credentials), {
      code: 'email_taken',
      status: 409,
    });
  });

  test.each([
    ['an email without a domain', {email: 'learner'}, 'invalid_email'],
    ['a password of 7 characters', {password: '1234567'}, 'invalid_password'],
    [
      'a password of 73 bytes',
      {password: `${'ع'.repeat(36)}a`},
      'invalid_password',
    ],
  ])('register rejects %s', async (_, overrides, code) => {
    await expectApiError(
      context.client.register(createCredentials(overrides)),
      {code, status: 400},
    );
  });

  test('login ignores the case of the email and spaces around it', async () => {
    const {credentials, account} = await registerAccount(context.client);

    const session = await context.client.login({
      ...credentials,
      email: ` ${credentials.email.toUpperCase()} `,
    });

    expect(session.account).toEqual(account);
  });

  test('login rejects a wrong password', async () => {
    const {credentials} = await registerAccount(context.client);

    await expectApiError(
      context.client.login({...credentials, password: 'wrong password'}),
      {code: 'invalid_credentials', status: 401},
    );
  });

  test('login rejects an unknown email like a wrong password', async () => {
    await expectApiError(context.client.login(createCredentials()), {
      code: 'invalid_credentials',
    });
  });

  test('login is rate limited after 10 failures', async () => {
    const {credentials} = await registerAccount(context.client);

    await failTenLogins(context.client, credentials.email);

    await expectApiError(context.client.login(credentials), {
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    });
  });

  test('logout revokes only its own token', async () => {
    const {client} = context;
    const {credentials, token} = await registerAccount(client);
    const otherSession = await client.login(credentials);

    await client.logout(token);

    await expectApiError(client.downloadBackup(token), {code: 'unauthorized'});
    expect(await client.downloadBackup(otherSession.token)).toBeNull();
  });

  test('deleteAccount revokes the token', async () => {
    const {token} = await registerAccount(context.client);

    await context.client.deleteAccount(token);

    await expectApiError(context.client.downloadBackup(token), {
      code: 'unauthorized',
    });
  });

  test('deleteAccount frees the email and removes the backup', async () => {
    const {client} = context;
    const {credentials, token} = await registerAccount(client);
    await client.uploadBackup(token, createSnapshot(), null);

    await client.deleteAccount(token);

    const session = await client.register(credentials);
    expect(await client.downloadBackup(session.token)).toBeNull();
  });

  test.each(['logout', 'deleteAccount', 'downloadBackup', 'uploadBackup'])(
    '%s rejects an unknown token',
    async method => {
      await expectApiError(
        context.client[method]('unknown', createSnapshot(), null),
        {code: 'unauthorized', status: 401},
      );
    },
  );
}
