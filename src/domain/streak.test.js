import {advanceStreak, getCurrentStreak} from './streak';

const STREAK = {streakDays: 5, lastActiveDate: '2027-03-10'};

test('advanceStreak starts at 1', () => {
  expect(
    advanceStreak({streakDays: 0, lastActiveDate: null}, '2027-03-10'),
  ).toEqual({streakDays: 1, lastActiveDate: '2027-03-10'});
});

test.each([
  ['the same day', '2027-03-10', 5, '2027-03-10'],
  ['the next day', '2027-03-11', 6, '2027-03-11'],
  ['a day after a missed day', '2027-03-12', 1, '2027-03-12'],
  ['one day earlier (travel)', '2027-03-09', 5, '2027-03-10'],
  ['two days earlier (travel)', '2027-03-08', 5, '2027-03-10'],
  ['three days earlier (a corrected clock)', '2027-03-07', 5, '2027-03-07'],
])('advanceStreak on %s', (_, currentDate, streakDays, lastActiveDate) => {
  expect(advanceStreak(STREAK, currentDate)).toEqual({
    streakDays,
    lastActiveDate,
  });
});

test('advanceStreak continues across a year boundary', () => {
  const streak = {streakDays: 2, lastActiveDate: '2027-12-31'};

  expect(advanceStreak(streak, '2028-01-01').streakDays).toBe(3);
});

test.each([
  ['2027-03-10', 5],
  ['2027-03-11', 5],
  ['2027-03-12', 0],
])('getCurrentStreak on %s returns %d', (currentDate, expected) => {
  expect(getCurrentStreak(STREAK, currentDate)).toBe(expected);
});
