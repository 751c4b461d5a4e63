/**
 * Returns a copy of `values` in random order.
 *
 * @template Value
 * @param {Value[]} values
 * @param {() => number} getRandomNumber Like `Math.random`.
 * @returns {Value[]}
 */
export function shuffleArray(values, getRandomNumber) {
  return values
    .map(value => ({value, sortKey: getRandomNumber()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({value}) => value);
}
