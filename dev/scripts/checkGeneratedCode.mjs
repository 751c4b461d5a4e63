import {readFileSync, writeFileSync} from 'node:fs';
import {resolveRepositoryPath} from '../paths.js';
import {GENERATED_PATHS, generateApiTypes} from './apiTypes.mjs';

const files = GENERATED_PATHS.map(relativePath => {
  const filePath = resolveRepositoryPath(relativePath);
  return {relativePath, filePath, contents: readFileSync(filePath, 'utf8')};
});

await generateApiTypes();

for (const {relativePath, filePath, contents} of files) {
  if (readFileSync(filePath, 'utf8') !== contents) {
    // Restores the stale file, so that the check fails again until it is fixed.
    writeFileSync(filePath, contents);
    console.error(`${relativePath} is stale: run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}
