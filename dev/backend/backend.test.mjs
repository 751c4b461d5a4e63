import {existsSync} from 'node:fs';
import pg from 'pg';
import {resolveRepositoryPath} from '../paths.js';
import {SetupError} from './SetupError.mjs';
import {startBackend} from './index.mjs';
import {TEST_LOGIN, seedTestLogin} from './testLogin.mjs';

// The first start compiles the server.
const STARTUP_TIMEOUT_MS = 300_000;

describe('a started backend', () => {
  let backend;
  let receiveMail;

  function postJson(route, body) {
    return fetch(`${backend.apiUrl}${route}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
  }

  beforeAll(async () => {
    backend = await startBackend({onMail: mail => receiveMail(mail)});
    await seedTestLogin(backend.apiUrl);
  }, STARTUP_TIMEOUT_MS);

  afterAll(() => backend?.stop());

  test('serves the published course', async () => {
    const response = await fetch(`${backend.apiUrl}/manifest`);

    expect((await response.json()).lessons[0].wordIds).toHaveLength(6);
  });

  test('accepts the test login after a second seeding', async () => {
    await seedTestLogin(backend.apiUrl);

    expect((await postJson('/auth/login', TEST_LOGIN)).status).toBe(200);
  });

  test("passes the server's mail to onMail", async () => {
    const mail = new Promise(resolve => (receiveMail = resolve));

    await postJson('/auth/reset', {email: TEST_LOGIN.email});

    expect(await mail).toMatchObject({
      to: TEST_LOGIN.email,
      text: expect.stringMatching(/\d{8}/),
    });
  });
});

test('stop removes the temporary database and content directory', async () => {
  const backend = await startBackend();

  await backend.stop();

  expect(existsSync(backend.contentDirectory)).toBe(false);
  await expect(new pg.Client(backend.databaseUrl).connect()).rejects.toThrow(
    'does not exist',
  );
});

test('an invalid course is a SetupError that names its cause', async () => {
  const start = startBackend({courseDirectory: resolveRepositoryPath('docs')});

  await expect(start).rejects.toThrow(SetupError);
  await expect(start).rejects.toThrow('read unit directory');
});
