import {recordSession} from './activity';
import {listDoneLessons} from './lessonStatus';
import {createInitialItem, SKILLS} from './scheduler';
import {formatDatetime} from './time';

/** @typedef {import('./types').LearnerRecord} LearnerRecord */

/** @returns {import('./types').LessonCheckpoint | null} */
export function findLessonCheckpoint(record, lessonId) {
  return (
    record.lessonCheckpoints.find(entry => entry.lessonId === lessonId) ?? null
  );
}

export function setLessonCheckpoint(record, checkpoint) {
  const otherCheckpoints = omitCheckpoint(record, checkpoint.lessonId);
  return {...record, lessonCheckpoints: [...otherCheckpoints, checkpoint]};
}

/**
 * Marks `lesson` done and puts its words into review. Repeating a done lesson
 * counts for the streak, and changes no item and no `completedAt`.
 *
 * @param {LearnerRecord} record
 * @param {import('./types').Lesson} lesson The version that the learner took.
 * @param {number} nowMs
 * @returns {LearnerRecord}
 */
export function recordLessonCompletion(record, lesson, nowMs) {
  const isRepeat = record.lessonProgress.some(
    entry => entry.lessonId === lesson.id,
  );
  const progressEntry = {
    lessonId: lesson.id,
    status: 'done',
    completedAt: formatDatetime(nowMs),
  };
  const newWordIds = listWordIdsWithoutItems(record, lesson.wordIds);
  const completedRecord = {
    ...markWordsPresented(record, lesson.wordIds),
    lessonProgress: isRepeat
      ? record.lessonProgress
      : [...record.lessonProgress, progressEntry],
    reviewItems: [...record.reviewItems, ...createItems(newWordIds, nowMs)],
    lessonCheckpoints: omitCheckpoint(record, lesson.id),
  };
  return recordSession(completedRecord, nowMs);
}

/**
 * Creates the items of words that a content update added to done lessons.
 * Returns `record` itself when there are none.
 *
 * @param {LearnerRecord} record
 * @param {import('./course').Course} course
 * @param {number} nowMs
 * @returns {LearnerRecord}
 */
export function addMissingItems(record, course, nowMs) {
  const doneLessons = listDoneLessons(course, record.lessonProgress);
  const addedWordIds = listWordIdsWithoutItems(
    record,
    doneLessons.flatMap(lesson => lesson.wordIds),
  );
  if (addedWordIds.length === 0) {
    return record;
  }
  return {
    ...record,
    reviewItems: [...record.reviewItems, ...createItems(addedWordIds, nowMs)],
    unpresentedWordIds: [...record.unpresentedWordIds, ...addedWordIds],
  };
}

export function markWordsPresented(record, wordIds) {
  return {
    ...record,
    unpresentedWordIds: record.unpresentedWordIds.filter(
      wordId => !wordIds.includes(wordId),
    ),
  };
}

function omitCheckpoint(record, lessonId) {
  return record.lessonCheckpoints.filter(entry => entry.lessonId !== lessonId);
}

function listWordIdsWithoutItems(record, wordIds) {
  const scheduledWordIds = new Set(record.reviewItems.map(item => item.wordId));
  return wordIds.filter(wordId => !scheduledWordIds.has(wordId));
}

function createItems(wordIds, nowMs) {
  return wordIds.flatMap(wordId =>
    SKILLS.map(skill => createInitialItem(wordId, skill, nowMs)),
  );
}
