import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {createCourseClip} from '../../domain/audioClip';
import {GAP_DURATION_MS} from '../../domain/handsFree';
import {useAppStore} from '../../store/AppContext';
import {
  useAudioPlayback,
  usePlaybackStatus,
} from '../../store/useAudioPlayback';
import useKeepAwake from '../../store/useKeepAwake';

/** By playback outcome. Only the "Course voice" button stops a running session's clip. */
const PAUSE_REASONS = {
  stopped: 'requested',
  interrupted: 'interrupted',
  failed: 'failed',
};

/**
 * Runs the current step of a hands-free session and dispatches its outcome. It
 * keeps the screen awake while the session runs.
 *
 * @param {object} options
 * @param {import('../../domain/handsFree').HandsFreeState} options.state
 * @param {(action: object) => void} options.dispatch
 * @param {import('../../domain/types').Utterance} options.utterance
 * @param {import('../../domain/audioClip').AudioClip} options.clip The reference clip of `utterance`.
 * @param {number} options.repeatDurationMs
 */
export default function useHandsFreePlayback({
  state,
  dispatch,
  utterance,
  clip,
  repeatDurationMs,
}) {
  const {playClips, stopPlayback} = useAudioPlayback();
  const isForeground = useAppStore(appState => appState.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const {cardIndex, step, pauseReason} = state;
  const isRunning = pauseReason === null && isVisible;
  const silenceMs = {repeat: repeatDurationMs, gap: GAP_DURATION_MS}[step];
  const courseClip = createCourseClip(utterance);
  const isCourseVoiceRequested =
    usePlaybackStatus(courseClip) === 'playing' && courseClip.id !== clip.id;

  useEffect(() => {
    if (isCourseVoiceRequested) {
      dispatch({type: 'pause', reason: 'requested'});
    }
  }, [isCourseVoiceRequested, dispatch]);

  useEffect(() => {
    if (!isVisible) {
      dispatch({type: 'pause', reason: 'interrupted'});
    }
  }, [isVisible, dispatch]);

  useKeepAwake(isRunning);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    if (silenceMs) {
      const timer = setTimeout(dispatch, silenceMs, {type: 'completeStep'});
      return () => clearTimeout(timer);
    }
    let isCancelled = false;
    playClips([clip]).then(outcome => {
      if (!isCancelled) {
        dispatch(createOutcomeAction(outcome));
      }
    });
    return () => {
      isCancelled = true;
      stopPlayback();
    };
    // Two consecutive cards can share a clip, so `cardIndex` also restarts the step.
  }, [
    isRunning,
    cardIndex,
    silenceMs,
    clip,
    dispatch,
    playClips,
    stopPlayback,
  ]);
}

function createOutcomeAction(outcome) {
  return outcome === 'finished'
    ? {type: 'completeStep'}
    : {type: 'pause', reason: PAUSE_REASONS[outcome]};
}
