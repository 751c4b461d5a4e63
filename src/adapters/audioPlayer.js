import {createAudioPlayer as createNativePlayer} from 'expo-audio';

import {startClipPlayback} from './clipPlayback';

// Without keepAudioSessionActive, iOS deactivates audio 100 ms after a clip
// ends, even when a recording has started since.
const PLAYER_OPTIONS = {keepAudioSessionActive: true, updateInterval: 100};

/**
 * Creates the app's audio player. It plays one clip at a time on one native
 * player, which it reuses because Android is slow to build one.
 *
 * @param {{audioSession: object, lifecycle: object}} dependencies
 */
export function createAudioPlayer({audioSession, lifecycle}) {
  let nativePlayer = null;
  let activeRequest = null;
  let isAppInForeground = true;

  // The library resumes a player that the system paused, even after `pause()`.
  // Only a released player stays silent.
  function releaseNativePlayer() {
    nativePlayer?.remove();
    nativePlayer?.release();
    nativePlayer = null;
  }

  function detachRequest() {
    const request = activeRequest;
    activeRequest = null;
    request?.unsubscribe?.();
    nativePlayer?.pause();
    return request;
  }

  function endPlayback(outcome) {
    detachRequest()?.resolve(outcome);
    if (outcome === 'interrupted') {
      releaseNativePlayer();
    }
  }

  function failPlayback(error) {
    detachRequest()?.reject(error);
    releaseNativePlayer();
  }

  function stop() {
    if (activeRequest) {
      endPlayback('stopped');
    }
  }

  async function startRequest(request, clip) {
    try {
      await audioSession.ensurePlaybackMode();
      if (request === activeRequest) {
        nativePlayer ??= createNativePlayer(null, PLAYER_OPTIONS);
        request.unsubscribe = startClipPlayback(nativePlayer, clip);
      }
    } catch (error) {
      if (request === activeRequest) {
        failPlayback(error);
      }
    }
  }

  lifecycle.subscribe(isForeground => {
    isAppInForeground = isForeground;
    if (!isForeground) {
      endPlayback('interrupted');
    }
  });

  return {
    /**
     * Stops the active clip and plays `uri`, after any active recording has
     * ended. Rejects when the clip fails to load or to start.
     *
     * @param {string} uri
     * @param {{rate?: number}} [options]
     * @returns {Promise<'finished' | 'stopped' | 'interrupted'>}
     */
    play(uri, {rate = 1} = {}) {
      stop();
      if (!isAppInForeground) {
        return Promise.resolve('interrupted');
      }
      return new Promise((resolve, reject) => {
        activeRequest = {resolve, reject};
        startRequest(activeRequest, {
          uri,
          rate,
          onEnd: endPlayback,
          onError: failPlayback,
        });
      });
    },
    stop,
  };
}
