import {createReviewItem} from '../../dev/testing/recordBuilders';
import {getSkillLevel} from './skillLevel';

test('getSkillLevel is 0 for an ungraded item', () => {
  expect(getSkillLevel(createReviewItem())).toBe(0);
});

test.each([
  [0.01, 1],
  [1, 2],
  [3, 3],
  [20.9, 4],
  [21, 5],
])('getSkillLevel of a %d-day interval is %d', (intervalDays, expected) => {
  expect(getSkillLevel(createReviewItem({reps: 1, intervalDays}))).toBe(
    expected,
  );
});
