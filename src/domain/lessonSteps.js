import {SKILLS} from './scheduler';

/**
 * A lesson in progress is the list of its pending steps, the current one first.
 *
 * @typedef {object} LessonStep
 * @property {'present' | 'imitate' | import('./types').Skill} type A skill is a check.
 * @property {string} wordId
 * @property {boolean} isRetry True for a missed check that comes back at the end.
 */

const STEP_TYPES = ['present', 'imitate', ...SKILLS];

/**
 * Returns the steps from `checkpoint` on. A checkpoint that a content update
 * has invalidated restarts the lesson.
 *
 * @param {import('./types').Lesson} lesson
 * @param {import('./types').LessonCheckpoint | null} checkpoint
 * @returns {LessonStep[]}
 */
export function createLessonSteps({wordIds}, checkpoint) {
  const allSteps = wordIds.flatMap(wordId =>
    STEP_TYPES.map(type => ({type, wordId, isRetry: false})),
  );
  if (checkpoint === null) {
    return allSteps;
  }
  const retrySteps = checkpoint.missedChecks
    .filter(({wordId}) => wordIds.includes(wordId))
    .map(({wordId, skill}) => ({type: skill, wordId, isRetry: true}));
  if (checkpoint.wordId === null && retrySteps.length > 0) {
    return retrySteps;
  }
  const startIndex = allSteps.findIndex(
    step => step.wordId === checkpoint.wordId,
  );
  return startIndex === -1
    ? allSteps
    : [...allSteps.slice(startIndex), ...retrySteps];
}

/**
 * Removes the current step.
 *
 * @param {LessonStep[]} steps
 * @param {object} [options]
 * @param {boolean} [options.isMissed] Appends the step as a retry, unless it is one.
 * @param {boolean} [options.isSilent] Skips a following `imitate` step.
 * @returns {LessonStep[]}
 */
export function advanceLessonSteps(steps, {isMissed, isSilent} = {}) {
  const [currentStep, nextStep] = steps;
  const isNextSkipped = isSilent && nextStep?.type === 'imitate';
  const pendingSteps = steps.slice(isNextSkipped ? 2 : 1);
  return isMissed && !currentStep.isRetry
    ? [...pendingSteps, {...currentStep, isRetry: true}]
    : pendingSteps;
}

/**
 * The current word restarts on resume, so its own missed checks are omitted.
 *
 * @param {string} lessonId
 * @param {LessonStep[]} steps At least one.
 * @returns {import('./types').LessonCheckpoint}
 */
export function createLessonCheckpoint(lessonId, steps) {
  const wordId = steps[0].isRetry ? null : steps[0].wordId;
  const missedChecks = steps
    .filter(step => step.isRetry && step.wordId !== wordId)
    .map(step => ({wordId: step.wordId, skill: step.type}));
  return {lessonId, wordId, missedChecks};
}
