const MODULUS = 4_294_967_291;
const MULTIPLIERS = [65_599, 92_821, 131_071, 524_287];

/** Returns 32 hexadecimal digits that identify `text`. Not cryptographic. */
export function hashText(text) {
  const codePoints = Array.from(text, character => character.codePointAt(0));
  return MULTIPLIERS.map(multiplier =>
    codePoints
      .reduce((hash, codePoint) => (hash * multiplier + codePoint) % MODULUS, 1)
      .toString(16)
      .padStart(8, '0'),
  ).join('');
}
