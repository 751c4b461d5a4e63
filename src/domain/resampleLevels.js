/**
 * Returns `barCount` values from 0 to 1: the peak of each bar's share of
 * `levels`, relative to the highest level. Silence and no levels give zeros.
 * @param {number[]} levels Non-negative, on any scale.
 * @param {number} barCount
 * @param {number} [minimumPeakLevel] Replaces a highest level that is below it.
 */
export function resampleLevels(levels, barCount, minimumPeakLevel = 0) {
  const maxLevel = Math.max(minimumPeakLevel, ...levels);
  return Array.from({length: barCount}, (_, barIndex) => {
    const start = Math.floor((barIndex * levels.length) / barCount);
    const end = Math.floor(((barIndex + 1) * levels.length) / barCount);
    const barLevels = levels.slice(start, Math.max(end, start + 1));
    return maxLevel === 0 ? 0 : Math.max(...barLevels) / maxLevel;
  });
}
