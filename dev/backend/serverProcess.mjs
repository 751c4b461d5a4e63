import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {SERVER_BINARY} from './goCommands.mjs';

const STARTUP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

function checkHealth(apiUrl) {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  return fetch(`${apiUrl}/health`, {signal}).then(
    response => response.ok,
    () => false,
  );
}

/**
 * Runs `server serve` and resolves once `apiUrl` reports that it is healthy.
 * `onLog` receives the server's output.
 */
export async function startServerProcess({apiUrl, environment, onLog}) {
  const child = spawn(SERVER_BINARY, ['serve'], {
    env: environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  let isStarting = true;
  let startupLog = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      if (isStarting) {
        startupLog += text;
      } else {
        onLog?.(text);
      }
    });
  }

  async function stop() {
    child.kill('SIGTERM');
    await exited;
  }

  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await checkHealth(apiUrl))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await stop();
      throw new Error(`server at ${apiUrl} failed to start:\n${startupLog}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  isStarting = false;
  return {pid: child.pid, exited, stop};
}
