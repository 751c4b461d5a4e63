/**
 * @typedef {object} HandsFreeState
 * @property {number} cardIndex Equal to the card count once the deck has ended.
 * @property {'listen' | 'repeat' | 'replay' | 'gap'} step
 * @property {'requested' | 'interrupted' | 'failed' | null} pauseReason Null while running.
 */

const NEXT_STEPS = {listen: 'repeat', repeat: 'replay', replay: 'gap'};
const REACTION_TIME_MS = 1200;
/** A learner speaks more slowly than the clip. */
const REPEAT_DURATION_RATIO = 1.5;

/** The silence between two words. */
export const GAP_DURATION_MS = 1200;

/** @type {HandsFreeState} */
export const INITIAL_HANDS_FREE_STATE = {
  cardIndex: 0,
  step: 'listen',
  pauseReason: null,
};

/** Returns how long the learner has to repeat a clip that played at `playbackRate`. */
export function computeRepeatDurationMs(clipDurationMs, playbackRate) {
  const playedMs = clipDurationMs / playbackRate;
  return Math.round(REACTION_TIME_MS + REPEAT_DURATION_RATIO * playedMs);
}

/**
 * A pause rewinds to the start of the word. A skip keeps the session paused,
 * unless the skipped clip caused the pause.
 *
 * @param {HandsFreeState} state
 * @param {{type: 'completeStep' | 'resume'}
 *   | {type: 'pause', reason: HandsFreeState['pauseReason']}
 *   | {type: 'skip', offset: 1 | -1}} action
 * @returns {HandsFreeState}
 */
export function reduceHandsFreeState(state, action) {
  const {cardIndex, step, pauseReason} = state;
  switch (action.type) {
    case 'completeStep':
      return step === 'gap'
        ? {...state, cardIndex: cardIndex + 1, step: 'listen'}
        : {...state, step: NEXT_STEPS[step]};
    case 'pause':
      return pauseReason
        ? state
        : {cardIndex, step: 'listen', pauseReason: action.reason};
    case 'resume':
      return {...state, pauseReason: null};
    case 'skip':
      return {
        cardIndex: Math.max(cardIndex + action.offset, 0),
        step: 'listen',
        pauseReason: pauseReason === 'failed' ? null : pauseReason,
      };
    default:
      throw new Error(`unknown hands-free action type "${action.type}"`);
  }
}
