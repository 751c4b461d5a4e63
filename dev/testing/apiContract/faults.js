import {setTimeout as sleep} from 'node:timers/promises';

import {createApiClient} from '../../../src/services/apiClient';
import {createCredentials, createSnapshot, expectApiError} from './helpers';

const AUDIO_KEY = `${'0'.repeat(32)}.mp3`;

const ARGUMENTS_BY_METHOD = {
  register: [createCredentials()],
  login: [createCredentials()],
  logout: ['token'],
  requestPasswordReset: ['learner@example.com'],
  confirmPasswordReset: [createCredentials({code: '12345678'})],
  deleteAccount: ['token'],
  uploadBackup: ['token', createSnapshot(), null],
  downloadBackup: ['token'],
  fetchManifest: [null],
  fetchAudio: [AUDIO_KEY],
};

/** Keeps a timeout test short. apiClient.test.js checks the real durations on fake timers. */
function createShortTimeoutClient(transport) {
  const axiosAdapter = config =>
    transport.axiosAdapter({...config, timeout: 50});
  return createApiClient({...transport, axiosAdapter});
}

/** @param {import('./helpers').ContractContext} context */
export function defineFaultTests(context) {
  describe.each(Object.entries(ARGUMENTS_BY_METHOD))(
    '%s',
    (method, methodArguments) => {
      const callMethod = (client = context.client) =>
        client[method](...methodArguments);

      test('is no_connection when offline', async () => {
        context.target.setOffline(true);

        await expectApiError(callMethod(), {code: 'no_connection'});
      });

      test('is no_connection behind a captive portal', async () => {
        context.target.setCaptivePortal(true);

        await expectApiError(callMethod(), {code: 'no_connection'});
      });

      test('is no_connection when a delay exceeds the timeout', async () => {
        context.target.setDelay(30_000);

        await expectApiError(
          callMethod(createShortTimeoutClient(context.target.transport)),
          {code: 'no_connection'},
        );
      });

      test('reports a refusal with its Retry-After', async () => {
        context.target.setRefusal('unavailable', {retryAfterSeconds: 7});

        await expectApiError(callMethod(), {
          code: 'unavailable',
          status: 503,
          retryAfterSeconds: 7,
        });
      });
    },
  );

  test('a delayed call stays pending and then succeeds', async () => {
    context.target.setDelay(200);

    const call = context.client.fetchManifest(null);

    expect(await Promise.race([call, sleep(100, 'pending')])).toBe('pending');
    expect(await call).toHaveProperty('manifest');
  });
}
