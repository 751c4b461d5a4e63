import {SKILLS} from './scheduler';
import {formatDatetime} from './time';

/** @typedef {import('./types').ReviewItem} ReviewItem */

const MAXIMUM_QUEUE_LENGTH = 20;

/** @returns {ReviewItem[]} */
export function listDueItems(items, nowMs) {
  const now = formatDatetime(nowMs);
  return items.filter(item => item.dueAt <= now);
}

/** Returns the earliest due time of `items` in epoch milliseconds, or null when there are none. */
export function findEarliestDueMs(items) {
  if (items.length === 0) {
    return null;
  }
  const earliestItem = items.reduce((earliest, item) =>
    item.dueAt < earliest.dueAt ? item : earliest,
  );
  return Date.parse(earliestItem.dueAt);
}

/**
 * Returns up to 20 due items, oldest first. A word's production item comes
 * after its recognition item and never next to it.
 *
 * @param {ReviewItem[]} items The items whose word is in the course.
 * @param {number} nowMs
 * @returns {ReviewItem[]}
 */
export function buildReviewQueue(items, nowMs) {
  const remainingItems = sortDueItems(listDueItems(items, nowMs));
  const queue = [];
  while (remainingItems.length > 0 && queue.length < MAXIMUM_QUEUE_LENGTH) {
    const previousWordId = queue.at(-1)?.wordId;
    const index = remainingItems.findIndex(
      item => item.wordId !== previousWordId,
    );
    if (index === -1) {
      return appendSibling(queue, remainingItems[0]);
    }
    queue.push(...remainingItems.splice(index, 1));
  }
  return queue;
}

/** Swaps the last two items so that `sibling` is not next to its word's other item. */
function appendSibling(queue, sibling) {
  if (queue.length < 2) {
    return queue;
  }
  return [...queue.slice(0, -2), queue.at(-1), queue.at(-2), sibling];
}

function sortDueItems(dueItems) {
  const productionDueAtByWordId = new Map(
    dueItems
      .filter(item => item.skill === 'produce')
      .map(item => [item.wordId, item.dueAt]),
  );
  const getSortTime = item => {
    const productionDueAt =
      productionDueAtByWordId.get(item.wordId) ?? item.dueAt;
    return productionDueAt < item.dueAt ? productionDueAt : item.dueAt;
  };
  return dueItems.sort(
    (first, second) =>
      compareStrings(getSortTime(first), getSortTime(second)) ||
      SKILLS.indexOf(first.skill) - SKILLS.indexOf(second.skill) ||
      compareStrings(first.id, second.id),
  );
}

/** Compares by code unit, so that the order does not depend on the device locale. */
function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
