import {filterWordsByKey} from './searchIndex';
import {getSearchKeys, normalizeText, removeApostrophes} from './searchText';
import {
  buildApproximatePattern,
  buildSoundPattern,
  replaceChatDigits,
} from './soundPatterns';

/** @typedef {import('../gen/api').components['schemas']['Word']} Word */

/**
 * @typedef {object} Term
 * @property {keyof import('./searchText').SearchKeys} key The search key to test.
 * @property {string | null} source A regular expression source, or null for no match. A normalized
 *   query holds no regular expression syntax, so it needs no escaping.
 * @property {Word[]} wordStartMatches Every extent implies this one.
 * @property {Word[]} wholeWordMatches Every extent that ends a word implies this one.
 */

/** Longer than any phrase of the course. It bounds the size of the patterns. */
const MAX_QUERY_LENGTH = 100;

/** The vocative or the article, as in "ya habibi", which the course may teach the word without. */
const LEADING_PARTICLE = /^(ya|[aei]l) /;

const ARABIC_LETTER = /[\u0621-\u064a]/;
const OPTIONAL_ARABIC_ARTICLE = '(?:[وب]?ال|لل)?';

/** Each extent is the source before and after a term: how much of a line the term must cover. */
const WHOLE_LINE = ['^ ', ' $'];
const WHOLE_WORDS = [' ', ' '];
const WORD_START = [' ', ''];
const PARTIAL_EXTENTS = [['^ ', ' '], WHOLE_WORDS, ['^ ', ''], WORD_START];

function filterByExtent(words, {key, source}, [before, after]) {
  if (words.length === 0) {
    return words;
  }
  const pattern = new RegExp(before + source + after, 'm');
  return words.filter(word => pattern.test(getSearchKeys(word)[key]));
}

/** @returns {Term} */
function createTerm(words, key, source) {
  const wordStartMatches = source
    ? filterWordsByKey(words, key, ` ${source}`)
    : [];
  const wholeWordMatches = filterByExtent(
    wordStartMatches,
    {key, source},
    WHOLE_WORDS,
  );
  return {key, source, wordStartMatches, wholeWordMatches};
}

/** Returns the words that `term` matches at `extent`, in input order. */
function matchTerm(term, extent) {
  const [before, after] = extent;
  const candidates = after ? term.wholeWordMatches : term.wordStartMatches;
  return before === ' ' ? candidates : filterByExtent(candidates, term, extent);
}

/** Returns the matches of each extent and term, in order of rank. A word can recur. */
function listMatches(terms, extents) {
  return extents.flatMap(extent =>
    terms.flatMap(term => matchTerm(term, extent)),
  );
}

/** Spaces and the article are optional, since writers differ in both. */
function searchArabicScript(words, query) {
  const letters = [...query.replace(/ /g, '')];
  const terms = [query, OPTIONAL_ARABIC_ARTICLE + letters.join(' ?')].map(
    source => createTerm(words, 'arabic', source),
  );
  return listMatches(terms, [WHOLE_LINE, ...PARTIAL_EXTENTS]);
}

/** Other words may come between the typed ones, and "thanks" finds "thank you". */
function buildEnglishPattern(query) {
  return removeApostrophes(query)
    .split(' ')
    .map(word => word.replace(/\w{4}s$/, '$&?'))
    .join(' (?:.* )?');
}

function searchLatinScript(words, query) {
  const english = createTerm(words, 'english', buildEnglishPattern(query));
  const spelling = createTerm(words, 'romanized', replaceChatDigits(query));
  const sounds = createTerm(words, 'romanized', buildSoundPattern(query));
  const formalSpelling = createTerm(words, 'formal', spelling.source);
  const formalSounds = createTerm(words, 'formal', sounds.source);

  // "no" is an English word of the course, so it is not also read as the start of nūr.
  const isEnglishWord = english.wholeWordMatches.length > 0;
  const matches = [
    ...listMatches(
      [spelling, english, sounds, formalSpelling, formalSounds],
      [WHOLE_LINE],
    ),
    ...listMatches(
      isEnglishWord ? [spelling, english] : [spelling, english, sounds],
      PARTIAL_EXTENTS,
    ),
  ];
  if (matches.length > 0) {
    return matches;
  }

  // Beside a closer match, these would be unrelated words.
  const approximation = createTerm(
    words,
    'romanized',
    buildApproximatePattern(query),
  );
  const weakMatches = [
    ...listMatches([approximation], [WHOLE_LINE, WHOLE_WORDS]),
    ...listMatches([formalSpelling], PARTIAL_EXTENTS),
  ];
  return weakMatches.length === 0 && LEADING_PARTICLE.test(query)
    ? searchLatinScript(words, query.replace(LEADING_PARTICLE, ''))
    : weakMatches;
}

/**
 * Finds words by their romanization as learners spell it, English, Arabic script, inflected forms
 * or formal equivalent.
 *
 * @param {Word[]} words Treated as immutable.
 * @param {string} query
 * @returns {Word[]} Best match first, and `words` itself for a blank query.
 */
export function searchWords(words, query) {
  if (query.trim() === '') {
    return words;
  }
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '' || normalizedQuery.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const matches = ARABIC_LETTER.test(normalizedQuery)
    ? searchArabicScript(words, normalizedQuery)
    : searchLatinScript(words, normalizedQuery);
  return [...new Set(matches)];
}
