import {createFakeApi, createFakeManifest} from '../fakeApi';
import {createFakeTokenStore} from '../fakes';
import {createTestSnapshot} from './recordBuilders';
import {createTestDevice} from './testDevice';

export const CREDENTIALS = {
  email: 'name@example.com',
  password: 'correct horse battery',
};

/**
 * Creates a test device whose API has the account of `CREDENTIALS`. Other
 * options go to `createTestDevice`.
 *
 * @param {object} [options]
 * @param {boolean} [options.isSignedIn]
 * @param {object} [options.backup] Options of `createTestSnapshot`, for another phone's backup.
 */
export function createAccountDevice({
  isSignedIn = true,
  backup,
  manifest = createFakeManifest(),
  record = {},
  adapters,
  ...deviceOptions
} = {}) {
  const api = createFakeApi({manifest});
  const {token, account} = api.createAccount(CREDENTIALS);
  const device = createTestDevice({
    ...deviceOptions,
    api,
    manifest,
    record: isSignedIn ? {...record, account} : record,
    adapters: {
      tokenStore: createFakeTokenStore(isSignedIn ? token : null),
      ...adapters,
    },
  });
  if (backup) {
    api.setBackup(account.email, createTestSnapshot(manifest, backup));
  }
  return {
    ...device,
    /** Returns the account's stored backup, or null. */
    readBackup: () => api.getBackup(account.email),
    countUploads: () =>
      api.requests.filter(request => request.method === 'PUT').length,
  };
}
