import {getLessonWords, getUnitLessons} from './course';
import {listDoneLessons} from './lessonStatus';
import {getStrength, groupItemsByWordId} from './strength';

/**
 * @typedef {object} WordSection
 * @property {string} title
 * @property {import('./types').Word[]} words
 */

/**
 * Returns a section for each done lesson, the latest completion first. Learned
 * words that a content update has moved to an unfinished lesson follow.
 *
 * @param {import('./course').Course} course
 * @param {Pick<import('./types').LearnerRecord, 'lessonProgress' | 'reviewItems'>} record
 * @returns {WordSection[]}
 */
export function listLearnedSections(course, {lessonProgress, reviewItems}) {
  const createSection = lesson => ({
    title: `Lesson ${lesson.order} · ${lesson.title}`,
    words: getLessonWords(course, lesson),
  });
  const doneLessons = listDoneLessons(course, lessonProgress);
  const unfinishedLessons = course.lessons.filter(
    lesson => !doneLessons.includes(lesson),
  );
  const learnedWordIds = new Set(reviewItems.map(item => item.wordId));
  return [
    ...doneLessons.map(createSection),
    ...filterSections(unfinishedLessons.map(createSection), word =>
      learnedWordIds.has(word.id),
    ),
  ];
}

/** @returns {WordSection[]} One for each lesson of `unit`, whatever its status. */
export function listUnitSections(course, unit) {
  return getUnitLessons(course, unit).map(lesson => ({
    title: lesson.title,
    words: getLessonWords(course, lesson),
  }));
}

/** @returns {WordSection[]} One for each unit that has a starred word, in course order. */
export function listStarredSections(course, starredWordIds) {
  const sections = course.units.map(unit => ({
    title: unit.title,
    words: listSectionWords(listUnitSections(course, unit)),
  }));
  return filterSections(sections, word => starredWordIds.includes(word.id));
}

/**
 * Keeps the words that satisfy `predicate`, and omits sections left empty.
 *
 * @param {WordSection[]} sections
 * @returns {WordSection[]}
 */
export function filterSections(sections, predicate) {
  return sections
    .map(section => ({...section, words: section.words.filter(predicate)}))
    .filter(section => section.words.length > 0);
}

/** @param {WordSection[]} sections */
export function listSectionWords(sections) {
  return sections.flatMap(section => section.words);
}

/** @returns {Map<string, import('./types').Strength>} By word id. */
export function getWordStrengths(reviewItems) {
  return new Map(
    Array.from(groupItemsByWordId(reviewItems), ([wordId, items]) => [
      wordId,
      getStrength(items),
    ]),
  );
}
