import {once} from 'node:events';
import {createServer} from 'node:http';
import {execa} from 'execa';
import sirv from 'sirv';
import {resolveRepositoryPath} from '../paths.js';

const BUILD_DIRECTORY = resolveRepositoryPath('dev/preview/dist');

/** Exports the production preview. Its `apiUrl` query parameter picks the server. */
export async function buildPreview() {
  await execa({
    cwd: resolveRepositoryPath(),
    preferLocal: true,
    env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  })`expo export --platform web --output-dir dist dev/preview`;
}

/** Serves the output of `buildPreview` on a free loopback port. */
export async function servePreview() {
  const server = createServer(
    sirv(BUILD_DIRECTORY, {dev: true, dotfiles: true}),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
