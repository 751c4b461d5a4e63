import {getLessonWords} from './course';
import {listWordUtterances} from './courseAudio';
import {shuffleArray} from './shuffle';

/** @typedef {import('./types').Word} Word */

const OPTION_COUNT = 4;
const QUALIFIER = /\(.*?\)/;

/**
 * Returns `word` and three distractors in random order. No two options share a
 * meaning, a romanization or a clip. Distractors come from the word's lesson
 * first, then from the start of the course.
 *
 * @param {import('./course').Course} course
 * @param {Word} word
 * @param {() => number} getRandomNumber Like `Math.random`.
 * @returns {Word[]}
 */
export function createAnswerOptions(course, word, getRandomNumber) {
  const lesson = course.lessonsById.get(word.lessonId);
  const lessonWords = getLessonWords(course, lesson);
  const candidates = [
    ...shuffleArray(lessonWords, getRandomNumber),
    ...course.words,
  ];
  const options = [word];
  for (const candidate of candidates) {
    if (options.length === OPTION_COUNT) {
      break;
    }
    if (!options.some(option => areConfusable(option, candidate))) {
      options.push(candidate);
    }
  }
  return shuffleArray(options, getRandomNumber);
}

function areConfusable(firstWord, secondWord) {
  return (
    hasSameMeaning(firstWord, secondWord) || hasSameSound(firstWord, secondWord)
  );
}

/** Only two different qualifiers set equal senses apart: "This (masculine)", "This (feminine)". */
function hasSameMeaning(firstWord, secondWord) {
  const first = parseMeaning(firstWord.english);
  const second = parseMeaning(secondWord.english);
  const hasContrast =
    first.qualifier && second.qualifier && first.qualifier !== second.qualifier;
  return (
    !hasContrast && first.senses.some(sense => second.senses.includes(sense))
  );
}

/** Splits "Good, well (of health)" into its senses and its qualifier. */
function parseMeaning(english) {
  const text = english.toLowerCase();
  return {
    qualifier: text.match(QUALIFIER)?.[0],
    senses: text.replace(QUALIFIER, '').split(/[,;/]/).map(removePunctuation),
  };
}

function hasSameSound(firstWord, secondWord) {
  const secondUtterances = listWordUtterances([secondWord]);
  return listWordUtterances([firstWord]).some(first =>
    secondUtterances.some(
      second =>
        first.audioKey === second.audioKey ||
        removePunctuation(first.romanized) ===
          removePunctuation(second.romanized),
    ),
  );
}

function removePunctuation(text) {
  return text.replace(/[?!.,]/g, '').trim();
}
