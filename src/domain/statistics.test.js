import {createFakeManifest} from '../../dev/fakeApi';
import {createReviewItem, START_MS} from '../../dev/testing/recordBuilders';
import {createCourse} from './course';
import {
  countStrengths,
  findWeakerSkill,
  forecastReviews,
  listMissedWords,
  listMonthWeeks,
  summarizeActivity,
} from './statistics';

const course = createCourse(createFakeManifest());

/** Takes local times in March 2027 as `[day, hour, minute]`; today is the 10th. */
function forecastCounts(...localTimes) {
  const items = localTimes.map(localTime =>
    createReviewItem({dueAt: new Date(2027, 2, ...localTime).toISOString()}),
  );
  return forecastReviews(items, START_MS).map(day => day.dueItemCount);
}

test('countStrengths counts only the items of one skill', () => {
  const items = [
    createReviewItem(),
    createReviewItem({reps: 3, intervalDays: 20.9}),
    createReviewItem({reps: 4, intervalDays: 21}),
    createReviewItem({skill: 'produce'}),
  ];

  expect(countStrengths(items, 'recognize')).toEqual({
    new: 1,
    learning: 1,
    known: 1,
  });
});

test('forecastReviews counts an overdue item for today', () => {
  expect(forecastCounts([1, 9, 0])).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

test('forecastReviews splits days at local midnight', () => {
  expect(forecastCounts([10, 23, 59], [11, 0, 0])).toEqual([
    1, 1, 0, 0, 0, 0, 0,
  ]);
});

test('forecastReviews omits an item due after the seventh day', () => {
  expect(forecastCounts([16, 23, 59], [17, 0, 0])).toEqual([
    0, 0, 0, 0, 0, 0, 1,
  ]);
});

test('listMissedWords ranks words by the lapses of both skills', () => {
  const items = [
    createReviewItem({wordId: 'hello', lapses: 0}),
    createReviewItem({wordId: 'tea', lapses: 3}),
    createReviewItem({wordId: 'mint', lapses: 2}),
    createReviewItem({wordId: 'mint', skill: 'produce', lapses: 2}),
  ];

  expect(listMissedWords(course, items)).toMatchObject([
    {word: {id: 'mint'}, lapseCount: 4},
    {word: {id: 'tea'}, lapseCount: 3},
  ]);
});

test('listMissedWords omits a word that left the course', () => {
  const items = [createReviewItem({wordId: 'removed', lapses: 5})];

  expect(listMissedWords(course, items)).toEqual([]);
});

test.each([
  [21, 0],
  [20, 1],
])(
  'listMissedWords, for a missed word whose shorter interval is %i days, returns %i words',
  (intervalDays, expectedCount) => {
    const items = [
      createReviewItem({lapses: 3, reps: 12, intervalDays: 30}),
      createReviewItem({skill: 'produce', reps: 5, intervalDays}),
    ];

    expect(listMissedWords(course, items)).toHaveLength(expectedCount);
  },
);

test('listMissedWords returns at most 20 words', () => {
  const items = course.words.map(word =>
    createReviewItem({wordId: word.id, lapses: 1}),
  );

  expect(items).toHaveLength(21);
  expect(listMissedWords(course, items)).toHaveLength(20);
});

test.each([
  ['recognize', 2, 1],
  ['produce', 1, 2],
  ['produce', 1, 1],
])(
  'findWeakerSkill gives %s for %i recognition and %i production lapses',
  (expectedSkill, recognitionLapses, productionLapses) => {
    const items = [
      createReviewItem({lapses: recognitionLapses}),
      createReviewItem({skill: 'produce', lapses: productionLapses}),
    ];

    expect(findWeakerSkill(items)).toBe(expectedSkill);
  },
);

test('summarizeActivity counts the reviews of a day without a session, but not the day', () => {
  const dailyActivity = {
    '2027-03-02': {reviewCount: 4, sessionCount: 0},
    '2027-03-03': {reviewCount: 6, sessionCount: 1},
  };

  expect(summarizeActivity(dailyActivity, '2027-03')).toEqual({
    activeDates: ['2027-03-03'],
    reviewCount: 10,
  });
});

test.each([
  ['2027-02', 4, '2027-02-01', '2027-02-28'],
  ['2027-05', 6, '2027-04-26', '2027-06-06'],
])(
  'listMonthWeeks covers %s with %i weeks from Monday',
  (month, weekCount, firstDate, lastDate) => {
    const dates = listMonthWeeks(month).flat();

    expect([dates.length / 7, dates[0], dates.at(-1)]).toEqual([
      weekCount,
      firstDate,
      lastDate,
    ]);
  },
);
