import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {resolveRepositoryPath} from '../paths.js';
import {SetupError} from './SetupError.mjs';

const runFile = promisify(execFile);

const BINARY_DIRECTORY = resolveRepositoryPath('.cache/bin');
export const SERVER_BINARY = path.join(BINARY_DIRECTORY, 'server');
export const CONTENT_BINARY = path.join(BINARY_DIRECTORY, 'content');

export const COURSE_DIRECTORY = resolveRepositoryPath('content');

export const PLACEHOLDER_DIRECTORY = resolveRepositoryPath('dev/audio');

/** Compiles the server and content commands. Go skips what is up to date. */
export async function buildGoCommands() {
  try {
    await runFile('go', [
      ...['-C', resolveRepositoryPath('server')],
      ...['build', '-o', `${BINARY_DIRECTORY}${path.sep}`, './cmd/...'],
    ]);
  } catch (error) {
    if (error.code === 'ENOENT') {
      throw new SetupError('Go is not on PATH. Install it: https://go.dev/dl/');
    }
    throw error;
  }
}

/** Applies the SQL migrations to the database of `environment.DATABASE_URL`. */
export async function migrateDatabase(environment) {
  await runFile(SERVER_BINARY, ['migrate'], {env: environment});
}

/** Publishes the course in `courseDirectory` to `contentDirectory`. */
export async function publishCourse(courseDirectory, contentDirectory) {
  // Real recordings come first, so a placeholder plays only where none exists.
  const audioDirectories = [
    path.join(courseDirectory, 'recordings'),
    PLACEHOLDER_DIRECTORY,
  ];
  await runFile(CONTENT_BINARY, [
    'publish',
    `--course-directory=${courseDirectory}`,
    ...audioDirectories
      .filter(existsSync)
      .map(directory => `--audio-directory=${directory}`),
    `--output-directory=${contentDirectory}`,
    // Switching to an older branch removes words from the development course.
    '--allow-removal',
  ]).catch(error => {
    throw new SetupError(
      `The course cannot be published. If a clip is missing, \`npm run generate:audio\` makes its placeholder.\n${error.stderr || error.message}`,
    );
  });
}
