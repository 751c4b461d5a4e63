import {createRecord, START_MS} from '../../dev/testing/recordBuilders';
import {addDays, DAY_MS, formatDatetime} from '../../src/domain/time';

/** The time at which `createExperiencedRecord` is current. */
export const EXPERIENCED_NOW_MS = START_MS + 9 * DAY_MS;
const CURRENT_DATE = '2027-03-19';
const INTERVALS_DAYS = [25, 3, 1, 30, 8, 2, 22, 5, 1, 40, 3];

/** Eleven lessons done and three weeks of reviews, with understanding ahead of speaking. */
export function createExperiencedRecord(manifest) {
  const activeDayOffsets = [0, 1, 2, 3, 4, 6, 7, 9, 10, 11, 14, 15, 17, 20];
  const record = createRecord(manifest, {
    doneLessonCount: 11,
    settings: {streakDays: 5, lastActiveDate: CURRENT_DATE},
    starredWordIds: manifest.words.slice(0, 4).map(word => word.id),
    logSegments: [{name: 'unread', logCount: 252}],
    dailyActivity: Object.fromEntries(
      activeDayOffsets.map(dayOffset => [
        addDays(CURRENT_DATE, -dayOffset),
        {reviewCount: 18, sessionCount: 1},
      ]),
    ),
  });
  record.reviewItems.slice(0, -12).forEach((item, index) => {
    const intervalDays = INTERVALS_DAYS[index % INTERVALS_DAYS.length];
    Object.assign(item, {
      state: 'review',
      reps: 6,
      lapses: index % 17 === 0 ? 1 + (index % 4) : 0,
      intervalDays:
        item.skill === 'produce' ? intervalDays * 0.7 : intervalDays,
      dueAt: formatDatetime(
        EXPERIENCED_NOW_MS + (intervalDays - (index % 2)) * DAY_MS,
      ),
    });
  });
  return record;
}

/** The starred deck holds only the course's longest phrase. */
export function createLongestPhraseRecord(manifest) {
  const [longestWord] = manifest.words.toSorted(
    (first, second) => second.romanized.length - first.romanized.length,
  );
  return createRecord(manifest, {
    starredWordIds: [longestWord.id],
    settings: {showArabicScript: true},
  });
}
