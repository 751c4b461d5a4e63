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

/** Returns a matcher for each extent and term, in order of rank. */
function createMatchers(terms, extents) {
  return extents.flatMap(([before, after]) =>
    terms
      .filter(({source}) => source)
      .map(({key, source}) => ({
        key,
        pattern: new RegExp(before + source + after, 'm'),
      })),
  );
}

/** Returns the matching words, by the index of their first matcher and then in input order. */
function rankWords(words, matchers) {
  const wordsByRank = matchers.map(() => []);
  for (const word of words) {
    const keys = getSearchKeys(word);
    const rank = matchers.findIndex(({key, pattern}) =>
      pattern.test(keys[key]),
    );
    if (rank !== -1) {
      wordsByRank[rank].push(word);
    }
  }
  return wordsByRank.flat();
}

/** Every extent implies `WORD_START`, so one test for each term discards most words before ranking. */
function listCandidates(words, terms) {
  const matchers = createMatchers(terms, [WORD_START]);
  return words.filter(word => {
    const keys = getSearchKeys(word);
    return matchers.some(({key, pattern}) => pattern.test(keys[key]));
  });
}

/** Spaces and the article are optional, since writers differ in both. */
function searchArabicScript(words, query) {
  const letters = [...query.replace(/ /g, '')];
  const terms = [
    {key: 'arabic', source: query},
    {key: 'arabic', source: OPTIONAL_ARABIC_ARTICLE + letters.join(' ?')},
  ];
  return rankWords(
    words,
    createMatchers(terms, [WHOLE_LINE, ...PARTIAL_EXTENTS]),
  );
}

/** Other words may come between the typed ones, and "thanks" finds "thank you". */
function buildEnglishPattern(query) {
  return removeApostrophes(query)
    .split(' ')
    .map(word => word.replace(/\w{4}s$/, '$&?'))
    .join(' (?:.* )?');
}

function searchLatinScript(words, query) {
  const english = {key: 'english', source: buildEnglishPattern(query)};
  const [spelling, sounds, approximation] = [
    replaceChatDigits,
    buildSoundPattern,
    buildApproximatePattern,
  ].map(buildPattern => ({key: 'romanized', source: buildPattern(query)}));
  const formalSpelling = {...spelling, key: 'formal'};
  const formalSounds = {...sounds, key: 'formal'};
  const terms = [spelling, english, sounds, formalSpelling, formalSounds];
  const candidates = listCandidates(words, terms);

  // "no" is an English word of the course, so it is not also read as the start of nūr.
  const isEnglishWord =
    rankWords(candidates, createMatchers([english], [WHOLE_WORDS])).length > 0;
  const matches = rankWords(candidates, [
    ...createMatchers(terms, [WHOLE_LINE]),
    ...createMatchers(
      isEnglishWord ? [spelling, english] : [spelling, english, sounds],
      PARTIAL_EXTENTS,
    ),
  ]);
  if (matches.length > 0) {
    return matches;
  }

  // Beside a closer match, these would be unrelated words.
  const weakCandidates = listCandidates(words, [approximation, formalSpelling]);
  const weakMatches = rankWords(weakCandidates, [
    ...createMatchers([approximation], [WHOLE_LINE, WHOLE_WORDS]),
    ...createMatchers([formalSpelling], PARTIAL_EXTENTS),
  ]);
  return weakMatches.length === 0 && LEADING_PARTICLE.test(query)
    ? searchLatinScript(words, query.replace(LEADING_PARTICLE, ''))
    : weakMatches;
}

/**
 * Finds words by their romanization as learners spell it, English, Arabic script, inflected forms
 * or formal equivalent.
 *
 * @param {Word[]} words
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
  return ARABIC_LETTER.test(normalizedQuery)
    ? searchArabicScript(words, normalizedQuery)
    : searchLatinScript(words, normalizedQuery);
}
