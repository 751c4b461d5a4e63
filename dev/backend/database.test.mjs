import getPort from 'get-port';
import {
  createDatabase,
  findDatabaseUrl,
  replaceDatabaseName,
} from './database.mjs';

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

test('createDatabase names the variable to set when the server refuses', async () => {
  const url = new URL(
    replaceDatabaseName(await findDatabaseUrl(), 'bolbol_refused'),
  );
  url.searchParams.set('options', '-c default_transaction_read_only=on');

  await expect(createDatabase(url.href)).rejects.toThrow(
    /read-only.*\nSet DATABASE_URL/,
  );
});
