const HEAVY_INSTRUCTIONS =
  'Keep the middle of your tongue low and pull the back of it towards your throat, as if your mouth were full. The vowels around it turn deep, like the a in “father”.';

function createHeavySound(symbol, letter, example) {
  return {
    id: `heavy-${letter}`,
    symbol,
    pattern: new RegExp(symbol),
    cue: `heavy ${letter}`,
    title: `A heavy ${letter}`,
    tip: `Deep, as in “${example}”.`,
    instructions: `Start from the ${letter} in “${example}”. ${HEAVY_INSTRUCTIONS}`,
  };
}

/** @type {import('./index').Sound[]} */
export const THROAT_SOUNDS = [
  {
    id: 'ayn',
    symbol: '3',
    pattern: /3/,
    cue: 'tight throat',
    title: '3 is a letter',
    tip: 'Say “ah” with a tight throat.',
    instructions:
      'Say “ah” as you would for a doctor, then tighten the very bottom of your throat and keep your voice going. Egyptians type it as 3 because that mirrors its Arabic letter.',
  },
  {
    id: 'pharyngeal-h',
    symbol: 'ḥ',
    pattern: /ḥ/,
    cue: 'breathy h',
    title: 'A strong, breathy h',
    tip: 'As if to fog up your glasses.',
    instructions:
      'Breathe out hard through a narrowed throat, as if to fog up your glasses. It is a loud, smooth whisper, with no scraping.',
  },
  {
    id: 'kh',
    symbol: 'kh',
    pattern: /kh/,
    cue: 'loch',
    title: 'The ch in “loch”',
    tip: 'A soft scrape, never a k.',
    instructions:
      'Put your tongue where it goes for k, but leave a gap and let the air scrape through, as in Scottish “loch” or German “Bach”.',
  },
  {
    id: 'gh',
    symbol: 'gh',
    pattern: /gh/,
    cue: 'French r',
    title: 'A gentle gargle',
    tip: 'The r in French “Paris”.',
    instructions:
      'Put your tongue where it goes for g, but leave a gap and let your voice buzz through, like a gentle gargle or the r in French “Paris”.',
  },
  {
    id: 'glottal-stop',
    symbol: '’',
    pattern: /’/,
    cue: 'uh-oh',
    title: 'A catch in the voice',
    tip: 'The little break in “uh-oh”.',
    instructions:
      'Cut your voice off for an instant, as in the middle of “uh-oh”. It counts as a full letter, also at the end of a word. Cairo uses it for most of formal Arabic’s q sounds.',
  },
  {
    id: 'q',
    symbol: 'q',
    pattern: /q/,
    cue: 'deep k',
    title: 'A very deep k',
    tip: 'From far back, with no w.',
    instructions:
      'Say k with the very back of your tongue, further back than in “caught”, and add no w. Cairo keeps it in only a few formal and religious words.',
  },
];

/** @type {import('./index').Sound[]} */
export const HEAVY_SOUNDS = [
  createHeavySound('ṣ', 's', 'saw'),
  createHeavySound('ḍ', 'd', 'dawn'),
  createHeavySound('ṭ', 't', 'taught'),
  createHeavySound('ẓ', 'z', 'czar'),
];

/** @type {import('./index').Sound[]} */
export const PLAIN_CONSONANTS = [
  {
    id: 'h',
    symbol: 'h',
    pattern: /(?<![kgsz])h/,
    cue: 'ahead',
    title: 'An h you can hear',
    tip: 'Say it even after a vowel.',
    instructions:
      'It is the light h in “ahead”. Unlike in English, you also breathe it out at the end of a syllable, so “ah” is a short a and then a puff of air.',
  },
  {
    id: 'r',
    symbol: 'r',
    pattern: /r/,
    cue: 'tapped',
    title: 'A tapped r',
    tip: 'One flick of the tongue.',
    instructions:
      'Flick the tip of your tongue once behind your top teeth, as in Spanish “pero” or the middle of an American “butter”. Say it at the end of a word too, and roll it when it is doubled.',
  },
  {
    id: 'g',
    symbol: 'g',
    pattern: /g(?!h)/,
    cue: 'go',
    title: 'Always a hard g',
    tip: 'As in “go”, never as in “gem”.',
    instructions:
      'It is the g in “go” and “give”, whatever follows it. Where most other Arabic speakers say j, Cairo says g.',
  },
  {
    id: 'sh',
    symbol: 'sh',
    pattern: /sh/,
    cue: 'ship',
    title: 'The sh in “ship”',
    tip: 'Two letters, one sound.',
    instructions:
      'It is one sound, as in “ship”. Where s and h are said separately, a hyphen stands between them.',
  },
  {
    id: 'zh',
    symbol: 'zh',
    pattern: /zh/,
    cue: 'measure',
    title: 'The s in “measure”',
    tip: 'A sh with your voice on.',
    instructions:
      'Say sh and add your voice, as in “measure”. It turns up in words borrowed from French and English.',
  },
  {
    id: 's',
    symbol: 's',
    pattern: /s(?!h)/,
    cue: 'bus',
    title: 'Always a hissed s',
    tip: 'As in “bus”, never as in “is”.',
    instructions:
      'It is the s in “bus”, also between vowels and at the end of a word, where English would often say z.',
  },
];
