import {getSearchKeys} from './searchText';

/**
 * One search key of every word, joined by line breaks. Scanning it once is
 * faster than testing each word.
 *
 * @typedef {object} KeyColumn
 * @property {string} text
 * @property {number[]} endOffsets For each word, the offset after its line break.
 *
 * @typedef {Record<keyof import('./searchText').SearchKeys, KeyColumn>} SearchIndex
 */

const KEY_NAMES = ['romanized', 'formal', 'english', 'arabic'];

/** @type {WeakMap<object[], SearchIndex>} */
const searchIndexByWords = new WeakMap();

function createKeyColumn(words, keyName) {
  const keys = words.map(word => `${getSearchKeys(word)[keyName]}\n`);
  let offset = 0;
  return {
    text: keys.join(''),
    endOffsets: keys.map(key => (offset += key.length)),
  };
}

/**
 * @param {import('./types').Word[]} words Treated as immutable.
 * @returns {SearchIndex}
 */
export function getSearchIndex(words) {
  if (!searchIndexByWords.has(words)) {
    const columns = KEY_NAMES.map(name => [name, createKeyColumn(words, name)]);
    searchIndexByWords.set(words, Object.fromEntries(columns));
  }
  return searchIndexByWords.get(words);
}

/**
 * Returns the words whose key `keyName` matches, in input order.
 *
 * @param {import('./types').Word[]} words
 * @param {keyof SearchIndex} keyName
 * @param {string} source A regular expression source that cannot match a line break.
 */
export function filterWordsByKey(words, keyName, source) {
  const {text, endOffsets} = getSearchIndex(words)[keyName];
  const pattern = new RegExp(source, 'g');
  const matchingWords = [];
  let wordIndex = 0;
  while (pattern.test(text)) {
    while (endOffsets[wordIndex] <= pattern.lastIndex) {
      wordIndex += 1;
    }
    matchingWords.push(words[wordIndex]);
    pattern.lastIndex = endOffsets[wordIndex];
  }
  return matchingWords;
}
