const LEVEL_INTERVAL_MS = 50;
const FINISH_TIMEOUT_MS = 3000;

/**
 * @typedef {object} CapturedRecording
 * @property {string} uri An `.m4a` file in the cache directory.
 * @property {number} durationMs
 * @property {number[]} levels Linear amplitudes from 0 to 1, one per 50 ms. They
 *   are peaks on Android and averages on iOS, so scale them to their own maximum.
 */

/** Converts dBFS to a linear amplitude. Absent metering counts as silence. */
function convertToAmplitude(decibels) {
  return Number.isFinite(decibels) ? Math.min(1, 10 ** (decibels / 20)) : 0;
}

/** Resolves with the status event that ends the recording, whatever its cause. */
function waitForFinalStatus(recorder) {
  return new Promise(resolve => {
    recorder.addListener('recordingStatusUpdate', status => {
      if (status.isFinished) {
        resolve(status);
      }
    });
  });
}

function addFinishTimeout(finalStatus) {
  let timer;
  const timeout = new Promise((_, reject) => {
    const message = `recorder did not finish within ${FINISH_TIMEOUT_MS} ms of stop()`;
    timer = setTimeout(() => reject(new Error(message)), FINISH_TIMEOUT_MS);
  });
  return Promise.race([finalStatus, timeout]).finally(() =>
    clearTimeout(timer),
  );
}

/** Samples levels until the request ends or the recorder finishes by itself. */
async function collectLevels(recorder, request, finalStatus) {
  const levels = [];
  const limitTimer = setTimeout(request.stop, request.maxDurationMs);
  const levelTimer = setInterval(() => {
    // A phone call on iOS pauses the recorder without an event.
    if (!recorder.isRecording) {
      request.cancel();
      return;
    }
    const level = convertToAmplitude(recorder.getStatus().metering);
    levels.push(level);
    request.onLevel?.(level);
  }, LEVEL_INTERVAL_MS);

  await Promise.race([request.ended, finalStatus]);
  clearTimeout(limitTimer);
  clearInterval(levelTimer);
  return levels;
}

/**
 * Records with a prepared expo-audio recorder until `request` ends.
 *
 * @param {import('expo-audio').AudioRecorder} recorder
 * @param {import('./audioRecorder').RecordingRequest} request
 * @returns {Promise<CapturedRecording | null>} null when canceled or interrupted.
 */
export async function captureRecording(recorder, request) {
  const finalStatus = waitForFinalStatus(recorder);
  recorder.record();
  const levels = await collectLevels(recorder, request, finalStatus);

  // The duration reads 0 after stop().
  const durationMs = Math.min(
    recorder.getStatus().durationMillis,
    request.maxDurationMs,
  );
  await recorder.stop();
  if (request.isCanceled) {
    return null;
  }

  // Android reports a failed stop() only in this event, after the call has resolved.
  const status = await addFinishTimeout(finalStatus);
  if (status.hasError) {
    throw new Error(`recorder failed after ${durationMs} ms: ${status.error}`);
  }
  return request.hasEnded && !request.isCanceled
    ? {uri: status.url, durationMs, levels}
    : null;
}
