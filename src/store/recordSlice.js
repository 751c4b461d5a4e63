import pLimit from 'p-limit';
import {createEmptyRecord} from '../domain/learnerRecord';
import {createGradeEntry} from '../domain/reviewProgress';
import {logBackgroundError} from './logBackgroundError';

export const SAVE_RETRY_DELAY_MS = 2000;

/**
 * Owns the learner's record. `record` changes only after storage has
 * acknowledged the write, so no screen shows progress that a crash would lose.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createRecordSlice({set, get, adapters, services}) {
  const {logArchive, recordRepository, recordingLibrary} = services;
  const serialize = pLimit(1);

  /** Repeats `write` until it succeeds, with `isSaveFailing` set meanwhile. */
  async function retryWrite(write) {
    for (;;) {
      try {
        const result = await write();
        set({isSaveFailing: false});
        return result;
      } catch {
        set({isSaveFailing: true});
        await new Promise(resolve => setTimeout(resolve, SAVE_RETRY_DELAY_MS));
      }
    }
  }

  async function saveRecord(record) {
    const archivedRecord = await logArchive.archiveOlderLogs(
      record,
      retryWrite,
    );
    const storedRecord = await retryWrite(() =>
      recordRepository.saveRecord(archivedRecord),
    );
    set({record: storedRecord, hasProfile: true});
  }

  /**
   * Removes what a reset, an interrupted reset or an iOS reinstall leaves.
   * Recordings stay: they have no other copy, and the record is also absent
   * after AsyncStorage has discarded a database that it could not open.
   */
  async function removeProfileData() {
    await recordRepository.removeJournal();
    await adapters.tokenStore.deleteToken();
    await logArchive.removeOtherSegments([]);
  }

  return {
    /** @type {import('../domain/types').LearnerRecord} */
    record: createEmptyRecord(),
    hasProfile: false,
    isSaveFailing: false,

    /** Rejects when the stored record is unreadable, and then changes nothing. */
    loadRecord() {
      return serialize(async () => {
        const record = await recordRepository.loadRecord();
        if (record) {
          set({record, hasProfile: true});
        } else {
          await removeProfileData().catch(logBackgroundError);
        }
      });
    },

    createProfile() {
      return serialize(() => saveRecord(get().record));
    },

    /**
     * Stores `update(record)` with one write. It resolves once the write has
     * succeeded. An update that was queued behind a reset is dropped.
     */
    updateRecord(update) {
      return serialize(async () => {
        const {record, hasProfile} = get();
        const updatedRecord = hasProfile ? update(record) : record;
        if (updatedRecord !== record) {
          await saveRecord(updatedRecord);
        }
      });
    },

    /**
     * Like `updateRecord`, for the grade of `log`.
     *
     * @returns {Promise<object | null>} The argument of `revertGrade`, or null
     *   when a reset or a restore has removed the item.
     */
    storeGrade(log) {
      return serialize(async () => {
        const {record} = get();
        const previousItem = record.reviewItems.find(
          item => item.id === log.reviewItemId,
        );
        if (!previousItem) {
          return null;
        }
        const entry = createGradeEntry(previousItem, log);
        const gradedRecord = await retryWrite(() =>
          recordRepository.saveGrade(record, entry),
        );
        set({record: gradedRecord});
        return {entry, previousItem};
      });
    },

    /** Waits for pending writes, whose new segments the record does not name yet. */
    removeUnusedSegments() {
      return serialize(() =>
        logArchive.removeOtherSegments(get().record.logSegments),
      ).catch(logBackgroundError);
    },

    /** Returns the app to the fresh-install state. The server's backup stays. */
    async resetAllProgress() {
      await get().endSession();
      await serialize(async () => {
        // In this order, a crash cannot pass recordings on to the next profile.
        await retryWrite(recordingLibrary.deleteAllRecordings);
        await retryWrite(recordRepository.removeRecord);
        await removeProfileData().catch(logBackgroundError);
        set({
          record: createEmptyRecord(),
          hasProfile: false,
          recordings: [],
          launchStatus: 'ready',
        });
      });
      await get().rescheduleReminders();
      // A launch that stopped at an unreadable record has not fetched the course.
      get().refreshCourse();
    },
  };
}
