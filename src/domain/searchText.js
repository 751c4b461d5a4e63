// Hermes may lack Unicode property escapes, so these patterns list their ranges.
const DIACRITICS_AND_TATWEEL = /[\u0300-\u036f\u0640\u064b-\u065f\u0670]/g;
const APOSTROPHES = /[`‘’ʼʾʿʔʕ]/g;
const ARABIC_LETTER_VARIANTS = /[ٱىیةک]/g;
const BASE_LETTER_BY_VARIANT = {ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك'};
const SEPARATORS = /[^a-z0-9'\u0621-\u064a]+/g;
const SPOKEN_ARTICLE = /(?:i|\b)(?:l|(sh|[dgknrstz])(?= \1)) /g;

/**
 * Reduces text to lower-case letters, digits and `'`, with one space between words. Decomposition
 * also separates a hamza or madda from its alef, waw or ya.
 */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(APOSTROPHES, "'")
    .replace(ARABIC_LETTER_VARIANTS, letter => BASE_LETTER_BY_VARIANT[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Makes "don't" and "dont" equal. */
export function removeApostrophes(text) {
  return text.replace(/'/g, '');
}

/** Writes each distinct text on its own line, with a space on both sides of every word. */
function joinLines(texts) {
  return [...new Set(texts)].map(text => ` ${text} `).join('\n');
}

/** Learners write the article of `ish-shams` or `ma3a s-salāma` as they hear it, or as `il`. */
function listArticleSpellings(text) {
  return [text, text.replace(SPOKEN_ARTICLE, 'il ')];
}

/**
 * @typedef {Record<'romanized' | 'formal' | 'english' | 'arabic', string>} SearchKeys
 *   Normalized lines, one for each form of a word.
 */

/** @type {WeakMap<object, SearchKeys>} */
const searchKeysByWord = new WeakMap();

function createSearchKeys(word) {
  const forms = [word, ...(word.inflectedForms ?? [])];
  const normalizeField = name =>
    forms.filter(form => form[name]).map(form => normalizeText(form[name]));
  return {
    romanized: joinLines(
      normalizeField('romanized').flatMap(listArticleSpellings),
    ),
    formal: joinLines(
      normalizeField('formalEquivalent').flatMap(listArticleSpellings),
    ),
    english: joinLines(normalizeField('english').map(removeApostrophes)),
    arabic: joinLines(normalizeField('arabicScript')),
  };
}

/**
 * @param {import('../gen/api').components['schemas']['Word']} word Treated as immutable.
 * @returns {SearchKeys}
 */
export function getSearchKeys(word) {
  if (!searchKeysByWord.has(word)) {
    searchKeysByWord.set(word, createSearchKeys(word));
  }
  return searchKeysByWord.get(word);
}
