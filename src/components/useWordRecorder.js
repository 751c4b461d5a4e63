import {useState} from 'react';

import {useRecorder} from '../store/useRecorder';

/**
 * Records the learner saying `form` of `word`. `recording` is the latest result
 * since mount; a failed or interrupted attempt leaves it unchanged.
 */
export default function useWordRecorder(word, form) {
  const recorder = useRecorder();
  const [recording, setRecording] = useState(null);

  async function captureRecording() {
    const newRecording = await recorder.startRecording({
      wordId: word.id,
      romanized: form.utterance.romanized,
      voiceName: null,
    });
    if (newRecording) {
      setRecording(newRecording);
    }
  }

  return {recorder, recording, captureRecording};
}
