import {getLessonWords} from './course';
import {findNextLesson, listDoneLessons} from './lessonStatus';
import {listLearnedSections, listSectionWords} from './wordSections';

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
 * Returns what the learner needs offline: the next lesson, the learned and the
 * starred words, and the dialogues of the units that are started.
 *
 * @param {import('./course').Course} course
 * @param {import('./types').LearnerRecord} record
 */
export function listPrefetchUtterances(course, record) {
  const nextLesson = findNextLesson(course, record.lessonProgress);
  const doneLessons = listDoneLessons(course, record.lessonProgress);
  const startedUnits = course.units.filter(unit =>
    doneLessons.some(lesson => lesson.unitId === unit.id),
  );
  const words = [
    ...(nextLesson ? getLessonWords(course, nextLesson) : []),
    ...listSectionWords(listLearnedSections(course, record)),
    ...course.words.filter(word => record.starredWordIds.includes(word.id)),
  ];
  return [...listWordUtterances(words), ...listDialogueLines(startedUnits)];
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
