import dayjs from 'dayjs';
import {findEarliestDueMs, listDueItems} from './reviewQueue';

// iOS keeps at most 64 pending notifications.
const REMINDER_COUNT = 30;

/**
 * Returns the next 30 daily reminder times at which something will be due.
 *
 * @param {import('./types').ReviewItem[]} items
 * @param {string} reminderTime Local `HH:mm`.
 * @param {number} nowMs
 * @returns {{timeMs: number, dueItemCount: number}[]}
 */
export function planReminders(items, reminderTime, nowMs) {
  const earliestDueMs = findEarliestDueMs(items);
  if (earliestDueMs === null) {
    return [];
  }
  const [hour, minute] = reminderTime.split(':').map(Number);
  const startMs = Math.max(earliestDueMs, nowMs + 1);
  const getTimeMs = dayOffset =>
    dayjs(startMs)
      .add(dayOffset, 'day')
      .hour(hour)
      .minute(minute)
      .second(0)
      .millisecond(0)
      .valueOf();
  const firstDayOffset = getTimeMs(0) >= startMs ? 0 : 1;
  return Array.from({length: REMINDER_COUNT}, (_, index) => {
    const timeMs = getTimeMs(firstDayOffset + index);
    return {timeMs, dueItemCount: listDueItems(items, timeMs).length};
  });
}
