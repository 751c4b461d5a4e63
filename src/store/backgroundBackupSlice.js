import {isAutomaticBackupDue} from '../domain/backup';
import {hasProgress} from '../domain/learnerRecord';

/**
 * What Home asks of the learner.
 *
 * @typedef {{kind: 'backup_found', summary: import('../domain/backup').BackupSummary}
 *   | {kind: 'no_backup' | 'session_expired'}
 *   | {kind: 'check_failed' | 'upload_failed', errorCode: string}} BackupNotice
 */

/** Upload failures that the next automatic backup would meet again. */
const PERMANENT_ERROR_CODES = [
  'unreadable_logs',
  'payload_too_large',
  'invalid_snapshot',
];

/**
 * The backup tasks that the learner did not start. They never reject and never
 * resolve a conflict: they set `backupNotice`.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createBackgroundBackupSlice({set, get}) {
  async function findBackupNotice() {
    try {
      const summary = await get().fetchBackupSummary();
      const isLinked = summary.revision === get().record.backupLink?.revision;
      return isLinked ? null : {kind: 'backup_found', summary};
    } catch (error) {
      if (error.code === 'backup_not_found') {
        return hasProgress(get().record) ? {kind: 'no_backup'} : null;
      }
      return {kind: 'check_failed', errorCode: error.code};
    }
  }

  function canBackUpAutomatically() {
    const state = get();
    return (
      isAutomaticBackupDue(state.record, Date.now()) &&
      state.isConnected &&
      !state.isMetered &&
      !state.isSessionExpired &&
      state.backupOperation === null &&
      state.backupNotice?.kind !== 'backup_found'
    );
  }

  return {
    /** @type {BackupNotice | null} */
    backupNotice: null,

    /** Offers the account's backup, if it is not the one that this phone has. */
    async checkForBackup() {
      const {sessionNumber} = get();
      const backupNotice = await findBackupNotice();
      if (get().sessionNumber === sessionNumber && !get().isSessionExpired) {
        set({backupNotice});
      }
    },

    async backUpAutomatically() {
      if (!canBackUpAutomatically()) {
        return;
      }
      try {
        await get().backUpNow();
      } catch (error) {
        if (PERMANENT_ERROR_CODES.includes(error.code)) {
          set({backupNotice: {kind: 'upload_failed', errorCode: error.code}});
        }
      }
    },

    dismissBackupNotice() {
      set({backupNotice: null});
    },
  };
}
