/**
 * A manifest in course order, indexed by id.
 *
 * @typedef {object} Course
 * @property {number} version
 * @property {import('./types').Unit[]} units
 * @property {import('./types').Lesson[]} lessons
 * @property {import('./types').Word[]} words
 * @property {Map<string, import('./types').Unit>} unitsById
 * @property {Map<string, import('./types').Lesson>} lessonsById
 * @property {Map<string, import('./types').Word>} wordsById
 */

/**
 * @param {import('./types').Manifest} manifest
 * @returns {Course}
 */
export function createCourse(manifest) {
  const lessonsById = indexById(manifest.lessons);
  const wordsById = indexById(manifest.words);
  const units = [...manifest.units].sort(
    (first, second) => first.order - second.order,
  );
  const lessons = units.flatMap(unit => getUnitLessons({lessonsById}, unit));
  return {
    version: manifest.version,
    units,
    lessons,
    words: lessons.flatMap(lesson => getLessonWords({wordsById}, lesson)),
    unitsById: indexById(units),
    lessonsById,
    wordsById,
  };
}

export function getUnitLessons(course, unit) {
  return unit.lessonIds.map(lessonId => course.lessonsById.get(lessonId));
}

export function getLessonWords(course, lesson) {
  return lesson.wordIds.map(wordId => course.wordsById.get(wordId));
}

/** Omits the items of words that a content update removed. */
export function listActiveItems(course, reviewItems) {
  return reviewItems.filter(item => course.wordsById.has(item.wordId));
}

function indexById(entities) {
  return new Map(entities.map(entity => [entity.id, entity]));
}
