// Starts the browser preview, with the server or, given --fake-api, without it.
// Settings: DATABASE_URL, API_PORT, METRO_PORT.
import {runExpo, runExpoWithBackend} from './devProcesses.mjs';
import {readFreePort} from './network.mjs';
import {runScript} from './runScript.mjs';

await runScript(async () => {
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const args = ['dev/preview', '--web', '--localhost', `--port=${metroPort}`];

  if (process.argv.includes('--fake-api')) {
    await runExpo({args, environment: {EXPO_PUBLIC_API_URL: 'fake'}});
    return;
  }

  const apiPort = await readFreePort('API_PORT', 8080);
  await runExpoWithBackend(
    {args, environment: {EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}`}},
    {
      port: apiPort,
      environment: {
        ALLOWED_ORIGINS: `http://localhost:${metroPort},http://127.0.0.1:${metroPort}`,
      },
    },
  );
});
