import {addActivity} from './activity';
import {changeProgress} from './learnerRecord';
import {applyGrade, createInitialItem} from './scheduler';

/** @typedef {import('./types').LearnerRecord} LearnerRecord */

/**
 * @param {LearnerRecord} record
 * @param {import('./types').ReviewLog} log
 * @returns {LearnerRecord}
 */
export function recordGrade(record, log) {
  const reviewedMs = Date.parse(log.reviewedAt);
  return changeProgress(record, {
    reviewItems: record.reviewItems.map(item =>
      item.id === log.reviewItemId
        ? applyGrade(item, log.grade, reviewedMs)
        : item,
    ),
    recentLogs: [...record.recentLogs, log],
    dailyActivity: addActivity(
      record.dailyActivity,
      reviewedMs,
      'reviewCount',
      1,
    ),
  });
}

/**
 * Reverts `recordGrade`. Only the newest log can be reverted.
 *
 * @param {LearnerRecord} record
 * @param {{logId: string, previousItem: import('./types').ReviewItem}} gradeReceipt
 * @returns {LearnerRecord}
 */
export function revertGrade(record, {logId, previousItem}) {
  const log = record.recentLogs.at(-1);
  if (log?.id !== logId) {
    return record;
  }
  const reviewedMs = Date.parse(log.reviewedAt);
  return changeProgress(record, {
    reviewItems: record.reviewItems.map(item =>
      item.id === previousItem.id ? previousItem : item,
    ),
    recentLogs: record.recentLogs.slice(0, -1),
    dailyActivity: addActivity(
      record.dailyActivity,
      reviewedMs,
      'reviewCount',
      -1,
    ),
  });
}

/** Returns both items of a word to their creation values. Its logs stay. */
export function resetWordItems(record, wordId, nowMs) {
  return changeProgress(record, {
    reviewItems: record.reviewItems.map(item =>
      item.wordId === wordId
        ? createInitialItem(wordId, item.skill, nowMs)
        : item,
    ),
  });
}
