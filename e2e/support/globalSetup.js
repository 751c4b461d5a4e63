import path from 'node:path';
import {execa} from 'execa';
import {findDatabaseUrl} from '../../dev/backend/database.mjs';
import {
  buildGoCommands,
  PLACEHOLDER_DIRECTORY,
} from '../../dev/backend/goCommands.mjs';
import {buildPreview} from '../../dev/preview/build.mjs';
import {MICROPHONE_FILE_PATH} from './chromium';

/** Builds the server, the preview and the microphone's input. REUSE_PREVIEW=1 keeps the last preview. */
export default async function prepareTestRun() {
  await findDatabaseUrl();
  await Promise.all([
    buildGoCommands(),
    process.env.REUSE_PREVIEW || buildPreview(),
  ]);
  const clipPath = path.join(PLACEHOLDER_DIRECTORY, 'how-are-you.mp3');
  await execa`ffmpeg -y -i ${clipPath} -ar 48000 ${MICROPHONE_FILE_PATH}`;
}
