import {execa} from 'execa';
import {findDatabaseUrl} from '../backend/database.mjs';
import {startBackend} from '../backend/index.mjs';
import {TEST_LOGIN, seedTestLogin} from '../backend/testLogin.mjs';
import {resolveRepositoryPath} from '../paths.js';

function printMail({to, subject, text}) {
  console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
}

/**
 * Runs `expo start` in this terminal until it exits, or until Ctrl-C, SIGTERM
 * or `controller` stops it.
 */
export async function runExpo(
  {args, environment},
  controller = new AbortController(),
) {
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.once(signalName, () => controller.abort());
  }
  const {isCanceled, exitCode} = await execa('expo', ['start', ...args], {
    cwd: resolveRepositoryPath(),
    env: environment,
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: controller.signal,
    reject: false,
  });
  if (!isCanceled) {
    process.exitCode = exitCode ?? 1;
  }
}

/**
 * Runs Expo beside a server on the development database, which keeps its
 * accounts between runs. When either one exits, the other is stopped.
 */
export async function runExpoWithBackend(expoOptions, backendOptions) {
  const databaseUrl = await findDatabaseUrl();
  console.log('Building the server and publishing the course...');
  const backend = await startBackend({
    databaseUrl,
    contentDirectory: resolveRepositoryPath('.cache/content'),
    onMail: printMail,
    onLog: text => process.stdout.write(text),
    ...backendOptions,
  });

  try {
    const controller = new AbortController();
    backend.server.exited.then(([exitCode]) => {
      if (exitCode !== 0) {
        console.error('The server stopped unexpectedly.');
        process.exitCode = 1;
      }
      controller.abort();
    });
    await seedTestLogin(backend.apiUrl);
    console.log(`Server:     ${expoOptions.environment.EXPO_PUBLIC_API_URL}`);
    console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
    console.log('Mail is printed here. Ctrl-C stops everything.\n');
    await runExpo(expoOptions, controller);
  } finally {
    await backend.stop();
  }
}
