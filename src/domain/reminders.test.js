import {createReviewItem} from '../../dev/testing/recordBuilders';
import {planReminders} from './reminders';

const getMarchTimeMs = (day, hour) => new Date(2027, 2, day, hour).getTime();

function createItemDue(day, hour) {
  return createReviewItem({
    dueAt: new Date(getMarchTimeMs(day, hour)).toISOString(),
  });
}

test('planReminders returns nothing without items', () => {
  expect(planReminders([], '19:00', getMarchTimeMs(1, 9))).toEqual([]);
});

test.each([
  ['today when an item is due before the reminder time', [1, 8], [1, 9], 1],
  ['tomorrow when the reminder time has passed', [1, 8], [1, 20], 2],
  ['the day on which the first item falls due', [5, 8], [1, 9], 5],
  [
    'the day after, when it falls due after the reminder time',
    [5, 20],
    [1, 9],
    6,
  ],
])('planReminders starts %s', (_, dueTime, currentTime, expectedDay) => {
  const [reminder] = planReminders(
    [createItemDue(...dueTime)],
    '19:00',
    getMarchTimeMs(...currentTime),
  );

  expect(reminder.timeMs).toBe(getMarchTimeMs(expectedDay, 19));
});

test('planReminders returns 30 consecutive days', () => {
  const reminders = planReminders(
    [createItemDue(1, 8)],
    '19:00',
    getMarchTimeMs(1, 9),
  );

  expect(reminders).toHaveLength(30);
  expect(reminders.at(-1).timeMs).toBe(getMarchTimeMs(30, 19));
});

test('planReminders counts the items due at each reminder', () => {
  const items = [createItemDue(1, 8), createItemDue(3, 8)];

  const reminders = planReminders(items, '19:00', getMarchTimeMs(1, 9));

  expect(reminders.slice(0, 3).map(({dueItemCount}) => dueItemCount)).toEqual([
    1, 1, 2,
  ]);
});
