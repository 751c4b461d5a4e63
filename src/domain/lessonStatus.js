/**
 * A lesson is available when it is first or follows a done lesson.
 *
 * @param {import('./course').Course} course
 * @param {import('./types').LessonProgress[]} lessonProgress
 * @returns {Map<string, import('./types').LessonStatus>} By lesson id.
 */
export function getLessonStatuses(course, lessonProgress) {
  const doneLessonIds = new Set(lessonProgress.map(entry => entry.lessonId));
  const getStatus = (lesson, index) => {
    if (doneLessonIds.has(lesson.id)) {
      return 'done';
    }
    const isAvailable =
      index === 0 || doneLessonIds.has(course.lessons[index - 1].id);
    return isAvailable ? 'available' : 'locked';
  };
  return new Map(
    course.lessons.map((lesson, index) => [
      lesson.id,
      getStatus(lesson, index),
    ]),
  );
}

/** Returns the first available lesson, or null when the course is finished. */
export function findNextLesson(course, lessonProgress) {
  const statuses = getLessonStatuses(course, lessonProgress);
  return (
    course.lessons.find(lesson => statuses.get(lesson.id) === 'available') ??
    null
  );
}

/** Returns the course's done lessons, the latest completion first. */
export function listDoneLessons(course, lessonProgress) {
  return lessonProgress
    .filter(entry => course.lessonsById.has(entry.lessonId))
    .reverse()
    .sort(
      (first, second) =>
        Date.parse(second.completedAt) - Date.parse(first.completedAt),
    )
    .map(entry => course.lessonsById.get(entry.lessonId));
}

/** @param {Map<string, import('./types').LessonStatus>} lessonStatuses */
export function isUnitDone(unit, lessonStatuses) {
  return unit.lessonIds.every(id => lessonStatuses.get(id) === 'done');
}
