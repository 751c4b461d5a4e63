import {DAY_MS, formatDatetime} from './time';

/** @typedef {import('./types').ReviewItem} ReviewItem */

export const SKILLS = ['recognize', 'produce'];
export const GRADES = ['again', 'hard', 'good', 'easy'];

const INITIAL_EASE = 2.5;
const MINIMUM_EASE = 1.3;
const INITIAL_INTERVAL_DAYS = 10 / 1440;
const MAXIMUM_INTERVAL_DAYS = 36500;
const EASE_CHANGES = {again: -0.2, hard: -0.15, good: 0, easy: 0.15};

export function getReviewItemId(wordId, skill) {
  return `${wordId}:${skill}`;
}

/** @returns {ReviewItem} An ungraded item, due 10 minutes after `nowMs`. */
export function createInitialItem(wordId, skill, nowMs) {
  return {
    id: getReviewItemId(wordId, skill),
    wordId,
    skill,
    state: 'new',
    ease: INITIAL_EASE,
    intervalDays: INITIAL_INTERVAL_DAYS,
    dueAt: computeDueAt(nowMs, INITIAL_INTERVAL_DAYS),
    reps: 0,
    lapses: 0,
    lastGrade: null,
  };
}

/**
 * @param {ReviewItem} item
 * @param {import('./types').Grade} grade
 * @param {number} nowMs
 * @returns {ReviewItem}
 */
export function applyGrade(item, grade, nowMs) {
  const intervalDays = computeIntervalDays(item, grade);
  const ease = Math.round((item.ease + EASE_CHANGES[grade]) * 100) / 100;
  return {
    ...item,
    state: intervalDays >= 1 ? 'review' : 'learning',
    ease: Math.max(ease, MINIMUM_EASE),
    intervalDays,
    dueAt: computeDueAt(nowMs, intervalDays),
    reps: item.reps + 1,
    lapses: grade === 'again' ? item.lapses + 1 : item.lapses,
    lastGrade: grade,
  };
}

/** Returns the interval that `grade` gives `item`. */
export function computeIntervalDays(item, grade) {
  const goodIntervalDays = computeGoodIntervalDays(item);
  const intervalDaysByGrade = {
    again: INITIAL_INTERVAL_DAYS,
    hard: item.intervalDays * 1.2,
    good: goodIntervalDays,
    easy: goodIntervalDays * 1.3,
  };
  return Math.min(intervalDaysByGrade[grade], MAXIMUM_INTERVAL_DAYS);
}

function computeGoodIntervalDays({reps, intervalDays, ease}) {
  if (reps === 0) {
    return 1;
  }
  if (reps === 1) {
    return 3;
  }
  return intervalDays * ease;
}

function computeDueAt(nowMs, intervalDays) {
  return formatDatetime(Math.round(nowMs + intervalDays * DAY_MS));
}
