import pLimit from 'p-limit';
import {useRef, useState} from 'react';

import {useAppStore} from '../../store/AppContext';

const INITIAL_PROGRESS = {
  index: 0,
  grades: [],
  gradeReceipt: null,
  // Rises whenever a question starts: after each item, and after an undo.
  questionNumber: 1,
  isCompletionStored: false,
};

/**
 * Runs a review of `queue`. The position moves only once a grade is stored.
 *
 * @param {import('../../domain/types').ReviewItem[]} queue
 */
export default function useReviewSession(queue) {
  const gradeItem = useAppStore(state => state.gradeItem);
  const undoGrade = useAppStore(state => state.undoGrade);
  const completeReview = useAppStore(state => state.completeReview);
  const [serialize] = useState(() => pLimit(1));
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const latestProgressRef = useRef(INITIAL_PROGRESS);

  /**
   * Runs `update` after the pending ones, unless they have ended the question
   * that is on display. That drops a second tap during a slow write.
   */
  function updateProgress(update) {
    serialize(async () => {
      const latestProgress = latestProgressRef.current;
      if (latestProgress.questionNumber === progress.questionNumber) {
        latestProgressRef.current = await update(latestProgress);
        setProgress(latestProgressRef.current);
      }
    });
  }

  async function storeGrade(current, grade, elapsedMs) {
    const isGraded = current.grades.length > current.index;
    if (isGraded) {
      return current;
    }
    const gradeReceipt = await gradeItem(
      queue[current.index].id,
      grade,
      elapsedMs,
    );
    return {...current, gradeReceipt, grades: [...current.grades, grade]};
  }

  /** A review counts once, also when its last grade is undone and given again. */
  async function advanceIndex(current) {
    const next = {
      ...current,
      index: current.index + 1,
      questionNumber: current.questionNumber + 1,
    };
    if (next.index < queue.length || current.isCompletionStored) {
      return next;
    }
    await completeReview();
    return {...next, isCompletionStored: true};
  }

  async function revertGrade(current) {
    await undoGrade(current.gradeReceipt);
    const grades = current.grades.slice(0, -1);
    return {
      ...current,
      index: grades.length,
      grades,
      gradeReceipt: null,
      questionNumber: current.questionNumber + 1,
    };
  }

  return {
    index: progress.index,
    grades: progress.grades,
    questionNumber: progress.questionNumber,
    canUndo: progress.gradeReceipt !== null,

    /** Grades the current item and stays on it, for the feedback of a pick. */
    submitGrade: (grade, elapsedMs) =>
      updateProgress(current => storeGrade(current, grade, elapsedMs)),
    showNextItem: () => updateProgress(advanceIndex),
    submitGradeAndAdvance: (grade, elapsedMs) =>
      updateProgress(async current =>
        advanceIndex(await storeGrade(current, grade, elapsedMs)),
      ),
    undoLastGrade: () => updateProgress(revertGrade),
  };
}
