import {useState} from 'react';

import {useRecorder} from '../../store/useRecorder';

const INITIAL_STATE = {
  isRevealed: false,
  /** True from the start of a recording of this line until one is stored. */
  isAttemptPending: false,
  recording: null,
};

/**
 * The learner's attempt at `line`. A recording reveals the line when it ends.
 * @param {import('../../domain/dialogue').DialogueLine | null} line
 */
export default function useReply(line) {
  const recorder = useRecorder();
  const [state, setState] = useState(INITIAL_STATE);

  function revealLine(recording) {
    setState({...INITIAL_STATE, isRevealed: true, recording});
  }

  async function recordLine() {
    setState({...state, isAttemptPending: true});
    const recording = await recorder.startRecording({
      wordId: null,
      romanized: line.romanized,
      voiceName: null,
    });
    if (recording) {
      revealLine(recording);
    }
  }

  return {
    ...state,
    // The recorder's failure on an earlier line does not apply to this one.
    recorder: state.isAttemptPending ? recorder : {...recorder, status: 'idle'},
    recordLine,
    revealLine: () => revealLine(null),
    resetReply: () => setState(INITIAL_STATE),
  };
}
