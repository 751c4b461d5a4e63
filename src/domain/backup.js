import {getDayActivity} from './activity';
import {countReviewLogs, hasProgress} from './learnerRecord';
import {getLocalDate} from './time';

/** @typedef {import('./types').LearnerRecord} LearnerRecord */

/**
 * What the learner compares before the phone's or the server's data is replaced.
 *
 * @typedef {object} ProgressSummary
 * @property {number} lessonCount
 * @property {number} reviewCount
 * @property {string | null} lastBackupAt Null for a phone without a backup link.
 */

/**
 * The result of comparing a backup with the phone. It is absent when the
 * backup could not be downloaded.
 *
 * @typedef {object} BackupComparison
 * @property {boolean} isOnPhone The phone has all of the backup's progress.
 * @property {boolean} containsPhone The backup has all of the phone's progress.
 * @property {number} comparedChangeCount The record's `changeCount` at the comparison.
 */

/** @typedef {ProgressSummary & {revision: string} & Partial<BackupComparison>} BackupSummary */

/** @typedef {'phone' | 'backup'} ProgressSource */

/** Keeps the backup link only when it belongs to `account`. */
export function setAccount(record, {uid, email}) {
  const backupLink = record.backupLink?.uid === uid ? record.backupLink : null;
  return {...record, account: {uid, email}, backupLink};
}

export function removeAccount(record) {
  return {...record, account: null, backupLink: null};
}

/**
 * @param {LearnerRecord} record
 * @param {{revision: string, lastBackupAt: string}} receipt
 * @param {number} changeCount The `changeCount` that the backup contains.
 */
export function linkBackup(record, {revision, lastBackupAt}, changeCount) {
  const {uid} = record.account;
  return {...record, backupLink: {uid, revision, lastBackupAt, changeCount}};
}

export function hasChangesSinceBackup(record) {
  return (
    hasProgress(record) && record.changeCount !== record.backupLink?.changeCount
  );
}

/** Allows one backup a local calendar day; a manual backup counts as that one. */
export function isAutomaticBackupDue(record, nowMs) {
  const {account, backupLink, settings} = record;
  const hasBackupToday =
    backupLink !== null &&
    getLocalDate(Date.parse(backupLink.lastBackupAt)) === getLocalDate(nowMs);
  return (
    account !== null &&
    settings.autoBackup &&
    hasChangesSinceBackup(record) &&
    !hasBackupToday
  );
}

/** @returns {ProgressSummary} */
export function summarizeRecord(record) {
  return {
    lessonCount: record.lessonProgress.length,
    reviewCount: countReviewLogs(record),
    lastBackupAt: record.backupLink?.lastBackupAt ?? null,
  };
}

/** @returns {BackupSummary} */
export function summarizeBackup({snapshot, revision, lastBackupAt}) {
  return {
    lessonCount: snapshot.lessonProgress.length,
    reviewCount: snapshot.reviewLogs.length,
    lastBackupAt,
    revision,
  };
}

/** Returns whether `snapshot` has every lesson completion, log, session and star of `otherSnapshot`. */
export function containsProgress(snapshot, otherSnapshot) {
  const progressKeys = new Set(listProgressKeys(snapshot));
  // A repeated lesson extends the streak, and changes nothing but `sessionCount`.
  const hasEverySession = Object.entries(otherSnapshot.dailyActivity).every(
    ([date, {sessionCount}]) =>
      getDayActivity(snapshot.dailyActivity, date).sessionCount >= sessionCount,
  );
  return (
    hasEverySession &&
    listProgressKeys(otherSnapshot).every(key => progressKeys.has(key))
  );
}

function listProgressKeys({lessonProgress, reviewLogs, starredWordIds}) {
  return [
    ...lessonProgress.map(entry => `${entry.lessonId} ${entry.completedAt}`),
    ...reviewLogs.map(log => `log ${log.id}`),
    ...starredWordIds.map(wordId => `star ${wordId}`),
  ];
}

/**
 * Returns the source with the newer `lastBackupAt`, or the backup on a tie. A
 * phone that has continued from the backup is newer even without a link to it,
 * as after a lost upload response or a sign-out.
 *
 * @returns {ProgressSource}
 */
export function selectNewerSource(record, backupSummary) {
  if (backupSummary.isOnPhone && hasChangesSinceBackup(record)) {
    return 'phone';
  }
  const {backupLink} = record;
  const isPhoneNewer =
    backupLink !== null &&
    Date.parse(backupLink.lastBackupAt) >
      Date.parse(backupSummary.lastBackupAt);
  return isPhoneNewer ? 'phone' : 'backup';
}

/** Returns whether a restore may discard progress of the phone. */
export function hasProgressOutsideBackup(record, backupSummary) {
  // The comparison does not detect a removed star or a reset word, but the link does.
  const hasLinkedChanges =
    record.backupLink !== null && hasChangesSinceBackup(record);
  const isContained =
    backupSummary.containsPhone &&
    backupSummary.comparedChangeCount === record.changeCount;
  return hasProgress(record) && (hasLinkedChanges || !isContained);
}

/**
 * Returns whether keeping `keptSource` may discard progress that has no other copy.
 *
 * @param {LearnerRecord} record
 * @param {BackupSummary} backupSummary
 * @param {ProgressSource} keptSource
 */
export function needsSecondConfirmation(record, backupSummary, keptSource) {
  return keptSource === 'phone'
    ? !backupSummary.isOnPhone
    : hasProgressOutsideBackup(record, backupSummary);
}

export function isBackupIdentical(record, backupSummary) {
  return (
    backupSummary.isOnPhone === true &&
    !hasProgressOutsideBackup(record, backupSummary)
  );
}
