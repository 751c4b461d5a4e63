import {existsSync} from 'node:fs';
import path from 'node:path';
import {resolveRepositoryPath} from '../../dev/paths';

/** What Chromium's fake microphone plays. globalSetup.js writes it. */
export const MICROPHONE_FILE_PATH = resolveRepositoryPath(
  '.cache/microphone.wav',
);

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  const directories = process.env.PATH.split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
}

/** Returns options that launch CHROMIUM_PATH, or else the Chromium on PATH. */
export function createLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return {
    executablePath,
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${MICROPHONE_FILE_PATH}`,
    ],
  };
}
