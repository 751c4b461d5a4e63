import {addDays} from './time';

/** @typedef {{streakDays: number, lastActiveDate: string | null}} Streak */

// Travelling west can move the local date back by up to two days.
const MAXIMUM_TRAVEL_DAYS = 2;

/**
 * Returns the streak after a session completes on `currentDate`.
 *
 * @param {Streak} streak
 * @param {string} currentDate
 * @returns {Streak}
 */
export function advanceStreak({streakDays, lastActiveDate}, currentDate) {
  if (lastActiveDate === null || currentDate > addDays(lastActiveDate, 1)) {
    return {streakDays: 1, lastActiveDate: currentDate};
  }
  if (currentDate > lastActiveDate) {
    return {streakDays: streakDays + 1, lastActiveDate: currentDate};
  }
  if (currentDate >= addDays(lastActiveDate, -MAXIMUM_TRAVEL_DAYS)) {
    return {streakDays, lastActiveDate};
  }
  // lastActiveDate came from a clock that has since been corrected.
  return {streakDays, lastActiveDate: currentDate};
}

/** Returns the streak to display on `currentDate`: 0 once a day was missed. */
export function getCurrentStreak({streakDays, lastActiveDate}, currentDate) {
  const isBroken =
    lastActiveDate === null || lastActiveDate < addDays(currentDate, -1);
  return isBroken ? 0 : streakDays;
}
