import pLimit from 'p-limit';
import {containsProgress, linkBackup, summarizeBackup} from '../domain/backup';
import {hasProgress} from '../domain/learnerRecord';
import {BackupError} from '../services/backupError';
import {
  applySnapshot,
  createSnapshot,
  parseSnapshot,
} from '../services/snapshot';
import {captureSession} from './captureSession';

/** @typedef {import('../domain/backup').BackupSummary} BackupSummary */

/**
 * Transfers backups, one operation at a time. An action rejects with an
 * ApiError, a BackupError or a StoredFormatError, and then leaves the record
 * unchanged. The `details` of a `backup_conflict` are a BackupSummary.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createBackupSlice(context) {
  const {set, get, services} = context;
  const {apiClient, logArchive} = services;
  const serialize = pLimit(1);

  function runOperation(backupOperation, runTransfer) {
    const session = captureSession(context);
    return serialize(async () => {
      set({backupOperation});
      try {
        session.assertCurrent();
        return await runTransfer(session);
      } catch (error) {
        session.assertCurrent();
        if (error.code === 'backup_conflict') {
          set({backupNotice: {kind: 'backup_found', summary: error.details}});
        }
        throw error;
      } finally {
        set({backupOperation: null});
      }
    });
  }

  async function readSnapshot(record) {
    const reviewLogs = await logArchive.readAllLogs(record).catch(error => {
      throw new BackupError('unreadable_logs', error.message);
    });
    return createSnapshot(record, reviewLogs);
  }

  async function uploadBackup(session, replacedRevision) {
    const {record} = get();
    if (!hasProgress(record)) {
      throw new BackupError('no_progress', 'the record has no progress');
    }
    const snapshot = await readSnapshot(record);
    const revision = replacedRevision ?? record.backupLink?.revision ?? null;
    const receipt = await session
      .sendRequest(token => apiClient.uploadBackup(token, snapshot, revision))
      .catch(async error => {
        if (error.code === 'backup_conflict') {
          // The server's summary has counts only, which cannot show a divergence.
          error.details = await fetchSummary(session).catch(
            () => error.details,
          );
        }
        throw error;
      });
    // The link holds the uploaded `changeCount`, so a later grade stays pending.
    await get().updateRecord(currentRecord => {
      session.assertCurrent();
      return linkBackup(currentRecord, receipt, record.changeCount);
    });
    set({backupNotice: null});
  }

  async function downloadBackup(session) {
    const backup = await session.sendRequest(apiClient.downloadBackup);
    if (backup === null) {
      throw new BackupError('backup_not_found', 'the account has no backup');
    }
    return {...backup, snapshot: parseSnapshot(backup.snapshot)};
  }

  /** @returns {Promise<BackupSummary>} */
  async function compareBackup(backup) {
    const {record} = get();
    // Unreadable logs must not prevent a restore.
    const snapshot = await readSnapshot(record).catch(() => null);
    return {
      ...summarizeBackup(backup),
      isOnPhone:
        snapshot !== null && containsProgress(snapshot, backup.snapshot),
      containsPhone:
        snapshot !== null && containsProgress(backup.snapshot, snapshot),
      comparedChangeCount: record.changeCount,
    };
  }

  function fetchSummary(session) {
    return downloadBackup(session).then(compareBackup);
  }

  async function replaceRecord(session, {revision, changeCount}) {
    const backup = await downloadBackup(session);
    await get()
      .updateRecord(record => {
        session.assertCurrent();
        const hasBackupChanged = revision && revision !== backup.revision;
        if (hasBackupChanged || record.changeCount !== changeCount) {
          throw new BackupError(
            'backup_conflict',
            `revision is ${backup.revision} and changeCount is ${record.changeCount}, expected ${revision} and ${changeCount}`,
          );
        }
        const restoredRecord = applySnapshot(record, backup.snapshot);
        return linkBackup(restoredRecord, backup, changeCount);
      })
      .catch(async error => {
        if (error.code === 'backup_conflict') {
          error.details = await compareBackup(backup);
        }
        throw error;
      });
    set({backupNotice: null});
    await get().removeUnusedSegments();
    await get().applyCourseToRecord();
  }

  function startRestoreFollowUps() {
    const {record, notificationPermission} = get();
    get().prefetchAudio();
    get().rescheduleReminders();
    // A backup carries the reminder setting, but not the other phone's permission.
    if (
      record.settings.reminderOn &&
      notificationPermission === 'undetermined'
    ) {
      get().enableReminder();
    }
  }

  return {
    /** @type {'upload' | 'download' | 'restore' | null} The one in progress. */
    backupOperation: null,

    /**
     * Uploads the record. It replaces only the backup that this phone last
     * uploaded or restored, unless the learner confirmed another `revision`.
     *
     * @param {{revision?: string}} [confirmation]
     */
    backUpNow({revision} = {}) {
      return runOperation('upload', session => uploadBackup(session, revision));
    },

    /** @returns {Promise<BackupSummary>} Of a backup that this app can restore. */
    fetchBackupSummary() {
      return runOperation('download', fetchSummary);
    },

    /**
     * Replaces progress and settings with the backup's, in one write.
     *
     * @param {{revision?: string, changeCount?: number}} [confirmation] The
     *   backup and the record that the learner saw. A change to either is a conflict.
     */
    async restoreBackup({
      revision,
      changeCount = get().record.changeCount,
    } = {}) {
      await runOperation('restore', session =>
        replaceRecord(session, {revision, changeCount}),
      );
      startRestoreFollowUps();
    },

    /** Discards the log segments that cannot be read, so that backups can resume. */
    async discardUnreadableLogs() {
      const unreadableNames = await logArchive.listUnreadableSegmentNames(
        get().record,
      );
      await get().updateRecord(record => ({
        ...record,
        logSegments: record.logSegments.filter(
          segment => !unreadableNames.includes(segment.name),
        ),
      }));
    },
  };
}
