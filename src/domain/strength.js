export const KNOWN_INTERVAL_DAYS = 21;

/**
 * @param {import('./types').ReviewItem[]} items A word's two items, or one item for a single skill.
 * @returns {import('./types').Strength}
 */
export function getStrength(items) {
  if (items.every(item => item.reps === 0)) {
    return 'new';
  }
  if (items.every(item => item.intervalDays >= KNOWN_INTERVAL_DAYS)) {
    return 'known';
  }
  return 'learning';
}

/** @returns {Map<string, import('./types').ReviewItem[]>} */
export function groupItemsByWordId(items) {
  const itemsByWordId = new Map();
  for (const item of items) {
    const siblings = itemsByWordId.get(item.wordId) ?? [];
    itemsByWordId.set(item.wordId, [...siblings, item]);
  }
  return itemsByWordId;
}
