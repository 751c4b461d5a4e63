// Egyptian Arabic has no fixed Latin spelling. This module turns a normalized query into a regular
// expression source that matches the ways in which the course could have written its sounds.
import {removeApostrophes} from './searchText';

const LETTERS_BY_CHAT_DIGIT = {
  2: "'",
  "3'": 'gh',
  4: 'sh',
  5: 'kh',
  6: 't',
  7: 'h',
  8: 'gh',
  9: 's',
};

/** What the course writes and a learner may omit: a space, ع and the glottal stop. */
const OMISSIBLE = " 3'";

/**
 * The first rule whose `typed` matches applies. `written` is the sound in the course, and defaults
 * to the typed letters. `similar` replaces it in an approximate match.
 */
const SOUND_RULES = [
  // The article: al, el or il.
  {typed: /\b[aei](?=l)/, written: '[aei]'},
  // "bait" for bēt, and "yawm" for yōm.
  {typed: /a(?=[iy])/, written: 'a|(?=e)'},
  {typed: /a(?=[uw])/, written: 'a|(?=o)'},
  // The negation: mish or mush.
  {typed: /[ou](?=sh\b)/, written: '[iou]'},
  // y and w are consonants at the start of a query, and interchangeable with vowels elsewhere.
  {typed: /^y[eiy]*/, written: 'y[eiy]*'},
  {typed: /^w[ouw]*/, written: 'w[ouw]*'},
  {typed: /[eiy]+/, written: '[eiy]'},
  {typed: /[ouw]+/, written: '[ouw]'},
  {typed: /[cs]h/, written: 's ?h'},
  {typed: /kh/, written: 'k ?h'},
  {typed: /gh/, written: 'g ?h'},
  {typed: /th/, written: 't ?h', similar: 't ?h|[st]'},
  {typed: /dh/, written: 'd ?h', similar: 'd ?h|[dz]'},
  {typed: /zh|[gj]/, written: '[gj]|z ?h'},
  {typed: /q/, written: "[q']"},
  {typed: /[ck]/, written: 'k', similar: "[kq']"},
  {typed: /x/, written: 'ks'},
  {typed: /[bp]/, written: '[bp]'},
  {typed: /v/, written: '[fv]'},
  {typed: /[sz]/, similar: '[sz]'},
  {typed: /h\b/, similar: 'h|(?= )'},
  {typed: /\S/},
];

const SOUND_PATTERN = new RegExp(
  SOUND_RULES.map(({typed}) => `(${typed.source})`).join('|'),
  'g',
);

/** The course's vowels that each typed vowel stands for in an approximate match. */
const SIMILAR_VOWELS = {
  a: 'aei',
  e: 'aeiouy',
  i: 'eiuy',
  o: 'iouw',
  u: 'iouw',
  w: 'ouw',
  y: 'eiy',
};

/** With fewer consonants, a changed vowel usually gives a different word. */
const MIN_APPROXIMATE_CONSONANT_COUNT = 3;

/** Replaces each chat digit except 3, which the course also writes. */
export function replaceChatDigits(query) {
  return query.replace(/3'|[24-9]/g, digit => LETTERS_BY_CHAT_DIGIT[digit]);
}

/** A doubled letter is one sound, also across a space. */
function splitIntoSounds(query) {
  const letters = removeApostrophes(replaceChatDigits(query)).replace(
    /([gks]h|.)\1+/g,
    '$1',
  );
  return Array.from(letters.matchAll(SOUND_PATTERN), ([typed, ...groups]) => {
    const {written = typed, similar = written} =
      SOUND_RULES[groups.findIndex(Boolean)];
    return {typed, written, similar};
  }).filter((sound, index, sounds) => sound.typed !== sounds[index - 1]?.typed);
}

/**
 * Ignores doubling, omissions and the choice between e and i or between o and u.
 *
 * @returns {string | null} null when `query` has no sound.
 */
export function buildSoundPattern(query) {
  const sources = splitIntoSounds(query).map(
    ({written}) => `(?:(?:${written})[${OMISSIBLE}]*)+`,
  );
  return sources.length > 0 ? `[3']?${sources.join('')}` : null;
}

/** Matches the vowels between two consonants. Speech drops and inserts every short vowel but a. */
function buildVowelPattern(typedVowels) {
  const vowels =
    [...typedVowels].map(vowel => SIMILAR_VOWELS[vowel]).join('') || 'iu';
  const isOptional = /^[eiou]?$/.test(typedVowels);
  const requirement = isOptional ? '' : `[${OMISSIBLE}]*[${vowels}]`;
  return `${requirement}[${vowels}${OMISSIBLE}]*`;
}

/**
 * Also accepts a similar consonant, and a changed, added or dropped short vowel.
 *
 * @returns {string | null} null when `query` is too short for that.
 */
export function buildApproximatePattern(query) {
  const sounds = splitIntoSounds(query);
  if (
    sounds.filter(({typed}) => /[^aeiou]/.test(typed)).length <
    MIN_APPROXIMATE_CONSONANT_COUNT
  ) {
    return null;
  }
  let source = '';
  let typedVowels = '';
  for (const {typed, similar} of sounds) {
    if (typed[0] in SIMILAR_VOWELS) {
      typedVowels += typed;
    } else {
      source += `${buildVowelPattern(typedVowels)}(?:${similar})(?: ?(?:${similar}))?`;
      typedVowels = '';
    }
  }
  return source + buildVowelPattern(typedVowels);
}
