import {createRequestSender} from './apiRequest';
import {subscribeToManifestSocket} from './manifestSocket';

const BACKUP_TIMEOUT_MS = 60_000;

/** @typedef {import('../gen/api').components['schemas']} Schemas */

/**
 * @typedef {object} Transport
 * @property {string} baseUrl
 * @property {typeof WebSocket} WebSocket
 * @property {import('axios').AxiosAdapter} [axiosAdapter] Defaults to XMLHttpRequest.
 */

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */

const isNoContent = ({status}) => status === 204;
const isSession = ({data}) =>
  typeof data?.token === 'string' && Boolean(data.account);
const isBackupReceipt = ({status, data}) =>
  status === 200 && typeof data?.revision === 'string';
const isBackupAbsent = ({data}) => data?.code === 'backup_not_found';
const isNotModified = ({status}) => status === 304;
const isJsonObject = ({status, data}) =>
  status === 200 && typeof data === 'object';
const isAudio = ({status, headers}) =>
  status === 200 && /^audio\//.test(headers['content-type']);

const createAuthorizationHeader = token => ({Authorization: `Bearer ${token}`});

/**
 * Creates the client of server/openapi.yaml. Every failed call rejects with an ApiError.
 *
 * @param {Transport} transport
 */
export function createApiClient(transport) {
  const sendRequest = createRequestSender(transport);

  async function createSession(url, {email, password}) {
    const response = await sendRequest(
      {method: 'POST', url, data: {email, password}},
      isSession,
    );
    return response.data;
  }

  return {
    /** @type {(credentials: Schemas['Credentials']) => Promise<Schemas['Session']>} */
    register: credentials => createSession('/auth/register', credentials),

    /** @type {(credentials: Schemas['Credentials']) => Promise<Schemas['Session']>} */
    login: credentials => createSession('/auth/login', credentials),

    /** @param {string} token */
    async logout(token) {
      const headers = createAuthorizationHeader(token);
      await sendRequest(
        {method: 'POST', url: '/auth/logout', headers},
        isNoContent,
      );
    },

    /** @param {string} email */
    async requestPasswordReset(email) {
      await sendRequest(
        {method: 'POST', url: '/auth/reset', data: {email}},
        isNoContent,
      );
    },

    /** @param {Schemas['PasswordResetConfirmation']} confirmation */
    async confirmPasswordReset({email, code, password}) {
      const data = {email, code, password};
      await sendRequest(
        {method: 'POST', url: '/auth/reset/confirm', data},
        isNoContent,
      );
    },

    /** @param {string} token */
    async deleteAccount(token) {
      const headers = createAuthorizationHeader(token);
      await sendRequest(
        {method: 'DELETE', url: '/account', headers},
        isNoContent,
      );
    },

    /**
     * Rejects with `backup_conflict` when a different backup exists and `revision` is not its
     * revision; the error's `details` then describe that backup.
     *
     * @param {string} token
     * @param {Schemas['Snapshot']} snapshot
     * @param {string | null} revision The revision to replace, or null to create only.
     * @returns {Promise<Schemas['BackupReceipt']>}
     */
    async uploadBackup(token, snapshot, revision) {
      const headers = {
        ...createAuthorizationHeader(token),
        ...(revision && {'If-Match': `"${revision}"`}),
      };
      const response = await sendRequest(
        {
          method: 'PUT',
          url: '/backup',
          headers,
          data: snapshot,
          timeout: BACKUP_TIMEOUT_MS,
        },
        isBackupReceipt,
      );
      return response.data;
    },

    /**
     * @param {string} token
     * @returns {Promise<Schemas['Backup'] | null>} null when the account has no backup.
     */
    async downloadBackup(token) {
      const headers = createAuthorizationHeader(token);
      const response = await sendRequest(
        {url: '/backup', headers, timeout: BACKUP_TIMEOUT_MS},
        candidate => isBackupReceipt(candidate) || isBackupAbsent(candidate),
      );
      return isBackupAbsent(response) ? null : response.data;
    },

    /**
     * With `If-None-Match`, iOS and Android both bypass their HTTP cache and deliver the 304.
     *
     * @param {string | null} etag The ETag of the cached manifest.
     * @returns {Promise<{manifest: Schemas['Manifest'], etag: string | null} | null>} null when the
     *   cached manifest is current. The caller validates `manifest`.
     */
    async fetchManifest(etag) {
      const response = await sendRequest(
        {url: '/manifest', headers: etag ? {'If-None-Match': etag} : {}},
        candidate => isJsonObject(candidate) || isNotModified(candidate),
      );
      return isNotModified(response)
        ? null
        : {manifest: response.data, etag: response.headers.etag ?? null};
    },

    /**
     * @param {Schemas['AudioKey']} audioKey
     * @returns {Promise<Uint8Array>} The caller compares its length with `audioBytes`.
     */
    async fetchAudio(audioKey) {
      const url = `/audio/${encodeURIComponent(audioKey)}`;
      const response = await sendRequest(
        {url, responseType: 'arraybuffer'},
        isAudio,
      );
      return new Uint8Array(response.data);
    },

    /** @type {(listener: (version: number) => void) => () => void} */
    subscribeToManifestVersion: listener =>
      subscribeToManifestSocket(transport, listener),
  };
}
