import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import {Platform} from 'react-native';

import {createPermission} from './permission';
import {captureRecording} from './recordingCapture';

// LOW_QUALITY is AMR on Android, which is too coarse for comparing pronunciation.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64000,
  isMeteringEnabled: true,
};

/** @typedef {ReturnType<typeof createRecordingRequest>} RecordingRequest */

/** Creates the state of one `record` call, which can end before its recorder exists. */
function createRecordingRequest({maxDurationMs, onLevel}) {
  let resolveEnded;
  const request = {
    maxDurationMs,
    onLevel,
    hasEnded: false,
    isCanceled: false,
    ended: new Promise(resolve => {
      resolveEnded = resolve;
    }),
    stop() {
      request.hasEnded = true;
      resolveEnded();
    },
    cancel() {
      request.isCanceled = true;
      request.stop();
    },
  };
  return request;
}

/**
 * Creates the app's recorder.
 *
 * @param {object} dependencies
 * @param {object} dependencies.audioSession
 * @param {object} dependencies.audioPlayer Stopped when a recording starts.
 * @param {object} dependencies.lifecycle
 * @param {(uri: string) => void} [dependencies.deleteFile] Deletes a discarded recording.
 * @param {Function} [dependencies.NativeRecorder] The expo-audio recorder class.
 */
export function createAudioRecorder({
  audioSession,
  audioPlayer,
  lifecycle,
  deleteFile,
  NativeRecorder = AudioModule.AudioRecorder,
}) {
  let latestRequest = null;

  // Each request has its own native recorder: Android throws on a second prepare,
  // and both systems resume a paused recorder until it is released.
  async function runRequest(request) {
    // Unlike the library's methods, the constructor takes the platform's options flattened.
    const recorder = new NativeRecorder({
      ...RECORDING_OPTIONS,
      ...RECORDING_OPTIONS[Platform.OS],
    });
    let recording = null;
    try {
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recording = request.hasEnded
        ? null
        : await captureRecording(recorder, request);
      return recording;
    } finally {
      const {uri} = recorder;
      recorder.release();
      if (!recording && uri) {
        deleteFile?.(uri);
      }
    }
  }

  const cancel = () => latestRequest?.cancel();

  // Only leaving the foreground cancels. Android's permission prompt also
  // backgrounds the app, and `record` can be called before the app is active again.
  lifecycle.subscribe(isForeground => {
    if (!isForeground) {
      cancel();
    }
  });

  return {
    ...createPermission({
      getResponse: getRecordingPermissionsAsync,
      requestResponse: requestRecordingPermissionsAsync,
    }),

    /**
     * Records until `stop()` or `maxDurationMs`, and settles once the audio mode
     * is playback again. Resolves null after `cancel()`, another `record()`, an
     * interruption, or a `stop()` before the microphone started. Rejects on a
     * recorder error, which a very short recording causes on Android.
     *
     * @param {{maxDurationMs: number, onLevel?: (level: number) => void}} options
     * @returns {Promise<import('./recordingCapture').CapturedRecording | null>}
     */
    record(options) {
      cancel();
      audioPlayer.stop();
      const request = createRecordingRequest(options);
      latestRequest = request;
      return audioSession.runInRecordingMode(() => runRequest(request));
    },
    stop: () => latestRequest?.stop(),
    cancel,
  };
}
