import {MAXIMUM_RECORDING_MS} from '../domain/recordings';
import {logBackgroundError} from './logBackgroundError';

/**
 * Records the learner and family voices.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createRecordingSlice({set, get, adapters, services}) {
  const {audioRecorder} = adapters;
  const {recordingLibrary} = services;

  return {
    /** @type {import('../domain/types').Recording[]} Oldest first. */
    recordings: [],
    /** @type {'granted' | 'denied' | 'undetermined'} */
    microphonePermission: 'undetermined',

    /** An unreadable index does not block learning, and is never overwritten. */
    async loadRecordings() {
      try {
        set({recordings: await recordingLibrary.loadRecordings()});
      } catch (error) {
        logBackgroundError(error);
      }
    },

    async refreshMicrophonePermission() {
      set({microphonePermission: await audioRecorder.getPermission()});
    },

    /** Shows the system prompt the first time. Resolves to whether recording is allowed. */
    async requestMicrophonePermission() {
      if (get().microphonePermission === 'undetermined') {
        set({microphonePermission: await audioRecorder.requestPermission()});
      }
      return get().microphonePermission === 'granted';
    },

    /**
     * Records until `audioRecorder.stop()` or the time limit, and stores the
     * result. It rejects on a recorder error or an empty file.
     *
     * @param {{wordId: string | null, romanized: string, voiceName: string | null}} subject
     * @param {(level: number) => void} onLevel
     * @returns {Promise<import('../domain/types').Recording | null>} Null when cancelled.
     */
    async captureRecording(subject, onLevel) {
      get().stopPlayback();
      const recorderResult = await audioRecorder.record({
        maxDurationMs: MAXIMUM_RECORDING_MS,
        onLevel,
      });
      if (recorderResult === null) {
        return null;
      }
      const recordings = await recordingLibrary.saveRecording(
        recorderResult,
        subject,
      );
      set({recordings});
      return recordings.at(-1);
    },

    /** Rejects when the index cannot be written. */
    async deleteRecordings(recordingIds) {
      get().stopPlayback();
      set({recordings: await recordingLibrary.deleteRecordings(recordingIds)});
    },
  };
}
