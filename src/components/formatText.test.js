import {START_MS} from '../../dev/testing/recordBuilders';
import {DAY_MS, MINUTE_MS} from '../domain/time';
import {formatDueTime, formatInterval} from './formatText';

test.each([
  [10 / 1440, '10 min'],
  [59.7 / 1440, '1 h'],
  [0.99, '1 day'],
  [1.3, '1.3 days'],
  [18.75, '19 days'],
  [550, '1.5 years'],
])('formatInterval(%d) returns "%s"', (intervalDays, expected) => {
  expect(formatInterval(intervalDays)).toBe(expected);
});

test.each([
  [10 * MINUTE_MS, '09:10'],
  [DAY_MS, '09:00 tomorrow'],
  [2 * DAY_MS, '09:00 on Fri 12 Mar'],
  [365 * DAY_MS, '09:00 on 9 Mar 2028'],
])('formatDueTime, %d ms ahead, returns "%s"', (delayMs, expected) => {
  expect(formatDueTime(START_MS + delayMs, START_MS)).toBe(expected);
});
