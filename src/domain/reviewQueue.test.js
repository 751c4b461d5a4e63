import fc from 'fast-check';

import {createReviewItem, START_MS} from '../../dev/testing/recordBuilders';
import {buildReviewQueue, findEarliestDueMs} from './reviewQueue';
import {formatDatetime, MINUTE_MS} from './time';

/** Takes `{'tea:recognize': 5}`, where 5 is the number of minutes overdue. */
function createItems(overdueMinutesById) {
  return Object.entries(overdueMinutesById).map(([id, overdueMinutes]) => {
    const [wordId, skill] = id.split(':');
    const dueAt = formatDatetime(START_MS - overdueMinutes * MINUTE_MS);
    return createReviewItem({wordId, skill, dueAt});
  });
}

function buildQueueIds(overdueMinutesById) {
  return buildReviewQueue(createItems(overdueMinutesById), START_MS).map(
    item => item.id,
  );
}

function assertQueueProperty(checkQueue) {
  const itemId = fc
    .tuple(fc.nat(14), fc.constantFrom('recognize', 'produce'))
    .map(parts => parts.join(':'));
  const schedule = fc.dictionary(itemId, fc.integer({min: -2, max: 6}), {
    maxKeys: 30,
    size: 'max',
  });
  const property = fc.property(schedule, overdueMinutesById =>
    checkQueue(buildQueueIds(overdueMinutesById), overdueMinutesById),
  );
  fc.assert(property, {seed: 1, numRuns: 1000});
}

test('buildReviewQueue includes an item due now and omits a later one', () => {
  expect(buildQueueIds({'a:recognize': 0, 'b:recognize': -1})).toEqual([
    'a:recognize',
  ]);
});

test('buildReviewQueue orders by the oldest dueAt', () => {
  expect(buildQueueIds({'a:recognize': 1, 'b:produce': 9})).toEqual([
    'b:produce',
    'a:recognize',
  ]);
});

test('buildReviewQueue sorts a recognition item by its earlier production item', () => {
  expect(
    buildQueueIds({'a:produce': 9, 'b:recognize': 5, 'a:recognize': 1}),
  ).toEqual(['a:recognize', 'b:recognize', 'a:produce']);
});

test('buildReviewQueue swaps the last two items to separate a final pair', () => {
  expect(
    buildQueueIds({'a:recognize': 9, 'b:recognize': 5, 'b:produce': 5}),
  ).toEqual(['b:recognize', 'a:recognize', 'b:produce']);
});

test('buildReviewQueue defers production when one word is all that is due', () => {
  expect(buildQueueIds({'a:recognize': 1, 'a:produce': 1})).toEqual([
    'a:recognize',
  ]);
});

test('buildReviewQueue puts production at least two positions after a due recognition item', () => {
  assertQueueProperty((ids, overdueMinutesById) => {
    ids.forEach((id, index) => {
      const recognitionId = id.replace('produce', 'recognize');
      if (id !== recognitionId && overdueMinutesById[recognitionId] >= 0) {
        expect(ids.slice(0, Math.max(index - 1, 0))).toContain(recognitionId);
      }
    });
  });
});

test('buildReviewQueue takes each due item once, up to 20', () => {
  assertQueueProperty((ids, overdueMinutesById) => {
    const dueCount = Object.values(overdueMinutesById).filter(
      minutes => minutes >= 0,
    ).length;
    fc.pre(dueCount > 2);
    expect(new Set(ids).size).toBe(Math.min(dueCount, 20));
  });
});

test('findEarliestDueMs returns null for no items', () => {
  expect(findEarliestDueMs([])).toBeNull();
});
