import {rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import axios from 'axios';
import WebSocket from 'ws';

import {startBackend} from '../../backend/index.mjs';
import {createFakeApi} from '../../fakeApi';
import {startFaultProxy} from './faultProxy';

/**
 * An implementation of the API, with the controls of the fake API that the contract uses.
 *
 * @typedef {Pick<
 *   ReturnType<typeof createFakeApi>,
 *   'transport' | 'publishManifest' | 'getResetCode' | 'setDelay' | 'setRefusal' | 'setOffline' | 'setCaptivePortal'
 * > & {stop: () => Promise<void>}} Target
 */

/** @returns {Promise<Target>} */
export async function startFakeTarget() {
  return {...createFakeApi(), stop: async () => {}};
}

/** @returns {Promise<Target>} The Go server, with PostgreSQL and SMTP, behind a fault proxy. */
export async function startServerTarget() {
  const backend = await startBackend();
  const proxy = await startFaultProxy(backend.apiUrl);
  const httpAdapter = axios.getAdapter('http');

  return {
    ...proxy.switches,
    transport: {
      baseUrl: proxy.url,
      // Node's adapter would otherwise follow the HTTP_PROXY variable.
      axiosAdapter: config => httpAdapter({...config, proxy: false}),
      WebSocket,
    },
    async publishManifest(manifest) {
      const manifestPath = path.join(backend.contentDirectory, 'manifest.json');
      await writeFile(`${manifestPath}.tmp`, JSON.stringify(manifest));
      await rename(`${manifestPath}.tmp`, manifestPath);
    },
    getResetCode(email) {
      const mail = backend.mails.findLast(({to}) => to === email);
      return mail?.text.match(/\d{8}/)[0] ?? null;
    },
    async stop() {
      await proxy.stop();
      await backend.stop();
    },
  };
}
