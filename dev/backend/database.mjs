import {userInfo} from 'node:os';
import pg from 'pg';
import {SetupError} from './SetupError.mjs';

const CONNECTION_TIMEOUT_MS = 5000;

/** The usual logins of Docker and Linux installs, then of macOS installs. */
function listDefaultUrls() {
  const username = encodeURIComponent(userInfo().username);
  return ['postgres:postgres', username].map(
    login => `postgres://${login}@127.0.0.1:5432/bolbol_dev`,
  );
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function redactPassword(databaseUrl) {
  const url = new URL(databaseUrl);
  url.password &&= '***';
  return url.href;
}

/** Returns the URL of database `name` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement in the `postgres` database of `databaseUrl`'s server. */
async function queryServer(databaseUrl, statement, values) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/**
 * Returns DATABASE_URL or, when it is unset, the first default URL whose server
 * accepts a connection. The database that the URL names need not exist yet.
 */
export async function findDatabaseUrl() {
  const {DATABASE_URL} = process.env;
  const example = 'postgres://user:password@127.0.0.1:5432/bolbol_dev';
  if (
    DATABASE_URL &&
    !(URL.canParse(DATABASE_URL) && getDatabaseName(DATABASE_URL))
  ) {
    throw new SetupError(`DATABASE_URL must have the form ${example}`);
  }

  const failures = [];
  for (const databaseUrl of DATABASE_URL ? [DATABASE_URL] : listDefaultUrls()) {
    try {
      await queryServer(databaseUrl, 'SELECT 1');
      return databaseUrl;
    } catch (error) {
      const cause = error.message || error.code;
      failures.push(`  ${redactPassword(databaseUrl)}: ${cause}`);
    }
  }
  throw new SetupError(
    [
      'Cannot connect to PostgreSQL. Tried:',
      ...failures,
      'Start PostgreSQL, or set DATABASE_URL for a user that may create databases:',
      `  DATABASE_URL=${example}`,
    ].join('\n'),
  );
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function createDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const {rowCount} = await queryServer(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryServer(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    ).catch(error => {
      throw new SetupError(
        `Cannot create ${redactPassword(databaseUrl)}: ${error.message}\nSet DATABASE_URL for a user that may create databases.`,
      );
    });
  }
}

/** Drops the database that `databaseUrl` names, closing its connections. */
export async function dropDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`,
  );
}
