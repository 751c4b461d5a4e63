/**
 * Creates a fake `audioPlayer` adapter. By default a clip starts and finishes
 * without any timer. A missing or empty file rejects.
 *
 * @param {{fileSystem: object, lifecycle: object}} fakes
 */
export function createFakeAudioPlayer({fileSystem, lifecycle}) {
  const playbacks = [];
  const state = {
    isAutoFinishEnabled: true,
    playError: null,
    activePlayback: null,
  };

  function endPlayback(outcome) {
    state.activePlayback?.resolve(outcome);
    state.activePlayback = null;
  }

  function startPlayback({uri, rate, reject}) {
    if (state.playError || !fileSystem.getContentByUri(uri)?.length) {
      state.activePlayback = null;
      reject(
        state.playError ?? new Error(`audio file "${uri}" is missing or empty`),
      );
      return;
    }
    playbacks.push({uri, rate});
    if (state.isAutoFinishEnabled) {
      endPlayback('finished');
    }
  }

  lifecycle.subscribe(isForeground => {
    if (!isForeground) {
      endPlayback('interrupted');
    }
  });

  return {
    play(uri, {rate = 1} = {}) {
      endPlayback('stopped');
      return new Promise((resolve, reject) => {
        const playback = {uri, rate, resolve, reject};
        state.activePlayback = playback;
        Promise.resolve().then(() => {
          if (state.activePlayback === playback) {
            startPlayback(playback);
          }
        });
      });
    },
    stop: () => endPlayback('stopped'),

    /** With false, a clip keeps playing until `finishPlayback`, `interruptPlayback` or `stop`. */
    setAutoFinish(isEnabled) {
      state.isAutoFinishEnabled = isEnabled;
    },
    /** Ends the active clip with `finished`. */
    finishPlayback: () => endPlayback('finished'),
    /** Ends the active clip with `interrupted`, as a phone call does. */
    interruptPlayback: () => endPlayback('interrupted'),
    /** Makes `play` reject with `error`; null restores it. */
    setPlayError(error) {
      state.playError = error;
    },
    /** @returns {{uri: string, rate: number}[]} The clips that started, oldest first. */
    getPlaybacks: () => [...playbacks],
    /** Returns the URI of the active clip, or null. */
    getActiveUri: () => state.activePlayback?.uri ?? null,
  };
}
