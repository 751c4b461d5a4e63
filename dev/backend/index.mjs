// Jest loads dev/backend through Babel, which rules out import.meta and execa.
import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import {
  createDatabase,
  dropDatabase,
  findDatabaseUrl,
  replaceDatabaseName,
} from './database.mjs';
import {
  COURSE_DIRECTORY,
  buildGoCommands,
  migrateDatabase,
  publishCourse,
} from './goCommands.mjs';
import {startServerProcess} from './serverProcess.mjs';
import {startSmtpSink} from './smtpSink.mjs';

const DEFAULT_ENVIRONMENT = {
  JWT_SECRET: 'development-only-secret-never-use-in-production',
  SMTP_HOST: '127.0.0.1',
  SMTP_FROM: 'bolbol@example.com',
  SMTP_TLS: 'none',
  // Every test connects from one address.
  AUTH_REQUESTS_PER_MINUTE_PER_IP: '100000',
};

/**
 * @typedef {object} BackendOptions
 * @property {string} [databaseUrl] Created if absent, and kept. Defaults to a temporary database.
 * @property {string} [contentDirectory] Kept. Defaults to a temporary directory.
 * @property {string} [courseDirectory] The course source. Defaults to the repository's.
 * @property {string} [host] Defaults to loopback.
 * @property {number} [port] Defaults to a free port.
 * @property {Record<string, string>} [environment] Overrides the server's settings.
 * @property {(mail: import('./smtpSink.mjs').Mail) => void} [onMail]
 * @property {(text: string) => void} [onLog] Receives the server's output.
 */

async function startServices(options, cleanups) {
  const {host = '127.0.0.1', courseDirectory = COURSE_DIRECTORY} = options;
  let {databaseUrl, contentDirectory} = options;

  if (!databaseUrl) {
    const name = `bolbol_test_${randomBytes(8).toString('hex')}`;
    databaseUrl = replaceDatabaseName(await findDatabaseUrl(), name);
    cleanups.push(() => dropDatabase(databaseUrl));
  }
  if (!contentDirectory) {
    contentDirectory = await mkdtemp(path.join(tmpdir(), 'bolbol-content-'));
    cleanups.push(() => rm(contentDirectory, {recursive: true}));
  }
  await buildGoCommands();
  await createDatabase(databaseUrl);
  await publishCourse(courseDirectory, contentDirectory);

  const mails = [];
  const smtpSink = await startSmtpSink(mail => {
    mails.push(mail);
    options.onMail?.(mail);
  });
  cleanups.push(smtpSink.stop);

  const port = options.port ?? (await getPort({host}));
  const apiUrl = `http://127.0.0.1:${port}`;
  const environment = {
    ...process.env,
    ...DEFAULT_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    CONTENT_DIRECTORY: contentDirectory,
    LISTEN_ADDRESS: `${host}:${port}`,
    SMTP_PORT: String(smtpSink.port),
    ...options.environment,
  };
  await migrateDatabase(environment);
  const server = await startServerProcess({
    apiUrl,
    environment,
    onLog: options.onLog,
  });
  cleanups.push(server.stop);

  return {apiUrl, databaseUrl, contentDirectory, mails, server};
}

/**
 * Starts the Go server with a migrated database, the published course and an
 * SMTP sink, which appends to `mails`. `stop` releases all of them.
 *
 * @param {BackendOptions} [options]
 */
export async function startBackend(options = {}) {
  const cleanups = [];
  async function stop() {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  }

  try {
    return {...(await startServices(options, cleanups)), stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
