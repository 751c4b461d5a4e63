import {getLessonWords} from './course';
import {findNextLesson, listDoneLessons} from './lessonStatus';

/** @typedef {import('./types').Utterance} Utterance */

/** @returns {Utterance[]} Each form of each word. */
export function listWordUtterances(words) {
  return words.flatMap(word => [word, ...word.inflectedForms]);
}

export function listLessonUtterances(course, lesson) {
  return listWordUtterances(getLessonWords(course, lesson));
}

export function listCourseUtterances(course) {
  return [
    ...listWordUtterances(course.words),
    ...listDialogueLines(course.units),
  ];
}

/** Returns the utterances without cached audio, one for each `audioKey`. */
export function listUncachedUtterances(utterances, cachedAudioKeys) {
  const uncachedEntries = utterances
    .filter(utterance => !cachedAudioKeys.has(utterance.audioKey))
    .map(utterance => [utterance.audioKey, utterance]);
  return [...new Map(uncachedEntries).values()];
}

export function sumAudioBytes(utterances) {
  return utterances.reduce((total, {audioBytes}) => total + audioBytes, 0);
}

/**
 * Returns what the learner needs offline: the next lesson, the done lessons,
 * and the dialogues of the units that are started.
 */
export function listPrefetchUtterances(course, lessonProgress) {
  const nextLesson = findNextLesson(course, lessonProgress);
  const doneLessons = listDoneLessons(course, lessonProgress);
  const lessons = nextLesson ? [nextLesson, ...doneLessons] : doneLessons;
  const startedUnits = course.units.filter(unit =>
    doneLessons.some(lesson => lesson.unitId === unit.id),
  );
  return [
    ...lessons.flatMap(lesson => listLessonUtterances(course, lesson)),
    ...listDialogueLines(startedUnits),
  ];
}

/** A starred word can belong to a locked lesson. */
export function listStarredUtterances(course, starredWordIds) {
  return listWordUtterances(
    course.words.filter(word => starredWordIds.includes(word.id)),
  );
}

/**
 * Returns the utterances of `newCourse` that must be cached before it replaces
 * `oldCourse`, so that whatever played offline still does.
 */
export function listUpdateUtterances(oldCourse, newCourse, cachedAudioKeys) {
  const isCached = utterance => cachedAudioKeys.has(utterance.audioKey);
  if (listCourseUtterances(oldCourse).every(isCached)) {
    return listCourseUtterances(newCourse);
  }
  const cachedWords = oldCourse.words.filter(isCached);
  const cachedWordIds = new Set(cachedWords.map(word => word.id));
  const cachedLessonIds = new Set(cachedWords.map(word => word.lessonId));
  const words = newCourse.words.filter(
    word => cachedWordIds.has(word.id) || cachedLessonIds.has(word.lessonId),
  );
  const units = newCourse.units.filter(unit =>
    oldCourse.unitsById.get(unit.id)?.dialogue?.lines.some(isCached),
  );
  return [...listWordUtterances(words), ...listDialogueLines(units)];
}

function listDialogueLines(units) {
  return units.flatMap(unit => unit.dialogue?.lines ?? []);
}
