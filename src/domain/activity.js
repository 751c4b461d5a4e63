import {changeProgress} from './learnerRecord';
import {advanceStreak} from './streak';
import {getLocalDate} from './time';

export function getDayActivity(dailyActivity, date) {
  return dailyActivity[date] ?? {reviewCount: 0, sessionCount: 0};
}

/**
 * @param {'reviewCount' | 'sessionCount'} counterName
 * @param {number} increment Negative for an undo.
 */
export function addActivity(dailyActivity, date, counterName, increment) {
  const activity = getDayActivity(dailyActivity, date);
  const count = Math.max(activity[counterName] + increment, 0);
  return {...dailyActivity, [date]: {...activity, [counterName]: count}};
}

/** Counts a completed lesson or review for the streak and the calendar. */
export function recordSession(record, nowMs) {
  const date = getLocalDate(nowMs);
  return changeProgress(record, {
    settings: {
      ...record.settings,
      ...advanceStreak(record.settings, date),
    },
    dailyActivity: addActivity(record.dailyActivity, date, 'sessionCount', 1),
  });
}
