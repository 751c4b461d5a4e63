import {setAudioModeAsync} from 'expo-audio';
import pLimit from 'p-limit';

// setAudioModeAsync resets every omitted field, so each mode is complete.
const PLAYBACK_MODE = {
  allowsRecording: false,
  allowsBackgroundRecording: false,
  interruptionMode: 'doNotMix',
  playsInSilentMode: true,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};
const RECORDING_MODE = {...PLAYBACK_MODE, allowsRecording: true};

/**
 * Creates the owner of the process-wide audio mode, which the player and the
 * recorder share. Its operations run one at a time, in call order.
 */
export function createAudioSession() {
  const enqueue = pLimit(1);
  let isPlaybackMode = false;

  async function applyPlaybackMode() {
    if (!isPlaybackMode) {
      await setAudioModeAsync(PLAYBACK_MODE);
      isPlaybackMode = true;
    }
  }

  // After a failure here, `ensurePlaybackMode` retries and reports the error.
  const tryApplyPlaybackMode = () => applyPlaybackMode().catch(() => {});

  enqueue(tryApplyPlaybackMode);

  return {
    /** Resolves when no recording is active and the mode is playback. */
    ensurePlaybackMode: () => enqueue(applyPlaybackMode),

    /** Runs `task` in recording mode, then restores playback mode. */
    runInRecordingMode: task =>
      enqueue(async () => {
        isPlaybackMode = false;
        try {
          await setAudioModeAsync(RECORDING_MODE);
          return await task();
        } finally {
          await tryApplyPlaybackMode();
        }
      }),
  };
}
