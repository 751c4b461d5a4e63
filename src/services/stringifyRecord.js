/** Items and logs are immutable, so each one's JSON stays valid. */
const jsonByEntry = new WeakMap();

function stringifyEntry(entry) {
  let json = jsonByEntry.get(entry);
  if (json === undefined) {
    json = JSON.stringify(entry);
    jsonByEntry.set(entry, json);
  }
  return json;
}

/**
 * Returns the JSON of `record`. Most writes change few of its thousands of
 * items and logs, so only new ones are serialized.
 *
 * @param {import('../domain/types').LearnerRecord} record
 */
export function stringifyRecord({reviewItems, recentLogs, ...otherFields}) {
  const members = [
    JSON.stringify(otherFields).slice(1, -1),
    `"reviewItems":[${reviewItems.map(stringifyEntry).join(',')}]`,
    `"recentLogs":[${recentLogs.map(stringifyEntry).join(',')}]`,
  ];
  return `{${members.join(',')}}`;
}
