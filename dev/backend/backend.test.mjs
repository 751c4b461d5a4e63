import {existsSync} from 'node:fs';
import getPort from 'get-port';
import pg from 'pg';
import {findDatabaseUrl} from './database.mjs';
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

describe('findDatabaseUrl', () => {
  afterEach(() => jest.restoreAllMocks());

  test('names an unreachable address without its password', async () => {
    const address = `127.0.0.1:${await getPort()}/bolbol`;
    jest.replaceProperty(process, 'env', {
      DATABASE_URL: `postgres://learner:secret@${address}`,
    });

    await expect(findDatabaseUrl()).rejects.toThrow(
      `postgres://learner:***@${address}`,
    );
  });

  test('rejects a URL that names no database', async () => {
    jest.replaceProperty(process, 'env', {
      DATABASE_URL: 'postgres://127.0.0.1',
    });

    await expect(findDatabaseUrl()).rejects.toThrow(
      'DATABASE_URL must have the form',
    );
  });
});
