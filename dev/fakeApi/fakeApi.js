import {createAccountService} from './accounts';
import {createAxiosAdapter} from './axiosAdapter';
import {downloadBackup, storeBackup, uploadBackup} from './backups';
import {createContentService} from './content';
import {createFakeManifest} from './course';
import {createCaptivePortalResponse, createErrorResponse} from './responses';
import {createSocketService} from './sockets';

/** @typedef {import('../../src/gen/api').components['schemas']} Schemas */

/**
 * Creates an in-memory API server. Pass its `transport` to `createApiClient`.
 *
 * @param {{manifest?: Schemas['Manifest'] | null}} [options] null means that none is published.
 */
export function createFakeApi({manifest = createFakeManifest()} = {}) {
  const conditions = {
    delayMs: 0,
    isOffline: false,
    hasCaptivePortal: false,
    refusal: null,
  };
  const requests = [];
  const accounts = createAccountService();
  const content = createContentService();
  const sockets = createSocketService(
    () =>
      !conditions.isOffline &&
      !conditions.hasCaptivePortal &&
      !conditions.refusal,
  );
  const routes = {
    ...accounts.routes,
    ...content.routes,
    'PUT /backup': accounts.requireSession(uploadBackup),
    'GET /backup': accounts.requireSession(downloadBackup),
  };

  function handleRequest(request) {
    if (conditions.hasCaptivePortal) {
      return createCaptivePortalResponse();
    }
    if (conditions.refusal) {
      return conditions.refusal;
    }
    const pathPattern = request.path.startsWith('/audio/')
      ? '/audio/:audioKey'
      : request.path;
    return (
      routes[`${request.method} ${pathPattern}`]?.(request) ??
      createErrorResponse('not_found')
    );
  }

  function publishManifest(nextManifest) {
    content.publishManifest(nextManifest);
    sockets.broadcastVersion(nextManifest.version);
  }

  if (manifest) {
    publishManifest(manifest);
  }

  return {
    /** @type {import('../../src/services/apiClient').Transport} */
    transport: {
      baseUrl: 'https://api.bolbol.invalid',
      axiosAdapter: createAxiosAdapter({conditions, requests, handleRequest}),
      WebSocket: sockets.WebSocket,
    },

    /** @type {import('./responses').FakeRequest[]} Every attempted request, oldest first. */
    requests,

    /** Serves a manifest and its clips, and sends its version to the open sockets. */
    publishManifest,

    /** Delays each request by `delayMs`. A delay that reaches the request's timeout fails it. */
    setDelay(delayMs) {
      conditions.delayMs = delayMs;
    },

    /** Answers each request with the error `code`, such as `unavailable`. null ends the refusal. */
    setRefusal(code, {retryAfterSeconds} = {}) {
      conditions.refusal =
        code && createErrorResponse(code, {retryAfterSeconds});
    },

    /** Fails each request with a network error, and drops the open sockets. */
    setOffline(isOffline) {
      conditions.isOffline = isOffline;
      if (isOffline) {
        sockets.closeSockets();
      }
    },

    /** Answers each request with status 200 and a Wi-Fi login page. */
    setCaptivePortal(hasCaptivePortal) {
      conditions.hasCaptivePortal = hasCaptivePortal;
    },

    /** @type {(audioKey: string, corruption: 'truncated' | 'html' | null) => void} */
    setAudioCorruption: content.setAudioCorruption,

    /** @type {(credentials: Schemas['Credentials']) => Schemas['Session']} */
    createAccount: accounts.createAccount,

    /** @type {(email: string) => void} Makes every token of the account answer 401. */
    revokeSessions: accounts.revokeSessions,

    /** @type {(email: string) => boolean} */
    hasAccount: email => Boolean(accounts.findAccount(email)),

    /** @type {(email: string) => string | null} The code of the latest reset mail. */
    getResetCode: email => accounts.findAccount(email)?.reset?.code ?? null,

    /** @type {(email: string) => Schemas['Backup'] | null} */
    getBackup: email => accounts.findAccount(email)?.backup ?? null,

    /** Stores `snapshot` unchecked, as if from another device, and returns its receipt. */
    setBackup: (email, snapshot, lastBackupAt) =>
      storeBackup(accounts.findAccount(email), snapshot, lastBackupAt),

    getOpenSocketCount: sockets.getOpenSocketCount,
  };
}
