/** @type {import('./index').Sound[]} */
export const VOWELS = [
  {
    id: 'ay',
    symbol: 'ay',
    pattern: /[aā]y/,
    cue: 'eye',
    title: 'Close to “eye”',
    tip: 'As in “my”, not as in “day”.',
    instructions:
      'Start on a and glide into y, close to “my” rather than “day”. In āy, hold the a for longer first.',
  },
  {
    id: 'aw',
    symbol: 'aw',
    pattern: /[aā]w/,
    cue: 'now',
    title: 'The ow in “now”',
    tip: 'As in “now”, not as in “law”.',
    instructions:
      'Start on a and glide into w, so that it rhymes with “now”, never with “law”.',
  },
  {
    id: 'long-a',
    symbol: 'ā',
    pattern: /ā/,
    cue: 'maaan',
    title: 'A long a',
    tip: 'Hold it twice as long.',
    instructions:
      'Stretch the a in “man” to twice its length. Near a heavy letter, and often near r, it deepens to the a in “father”.',
  },
  {
    id: 'long-e',
    symbol: 'ē',
    pattern: /ē/,
    cue: 'café',
    title: 'A long e',
    tip: 'The é in “café”, held steady.',
    instructions:
      'Say the é in “café” and hold it steady, without sliding into a y at the end. It is never the ee in “see”.',
  },
  {
    id: 'long-i',
    symbol: 'ī',
    pattern: /ī/,
    cue: 'see',
    title: 'A long ee',
    tip: 'As in “see”, not as in “sigh”.',
    instructions: 'Say the ee in “see”, and hold it for two beats.',
  },
  {
    id: 'long-o',
    symbol: 'ō',
    pattern: /ō/,
    cue: 'more',
    title: 'A long o',
    tip: 'As in “more”, without the r.',
    instructions:
      'Round your lips as for “more” and hold the vowel steady, with no r or w at the end.',
  },
  {
    id: 'long-u',
    symbol: 'ū',
    pattern: /ū/,
    cue: 'moon',
    title: 'A long oo',
    tip: 'As in “moon”, not as in “music”.',
    instructions:
      'Round your lips, say the oo in “moon”, and hold it for two beats. There is no y before it.',
  },
  {
    id: 'short-u',
    symbol: 'u',
    pattern: /u/,
    cue: 'put',
    title: 'A short u',
    tip: 'As in “put”, not as in “cup”.',
    instructions:
      'It is the u in “put”, never the u in “cup”. Inside a word it often leans towards o.',
  },
  {
    id: 'short-i',
    symbol: 'i',
    pattern: /i/,
    cue: 'sit',
    title: 'A short i',
    tip: 'As in “sit”, never as in “site”.',
    instructions:
      'It is the i in “sit”, often leaning towards e. At the end of a word it is like the y in “happy”.',
  },
  {
    id: 'short-a',
    symbol: 'a',
    pattern: /a(?![yw])/,
    cue: 'cat',
    title: 'A short a',
    tip: 'As in “cat”, never as in “cake”.',
    instructions:
      'It is a quick a, as in “cat”, and stays clear at the end of a word. Near a heavy letter, and often near r, it deepens to a short “ah”.',
  },
  {
    id: 'short-e',
    symbol: 'e',
    pattern: /e/,
    cue: 'bed',
    title: 'A short e',
    tip: 'As in “bed”, and never silent.',
    instructions: 'It is the e in “bed”. Say it at the end of a word too.',
  },
  {
    id: 'short-o',
    symbol: 'o',
    pattern: /o/,
    cue: 'short “or”',
    title: 'A short o',
    tip: 'A quick “or”, with no r.',
    instructions:
      'Round your lips as for “or” and keep it short, with no r or w at the end.',
  },
];
