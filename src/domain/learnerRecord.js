/** @typedef {import('./types').LearnerRecord} LearnerRecord */

export const RECORD_SCHEMA_VERSION = 2;

/** @returns {LearnerRecord} */
export function createEmptyRecord() {
  return {
    schemaVersion: RECORD_SCHEMA_VERSION,
    journalId: null,
    lessonProgress: [],
    reviewItems: [],
    settings: {
      reminderOn: false,
      reminderTime: '19:00',
      autoplay: true,
      playbackRate: 1,
      speakerForm: null,
      showArabicScript: false,
      autoBackup: true,
      streakDays: 0,
      lastActiveDate: null,
    },
    dailyActivity: {},
    starredWordIds: [],
    unpresentedWordIds: [],
    recentLogs: [],
    logSegments: [],
    lessonCheckpoints: [],
    changeCount: 0,
    account: null,
    backupLink: null,
  };
}

/**
 * Applies a change that the learner would miss after a restore, and counts it.
 *
 * @param {LearnerRecord} record
 * @param {Partial<LearnerRecord>} changes
 * @returns {LearnerRecord}
 */
export function changeProgress(record, changes) {
  return {...record, ...changes, changeCount: record.changeCount + 1};
}

export function changeSettings(record, changes) {
  return {...record, settings: {...record.settings, ...changes}};
}

export function toggleStarredWord(record, wordId) {
  const starredWordIds = record.starredWordIds.includes(wordId)
    ? record.starredWordIds.filter(id => id !== wordId)
    : [...record.starredWordIds, wordId];
  return changeProgress(record, {starredWordIds});
}

export function countReviewLogs(record) {
  return record.logSegments.reduce(
    (total, segment) => total + segment.logCount,
    record.recentLogs.length,
  );
}

export function hasProgress(record) {
  return record.lessonProgress.length > 0 || record.starredWordIds.length > 0;
}
