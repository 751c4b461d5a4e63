import {removeAccount, setAccount} from '../domain/backup';
import {hasProgress} from '../domain/learnerRecord';
import {captureSession} from './captureSession';
import {logBackgroundError} from './logBackgroundError';

/** @typedef {import('../gen/api').components['schemas']['Credentials']} Credentials */

/**
 * Signs the learner in and out. An action that needs the server rejects with
 * an ApiError, and then leaves the record unchanged.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createAccountSlice(context) {
  const {set, get, adapters, services} = context;
  const {tokenStore} = adapters;
  const {apiClient} = services;

  function invalidatePendingOperations() {
    set(state => ({
      sessionNumber: state.sessionNumber + 1,
      isSessionExpired: false,
      backupNotice: null,
    }));
  }

  async function startSession(requestToken) {
    const previousSession = captureSession(context);
    const {token, account} = await requestToken();
    previousSession.assertCurrent();
    invalidatePendingOperations();
    // In this order, a crash cannot pair the token with another account.
    await get().updateRecord(record =>
      record.account?.uid === account.uid ? record : removeAccount(record),
    );
    await tokenStore.setToken(token);
    if (!get().hasProfile) {
      await get().createProfile();
    }
    await get().updateRecord(record => setAccount(record, account));
    get().checkForBackup();
  }

  async function revokeToken() {
    const token = await tokenStore.getToken();
    if (token !== null) {
      await tokenStore.deleteToken();
      // Not awaited: signing out works offline, and the token expires by itself.
      apiClient.logout(token).catch(() => {});
    }
  }

  return {
    /** Increments at each sign-in, sign-out and reset. */
    sessionNumber: 0,
    /** The record names an account, but its token is missing or was refused. */
    isSessionExpired: false,

    /** @param {Credentials} credentials */
    signIn: credentials => startSession(() => apiClient.login(credentials)),

    /** @param {Credentials} credentials */
    createAccount: credentials =>
      startSession(() => apiClient.register(credentials)),

    requestPasswordReset: apiClient.requestPasswordReset,
    confirmPasswordReset: apiClient.confirmPasswordReset,

    /** Runs at launch. A phone without progress gets the restore offer again. */
    async resumeSession() {
      const {record} = get();
      if (record.account === null) {
        return;
      }
      if ((await tokenStore.getToken()) === null) {
        await get().expireSession();
      } else if (!hasProgress(record)) {
        await get().checkForBackup();
      }
    },

    /** Keeps the account and its backup link for the next sign-in. */
    async expireSession() {
      set({isSessionExpired: true, backupNotice: {kind: 'session_expired'}});
      await tokenStore.deleteToken().catch(logBackgroundError);
    },

    /** Discards the token and every pending response. It never rejects. */
    async endSession() {
      invalidatePendingOperations();
      await revokeToken().catch(logBackgroundError);
    },

    /** Keeps all progress. It never rejects. */
    async signOut() {
      await get().endSession();
      await get().updateRecord(removeAccount);
    },

    /** @param {{shouldResetProgress?: boolean}} [options] */
    async deleteAccount({shouldResetProgress = false} = {}) {
      await captureSession(context).sendRequest(apiClient.deleteAccount);
      await (shouldResetProgress ? get().resetAllProgress() : get().signOut());
    },
  };
}
