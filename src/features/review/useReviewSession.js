import {useRef, useState} from 'react';

import {useAppStore} from '../../store/AppContext';

/**
 * Runs a review of `queue`. The position moves only once a grade is stored, and
 * an action that arrives during a write is ignored.
 *
 * @param {import('../../domain/types').ReviewItem[]} queue
 */
export default function useReviewSession(queue) {
  const gradeItem = useAppStore(state => state.gradeItem);
  const undoGrade = useAppStore(state => state.undoGrade);
  const completeReview = useAppStore(state => state.completeReview);
  const [progress, setProgress] = useState({
    index: 0,
    grades: [],
    gradeReceipt: null,
    undoCount: 0,
  });
  const isWritingRef = useRef(false);
  const isCountedRef = useRef(false);

  /** Applies the changes that `write` resolves to. */
  async function updateProgress(write) {
    if (isWritingRef.current) {
      return;
    }
    isWritingRef.current = true;
    const changes = await write();
    setProgress(previous => ({...previous, ...changes}));
    isWritingRef.current = false;
  }

  async function storeGrade(grade, elapsedMs) {
    const {id} = queue[progress.index];
    const gradeReceipt = await gradeItem(id, grade, elapsedMs);
    return {gradeReceipt, grades: [...progress.grades, grade]};
  }

  /** A review counts once, also when its last grade is undone and given again. */
  async function advanceIndex() {
    const index = progress.index + 1;
    if (index === queue.length && !isCountedRef.current) {
      isCountedRef.current = true;
      await completeReview();
    }
    return {index};
  }

  async function revertGrade() {
    await undoGrade(progress.gradeReceipt);
    const grades = progress.grades.slice(0, -1);
    return {
      index: grades.length,
      grades,
      gradeReceipt: null,
      undoCount: progress.undoCount + 1,
    };
  }

  return {
    index: progress.index,
    grades: progress.grades,
    /** Changes whenever a question must start afresh. */
    questionKey: `${progress.index}:${progress.undoCount}`,
    canUndo: progress.gradeReceipt !== null,

    /** Grades the current item and stays on it, for the feedback of a pick. */
    submitGrade: (grade, elapsedMs) =>
      updateProgress(() => storeGrade(grade, elapsedMs)),
    showNextItem: () => updateProgress(advanceIndex),
    submitGradeAndAdvance: (grade, elapsedMs) =>
      updateProgress(async () => ({
        ...(await storeGrade(grade, elapsedMs)),
        ...(await advanceIndex()),
      })),
    undoLastGrade: () => updateProgress(revertGrade),
  };
}
