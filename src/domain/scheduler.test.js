import fc from 'fast-check';

import {createReviewItem, START_MS} from '../../dev/testing/recordBuilders';
import {applyGrade, createInitialItem, GRADES} from './scheduler';
import {DAY_MS, MINUTE_MS} from './time';

const getDelayMs = item => Date.parse(item.dueAt) - START_MS;

function applyGrades(grades, initialItem = createReviewItem()) {
  return grades.reduce(
    (item, grade) => applyGrade(item, grade, START_MS),
    initialItem,
  );
}

test('createInitialItem returns a new item due in 10 minutes with ease 2.5', () => {
  const item = createInitialItem('tea', 'produce', START_MS);

  expect(item).toMatchObject({
    id: 'tea:produce',
    state: 'new',
    ease: 2.5,
    reps: 0,
  });
  expect(getDelayMs(item)).toBe(10 * MINUTE_MS);
});

test.each([
  [['again'], 10 * MINUTE_MS],
  [['hard'], 12 * MINUTE_MS],
  [['good'], DAY_MS],
  [['easy'], 1.3 * DAY_MS],
  [['good', 'good'], 3 * DAY_MS],
  [['good', 'good', 'good'], 7.5 * DAY_MS],
  [['good', 'good', 'hard'], 3.6 * DAY_MS],
  [['good', 'good', 'easy'], 9.75 * DAY_MS],
  [['good', 'again', 'good'], 23 * MINUTE_MS],
])('applyGrade: grades %j give a delay of %d ms', (grades, expectedDelayMs) => {
  expect(getDelayMs(applyGrades(grades))).toBe(Math.round(expectedDelayMs));
});

test.each([
  ['again', {ease: 2.3, lapses: 1, state: 'learning'}],
  ['hard', {ease: 2.35, lapses: 0, state: 'learning'}],
  ['good', {ease: 2.5, lapses: 0, state: 'review'}],
  ['easy', {ease: 2.65, lapses: 0, state: 'review'}],
])('applyGrade: %s on a new item gives %j', (grade, expected) => {
  expect(applyGrades([grade])).toMatchObject({
    ...expected,
    reps: 1,
    lastGrade: grade,
  });
});

test.each(['again', 'hard'])('applyGrade clamps ease to 1.3 on %s', grade => {
  expect(applyGrades([grade], createReviewItem({ease: 1.4})).ease).toBe(1.3);
});

test('applyGrade caps the interval at 36,500 days', () => {
  const item = createReviewItem({reps: 9, intervalDays: 30_000});

  expect(applyGrades(['easy'], item).intervalDays).toBe(36_500);
});

test('applyGrade keeps ease at 2 decimals and 1.3 or more for any grade sequence', () => {
  const property = fc.property(
    fc.array(fc.constantFrom(...GRADES), {maxLength: 200}),
    grades => {
      const {ease} = applyGrades(grades);
      expect(ease).toBeGreaterThanOrEqual(1.3);
      expect(Number(ease.toFixed(2))).toBe(ease);
    },
  );

  fc.assert(property, {seed: 1});
});
