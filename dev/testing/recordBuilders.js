import {createEmptyRecord} from '../../src/domain/learnerRecord';
import {recordLessonCompletion} from '../../src/domain/lessonProgress';
import {createInitialItem} from '../../src/domain/scheduler';
import {formatDatetime, MINUTE_MS} from '../../src/domain/time';
import {createSnapshot} from '../../src/services/snapshot';

/** 09:00 local time on Wednesday 10 March 2027. */
export const START_MS = new Date(2027, 2, 10, 9).getTime();

/** @returns {import('../../src/domain/types').ReviewItem} A new item, due 10 minutes after `START_MS`. */
export function createReviewItem({
  wordId = 'tea',
  skill = 'recognize',
  ...overrides
} = {}) {
  return {...createInitialItem(wordId, skill, START_MS), ...overrides};
}

/** @returns {import('../../src/domain/types').ReviewLog[]} One a minute, ending at `START_MS`. */
export function createReviewLogs(logCount, reviewItemId = 'hello:recognize') {
  return Array.from({length: logCount}, (_, index) => ({
    id: `log-${String(index).padStart(17, '0')}`,
    reviewItemId,
    grade: 'good',
    reviewedAt: formatDatetime(START_MS - (logCount - index) * MINUTE_MS),
    elapsedMs: 2400,
  }));
}

/**
 * Builds the record of a learner who has finished the first lessons of
 * `manifest`, one second apart. Their items fall due 10 minutes later.
 *
 * @param {import('../../src/domain/types').Manifest} manifest
 * @param {object} [options] Any other option replaces that field of the record.
 * @param {number} [options.doneLessonCount]
 * @param {number} [options.completedAtMs] When the last lesson was finished.
 * @param {Partial<import('../../src/domain/types').Settings>} [options.settings]
 * @returns {import('../../src/domain/types').LearnerRecord}
 */
export function createRecord(
  manifest,
  {doneLessonCount = 0, completedAtMs = START_MS, settings, ...overrides} = {},
) {
  let record = createEmptyRecord();
  manifest.lessons.slice(0, doneLessonCount).forEach((lesson, index) => {
    const timeMs = completedAtMs - (doneLessonCount - 1 - index) * 1000;
    record = recordLessonCompletion(record, lesson, timeMs);
  });
  return {...record, settings: {...record.settings, ...settings}, ...overrides};
}

/** Builds a snapshot. It takes the options of `createRecord`, and `logCount`. */
export function createTestSnapshot(manifest, {logCount = 0, ...options} = {}) {
  return createSnapshot(
    createRecord(manifest, options),
    createReviewLogs(logCount),
  );
}
