import {execa} from 'execa';
import {resolveRepositoryPath} from '../paths.js';

const APP_TYPES_PATH = 'src/gen/api.d.ts';

export const GENERATED_PATHS = [
  APP_TYPES_PATH,
  'server/internal/api/model/model.gen.go',
  'server/internal/api/routes/routes.gen.go',
];

/** Writes the Go and app types of server/openapi.yaml to GENERATED_PATHS. */
export async function generateApiTypes() {
  const runCommand = execa({cwd: resolveRepositoryPath(), preferLocal: true});
  await Promise.all([
    runCommand`go -C server generate ./...`,
    runCommand`openapi-typescript server/openapi.yaml --output ${APP_TYPES_PATH}`,
  ]);
}
