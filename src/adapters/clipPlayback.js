const START_TIMEOUT_MS = 5000;
const PAUSE_POLL_INTERVAL_MS = 250;

/**
 * Calls `onPause` when `player` is paused at two consecutive polls. iOS has no
 * event for an interruption, and a single poll can fall between the end of a
 * clip and its `didJustFinish` event.
 */
function pollForPause(player, onPause) {
  let wasPaused = false;
  return setInterval(() => {
    const isPaused = !player.playing;
    if (isPaused && wasPaused) {
      onPause();
    }
    wasPaused = isPaused;
  }, PAUSE_POLL_INTERVAL_MS);
}

/**
 * Loads and plays one clip on an expo-audio player. It calls no callback before
 * it returns.
 *
 * @param {import('expo-audio').AudioPlayer} player
 * @param {object} clip
 * @param {string} clip.uri
 * @param {number} clip.rate
 * @param {(outcome: 'finished' | 'interrupted') => void} clip.onEnd
 * @param {(error: Error) => void} clip.onError
 * @returns {() => void} Removes the clip's listener and timers.
 */
export function startClipPlayback(player, {uri, rate, onEnd, onError}) {
  let phase = 'loading';
  let pausePollTimer;

  function startPlayer() {
    try {
      player.setPlaybackRate(rate, 'high');
      // Throws on iOS when a phone call holds the audio session.
      player.play();
    } catch (error) {
      onError(error);
    }
  }

  function handleStatus(status) {
    if (status.error) {
      onError(new Error(`audio file "${uri}" failed to play: ${status.error}`));
    } else if (phase === 'loading') {
      // A new clip loads paused: a playing or finished status is the previous clip's.
      if (status.isLoaded && !status.playing && !status.didJustFinish) {
        phase = 'starting';
        startPlayer();
      }
    } else if (status.didJustFinish) {
      onEnd('finished');
    } else if (phase === 'starting' && status.playing) {
      phase = 'playing';
      clearTimeout(startTimer);
      pausePollTimer = pollForPause(player, () => onEnd('interrupted'));
    }
  }

  // A load error appears in one event only, so the listener precedes `replace`.
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  player.replace({uri});
  const startTimer = setTimeout(
    () =>
      onError(
        new Error(
          `audio file "${uri}" did not start within ${START_TIMEOUT_MS} ms`,
        ),
      ),
    START_TIMEOUT_MS,
  );

  return () => {
    subscription.remove();
    clearTimeout(startTimer);
    clearInterval(pausePollTimer);
  };
}
