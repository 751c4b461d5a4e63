import {useState} from 'react';

import {useRecorder} from '../../store/useRecorder';

const INITIAL_STATE = {isRevealed: false, recording: null};

/**
 * The learner's attempt at `line`. A recording reveals the line when it ends.
 * @param {import('../../domain/dialogue').DialogueLine | null} line
 */
export default function useReply(line) {
  const recorder = useRecorder();
  const [state, setState] = useState(INITIAL_STATE);

  async function recordLine() {
    const recording = await recorder.startRecording({
      wordId: null,
      romanized: line.romanized,
      voiceName: null,
    });
    if (recording) {
      setState({isRevealed: true, recording});
    }
  }

  function revealLine() {
    if (recorder.status === 'recording') {
      recorder.stopRecording();
      return;
    }
    recorder.cancelRecording();
    setState({isRevealed: true, recording: null});
  }

  function resetReply() {
    recorder.cancelRecording();
    setState(INITIAL_STATE);
  }

  return {...state, recorder, recordLine, revealLine, resetReply};
}
