import {addActivity} from './activity';
import {changeProgress} from './learnerRecord';
import {applyGrade, createInitialItem} from './scheduler';
import {getLocalDate} from './time';

/**
 * @typedef {import('./types').GradeEntry} GradeEntry
 * @typedef {import('./types').LearnerRecord} LearnerRecord
 */

function replaceItem(reviewItems, newItem) {
  return reviewItems.map(item => (item.id === newItem.id ? newItem : item));
}

/**
 * @param {import('./types').ReviewItem} item The item before the grade.
 * @param {import('./types').ReviewLog} log
 * @returns {GradeEntry}
 */
export function createGradeEntry(item, log) {
  const reviewedMs = Date.parse(log.reviewedAt);
  return {
    log,
    item: applyGrade(item, log.grade, reviewedMs),
    date: getLocalDate(reviewedMs),
  };
}

/**
 * @param {LearnerRecord} record
 * @param {GradeEntry} entry
 * @returns {LearnerRecord}
 */
export function applyGradeEntry(record, {log, item, date}) {
  return changeProgress(record, {
    reviewItems: replaceItem(record.reviewItems, item),
    recentLogs: [...record.recentLogs, log],
    dailyActivity: addActivity(record.dailyActivity, date, 'reviewCount', 1),
  });
}

/**
 * Reverts `applyGradeEntry`. Only the newest log can be reverted.
 *
 * @param {LearnerRecord} record
 * @param {{entry: GradeEntry, previousItem: import('./types').ReviewItem}} gradeReceipt
 * @returns {LearnerRecord}
 */
export function revertGrade(record, {entry: {log, date}, previousItem}) {
  if (record.recentLogs.at(-1)?.id !== log.id) {
    return record;
  }
  return changeProgress(record, {
    reviewItems: replaceItem(record.reviewItems, previousItem),
    recentLogs: record.recentLogs.slice(0, -1),
    dailyActivity: addActivity(record.dailyActivity, date, 'reviewCount', -1),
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
