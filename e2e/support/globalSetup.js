import {findDatabaseUrl} from '../../dev/backend/database.mjs';
import {buildGoCommands} from '../../dev/backend/goCommands.mjs';
import {buildPreview} from '../../dev/preview/build.mjs';

/** Builds the server and the preview. REUSE_PREVIEW=1 keeps the last preview. */
export default async function prepareTestRun() {
  await findDatabaseUrl();
  await Promise.all([
    buildGoCommands(),
    process.env.REUSE_PREVIEW || buildPreview(),
  ]);
}
