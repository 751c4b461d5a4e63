import dayjs from 'dayjs';

import {listActiveItems} from './course';
import {getStrength, groupItemsByWordId} from './strength';
import {addDays, formatDatetime, getLocalDate, listWeekDates} from './time';

/** @typedef {import('./types').ReviewItem} ReviewItem */

const FORECAST_DAY_COUNT = 7;
const MAXIMUM_MISSED_WORD_COUNT = 20;

/** @returns {Record<import('./types').Strength, number>} The number of items of `skill` at each strength. */
export function countStrengths(items, skill) {
  const counts = {new: 0, learning: 0, known: 0};
  for (const item of items) {
    if (item.skill === skill) {
      counts[getStrength([item])] += 1;
    }
  }
  return counts;
}

/**
 * Counts the items that fall due on each of the next 7 local dates. The first
 * date is today, and includes the overdue items.
 *
 * @param {ReviewItem[]} items
 * @param {number} nowMs
 * @returns {{date: string, dueItemCount: number}[]}
 */
export function forecastReviews(items, nowMs) {
  const currentDate = getLocalDate(nowMs);
  const countDueByEndOf = date => {
    const endOfDay = formatDatetime(dayjs(date).endOf('day').valueOf());
    return items.filter(item => item.dueAt <= endOfDay).length;
  };
  return Array.from({length: FORECAST_DAY_COUNT}, (_, dayOffset) => {
    const date = addDays(currentDate, dayOffset);
    const earlierCount = dayOffset > 0 ? countDueByEndOf(addDays(date, -1)) : 0;
    return {date, dueItemCount: countDueByEndOf(date) - earlierCount};
  });
}

/**
 * Returns up to 20 words of `course` that have lapsed and are not yet known,
 * most lapses first.
 *
 * @param {import('./course').Course} course
 * @param {ReviewItem[]} reviewItems
 * @returns {{word: import('./types').Word, lapseCount: number}[]}
 */
export function listMissedWords(course, reviewItems) {
  return [...groupItemsByWordId(listActiveItems(course, reviewItems))]
    .filter(
      ([, items]) => sumLapses(items) > 0 && getStrength(items) !== 'known',
    )
    .map(([wordId, items]) => ({
      word: course.wordsById.get(wordId),
      lapseCount: sumLapses(items),
    }))
    .sort((first, second) => second.lapseCount - first.lapseCount)
    .slice(0, MAXIMUM_MISSED_WORD_COUNT);
}

/** Returns the skill with more lapses among `items`; a tie gives `produce`. */
export function findWeakerSkill(items) {
  const sumSkillLapses = skill =>
    sumLapses(items.filter(item => item.skill === skill));
  return sumSkillLapses('recognize') > sumSkillLapses('produce')
    ? 'recognize'
    : 'produce';
}

/**
 * Totals the activity of `month`. A day is active when it counts for the streak.
 *
 * @param {import('./types').LearnerRecord['dailyActivity']} dailyActivity
 * @param {string} month As `YYYY-MM`.
 * @returns {{activeDates: string[], reviewCount: number}}
 */
export function summarizeActivity(dailyActivity, month) {
  const dates = Object.keys(dailyActivity)
    .filter(date => date.startsWith(month))
    .sort();
  return {
    activeDates: dates.filter(date => dailyActivity[date].sessionCount > 0),
    reviewCount: dates.reduce(
      (total, date) => total + dailyActivity[date].reviewCount,
      0,
    ),
  };
}

/**
 * @param {string} month As `YYYY-MM`.
 * @returns {string[][]} The dates of each week that overlaps `month`, Monday first.
 */
export function listMonthWeeks(month) {
  const weeks = [];
  let date = `${month}-01`;
  while (date.startsWith(month)) {
    const week = listWeekDates(date);
    weeks.push(week);
    date = addDays(week.at(-1), 1);
  }
  return weeks;
}

function sumLapses(items) {
  return items.reduce((total, item) => total + item.lapses, 0);
}
