// Runs the Go tests on the PostgreSQL server that the other scripts use.
import {execa} from 'execa';
import {findDatabaseUrl, replaceDatabaseName} from '../backend/database.mjs';
import {resolveRepositoryPath} from '../paths.js';
import {runScript} from './runScript.mjs';

await runScript(async () => {
  const databaseUrl = replaceDatabaseName(await findDatabaseUrl(), 'postgres');
  const {exitCode} = await execa('go', ['test', '-race', './...'], {
    cwd: resolveRepositoryPath('server'),
    env: {DATABASE_URL: databaseUrl},
    stdio: 'inherit',
    reject: false,
  });
  process.exitCode = exitCode ?? 1;
});
