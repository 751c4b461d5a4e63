/** @type {import('./index').Sound[]} */
export const PROSODY_MARKS = [
  {
    id: 'doubled-consonant',
    symbol: 'll',
    pattern: /([kgsz]h|[^aeiouāēīōū\s.,?!-])-?\1/,
    cue: 'hold it',
    title: 'Hold a doubled letter',
    tip: 'Stay on it a beat longer.',
    instructions:
      'Hold the sound for twice as long, like the k in “bookkeeper” or the n in “unnamed”. A single and a doubled letter can make two different words.',
  },
  {
    id: 'stress',
    symbol: 'Aa',
    pattern: null,
    cue: 'stress',
    title: 'Lean on the bold part',
    tip: 'Say it a little louder.',
    instructions:
      'The syllable in bold blue is the strong one, like the middle of “banana”. Say it a little louder and higher, and keep the other syllables short but clear.',
  },
  {
    id: 'hyphen',
    symbol: '-',
    pattern: /-/,
    cue: 'no pause',
    title: 'Don’t pause at a hyphen',
    tip: 'Say both sides as one word.',
    instructions:
      'A hyphen joins a little word, such as il (“the”), to the next one: run them together. Before an h, it also shows that the h is a sound of its own, as in “mis-hap”.',
  },
];
