import {getLessonWords} from './course';
import {listDoneLessons} from './lessonStatus';
import {getReviewItemId} from './scheduler';
import {listMissedWords} from './statistics';
import {selectWordForm} from './wordForms';

/**
 * @typedef {object} Deck
 * @property {string} id The kind, or `unit:<unitId>` for a unit.
 * @property {'all' | 'latest' | 'starred' | 'missed' | 'unit'} kind
 * @property {import('./types').Word[]} words
 * @property {import('./types').Lesson} [lesson] Set for `latest` once a lesson is done.
 * @property {import('./types').Unit} [unit] Set for `unit`.
 */

/**
 * @typedef {object} DeckCard
 * @property {import('./types').Word} word
 * @property {import('./wordForms').WordForm} form
 */

/**
 * Returns every deck, empty ones included. A word is learned once it has
 * review items. `all` starts on the latest lesson, since a large deck is rarely
 * finished.
 *
 * @param {import('./course').Course} course
 * @param {import('./types').LearnerRecord} record
 * @returns {Deck[]}
 */
export function listDecks(course, record) {
  const learnedWords = filterWords(
    course,
    record.reviewItems.map(item => item.wordId),
  );
  const [lesson] = listDoneLessons(course, record.lessonProgress);
  const missedWords = listMissedWords(course, record.reviewItems);
  return [
    createDeck('all', sortByLessonDescending(course, learnedWords)),
    createDeck('latest', lesson ? getLessonWords(course, lesson) : [], {
      lesson,
    }),
    createDeck('starred', filterWords(course, record.starredWordIds)),
    createDeck(
      'missed',
      missedWords.map(({word}) => word),
    ),
    ...course.units.map(unit => createUnitDeck(unit, learnedWords)),
  ];
}

/** Returns the deck `deckId`, or null when a content update removed its unit. */
export function findDeck(course, record, deckId) {
  return listDecks(course, record).find(deck => deck.id === deckId) ?? null;
}

/**
 * Pairs each word with the form to practise. A word that depends on the
 * listener starts on the form of its next speaking review, and takes the next
 * form in each later round.
 *
 * @param {import('./types').Word[]} words
 * @param {import('./types').LearnerRecord} record
 * @param {number} roundIndex
 * @returns {DeckCard[]}
 */
export function buildDeckCards(words, {reviewItems, settings}, roundIndex) {
  const repsByItemId = new Map(reviewItems.map(item => [item.id, item.reps]));
  return words.map(word => {
    const reps = repsByItemId.get(getReviewItemId(word.id, 'produce')) ?? 0;
    const form = selectWordForm(word, settings.speakerForm, reps + roundIndex);
    return {word, form};
  });
}

function createDeck(kind, words, fields) {
  return {id: kind, kind, words, ...fields};
}

function createUnitDeck(unit, learnedWords) {
  const words = learnedWords.filter(word =>
    unit.lessonIds.includes(word.lessonId),
  );
  return createDeck('unit', words, {id: `unit:${unit.id}`, unit});
}

function sortByLessonDescending(course, words) {
  const getLessonOrder = word => course.lessonsById.get(word.lessonId).order;
  return [...words].sort(
    (first, second) => getLessonOrder(second) - getLessonOrder(first),
  );
}

/** Returns the words of `course` that are in `wordIds`, in course order. */
function filterWords(course, wordIds) {
  const wordIdSet = new Set(wordIds);
  return course.words.filter(word => wordIdSet.has(word.id));
}
