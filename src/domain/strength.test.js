import {createReviewItem} from '../../dev/testing/recordBuilders';
import {getStrength} from './strength';

test.each([
  ['new', {reps: 0}, {reps: 0}],
  ['learning', {reps: 1}, {reps: 0}],
  ['learning', {reps: 5, intervalDays: 21}, {reps: 5, intervalDays: 20.9}],
  ['known', {reps: 5, intervalDays: 21}, {reps: 5, intervalDays: 21}],
])('getStrength returns %s for items %j and %j', (expected, first, second) => {
  const items = [createReviewItem(first), createReviewItem(second)];

  expect(getStrength(items)).toBe(expected);
});
