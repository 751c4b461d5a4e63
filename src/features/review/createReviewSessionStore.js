import pLimit from 'p-limit';
import {createStore} from 'zustand';

/** @typedef {ReturnType<typeof createReviewSessionStore>} ReviewSessionStore */

/**
 * Creates the state of one review of `queue`. `index` increments only once a
 * grade is stored. An action's `itemIndex` is that of the question that calls it.
 *
 * @param {import('../../domain/types').ReviewItem[]} queue
 * @param {object} appActions The actions of the app's store.
 */
export function createReviewSessionStore(queue, appActions) {
  const serialize = pLimit(1);

  async function storeGrade(state, grade, elapsedMs) {
    const isGraded = state.grades.length > state.index;
    if (isGraded) {
      return state;
    }
    const gradeReceipt = await appActions.gradeItem(
      queue[state.index].id,
      grade,
      elapsedMs,
    );
    return {...state, gradeReceipt, grades: [...state.grades, grade]};
  }

  /** A review counts once, also when its last grade is undone and given again. */
  async function advanceIndex(state) {
    const index = state.index + 1;
    if (index < queue.length || state.isCompletionStored) {
      return {...state, index};
    }
    await appActions.completeReview();
    return {...state, index, isCompletionStored: true};
  }

  async function revertGrade(state) {
    await appActions.undoGrade(state.gradeReceipt);
    const grades = state.grades.slice(0, -1);
    return {
      ...state,
      index: grades.length,
      grades,
      gradeReceipt: null,
      undoCount: state.undoCount + 1,
    };
  }

  return createStore((set, get) => {
    /**
     * Runs `update` after the pending ones, unless they have ended the question
     * at `itemIndex`. That drops a second tap during a slow write.
     */
    function enqueueUpdate(itemIndex, update) {
      const {undoCount} = get();
      serialize(async () => {
        const state = get();
        if (state.index === itemIndex && state.undoCount === undoCount) {
          set(await update(state));
        }
      });
    }

    return {
      index: 0,
      grades: [],
      gradeReceipt: null,
      undoCount: 0,
      isCompletionStored: false,

      /** Grades the item and stays on it, for the feedback of a pick. */
      submitGrade: (itemIndex, grade, elapsedMs) =>
        enqueueUpdate(itemIndex, state => storeGrade(state, grade, elapsedMs)),
      showNextItem: itemIndex => enqueueUpdate(itemIndex, advanceIndex),
      submitGradeAndAdvance: (itemIndex, grade, elapsedMs) =>
        enqueueUpdate(itemIndex, async state =>
          advanceIndex(await storeGrade(state, grade, elapsedMs)),
        ),
      undoLastGrade: () => enqueueUpdate(get().index, revertGrade),
    };
  });
}
