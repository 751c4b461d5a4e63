import {nanoid} from 'nanoid/non-secure';
import {recordSession} from '../domain/activity';
import {toggleStarredWord} from '../domain/learnerRecord';
import {
  markWordsPresented,
  recordLessonCompletion,
  setLessonCheckpoint,
} from '../domain/lessonProgress';
import {resetWordItems, revertGrade} from '../domain/reviewProgress';
import {formatDatetime} from '../domain/time';

/**
 * The actions that change progress. Each resolves once it is stored.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createLearningSlice({get}) {
  function startSessionFollowUps() {
    get().rescheduleReminders();
    get().prefetchAudio();
    get().backUpAutomatically();
  }

  return {
    /** @param {import('../domain/types').LessonCheckpoint} checkpoint */
    saveLessonCheckpoint(checkpoint) {
      return get().updateRecord(record =>
        setLessonCheckpoint(record, checkpoint),
      );
    },

    /** @param {import('../domain/types').Lesson} lesson The version that the learner took. */
    async completeLesson(lesson) {
      await get().updateRecord(record =>
        recordLessonCompletion(record, lesson, Date.now()),
      );
      // A content update may have added words while the lesson was open.
      await get().applyCourseToRecord();
      startSessionFollowUps();
    },

    /** @returns {Promise<object | null>} A receipt that `undoGrade` accepts. */
    gradeItem(reviewItemId, grade, elapsedMs) {
      return get().storeGrade({
        id: nanoid(),
        reviewItemId,
        grade,
        reviewedAt: formatDatetime(Date.now()),
        elapsedMs: Math.round(elapsedMs),
      });
    },

    undoGrade(gradeReceipt) {
      return get().updateRecord(record => revertGrade(record, gradeReceipt));
    },

    async completeReview() {
      await get().updateRecord(record => recordSession(record, Date.now()));
      startSessionFollowUps();
    },

    markWordPresented(wordId) {
      return get().updateRecord(record => markWordsPresented(record, [wordId]));
    },

    async resetWord(wordId) {
      await get().updateRecord(record =>
        resetWordItems(record, wordId, Date.now()),
      );
      get().rescheduleReminders();
    },

    async toggleStar(wordId) {
      await get().updateRecord(record => toggleStarredWord(record, wordId));
      get().prefetchAudio();
    },
  };
}
