import {createFakePermission} from './permission';

const DEFAULT_FILE_BYTES = 8000;
const DEFAULT_DURATION_MS = 1200;
const LEVEL_INTERVAL_MS = 50;
const FIRST_LEVEL = 0.1;

/** Returns levels that rise and fall like one spoken word. */
function createLevels(durationMs) {
  const length = Math.round(durationMs / LEVEL_INTERVAL_MS);
  return Array.from(
    {length},
    (_, index) => 0.8 * Math.sin((Math.PI * (index + 0.5)) / length),
  );
}

/**
 * Creates a fake `audioRecorder` adapter, with the permission controls of
 * `createFakePermission`. A recording runs until `stop` (its duration is then
 * 1,200 ms) or until `maxDurationMs`. Its file lands in `fileSystem`, outside
 * the app's directory. It reports one level, when the microphone opens.
 *
 * @param {object} options Also takes `permission` and `promptAnswer`.
 * @param {object} options.fileSystem
 * @param {object} options.lifecycle
 * @param {object} [options.audioPlayer] Stopped when a recording starts.
 */
export function createFakeAudioRecorder({
  fileSystem,
  lifecycle,
  audioPlayer,
  ...permissionOptions
}) {
  const permission = createFakePermission(permissionOptions);
  const state = {
    fileBytes: DEFAULT_FILE_BYTES,
    recordError: null,
    startupDelayMs: LEVEL_INTERVAL_MS,
    recordingCount: 0,
    activeRecording: null,
  };

  function endRecording(result) {
    clearTimeout(state.activeRecording?.limitTimer);
    clearTimeout(state.activeRecording?.startupTimer);
    state.activeRecording?.resolve(result);
    state.activeRecording = null;
  }

  function completeRecording(durationMs) {
    if (!state.activeRecording) {
      return;
    }
    if (state.recordError) {
      endRecording(Promise.reject(state.recordError));
      return;
    }
    state.recordingCount += 1;
    const uri = `file:///cache/recording-${state.recordingCount}.m4a`;
    fileSystem.addExternalFile(
      uri,
      new Uint8Array(state.fileBytes).fill(state.recordingCount),
    );
    endRecording({uri, durationMs, levels: createLevels(durationMs)});
  }

  lifecycle.subscribe(isForeground => {
    if (!isForeground) {
      endRecording(null);
    }
  });

  return {
    ...permission,
    record({maxDurationMs, onLevel}) {
      endRecording(null);
      audioPlayer?.stop();
      return new Promise((resolve, reject) => {
        const limitTimer = setTimeout(
          () => completeRecording(maxDurationMs),
          maxDurationMs,
        );
        const startupTimer = setTimeout(
          () => onLevel?.(FIRST_LEVEL),
          state.startupDelayMs,
        );
        state.activeRecording = {resolve, limitTimer, startupTimer};
        permission.getPermission().then(status => {
          if (status !== 'granted') {
            reject(
              new Error(
                `microphone permission is "${status}", expected "granted"`,
              ),
            );
            endRecording(null);
          }
        });
      });
    },
    stop: () => completeRecording(DEFAULT_DURATION_MS),
    cancel: () => endRecording(null),

    /** Ends the active recording with null, as a phone call does. */
    interruptRecording: () => endRecording(null),
    /** Sets how long the microphone of a later recording takes to open. */
    setStartupDelay(delayMs) {
      state.startupDelayMs = delayMs;
    },
    /** Sets the size of later files; 0 gives an empty file. Recording N is filled with byte N. */
    setFileBytes(byteCount) {
      state.fileBytes = byteCount;
    },
    /** Makes a recording reject with `error` when it stops; null restores it. */
    setRecordError(error) {
      state.recordError = error;
    },
    /** Returns whether a recording is active. */
    isRecording: () => state.activeRecording !== null,
  };
}
