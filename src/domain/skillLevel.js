import {KNOWN_INTERVAL_DAYS} from './strength';

/** The interval at which each level starts. */
const LEVEL_INTERVAL_DAYS = [0, 1, 3, 7, KNOWN_INTERVAL_DAYS];

export const MAXIMUM_SKILL_LEVEL = LEVEL_INTERVAL_DAYS.length;

/**
 * Returns 0 for an ungraded item, up to `MAXIMUM_SKILL_LEVEL` for a known one.
 *
 * @param {import('./types').ReviewItem} item
 */
export function getSkillLevel({reps, intervalDays}) {
  return reps === 0
    ? 0
    : LEVEL_INTERVAL_DAYS.filter(days => intervalDays >= days).length;
}
