import {isLearnerClip} from '../domain/audioClip';

/** @typedef {import('../domain/audioClip').AudioClip} AudioClip */

/**
 * Plays clips on the app's one player.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createPlaybackSlice({set, get, adapters, services}) {
  const {audioPlayer, fileSystem} = adapters;
  let currentRequest = null;

  /** @param {AudioClip} clip */
  async function playClip(clip, request) {
    const reportStatus = status => {
      if (request === currentRequest) {
        set({playback: status && {clipId: clip.id, status}});
      }
    };
    reportStatus('playing');
    try {
      const uri = clip.utterance
        ? await services.audioCache.resolveUri(clip.utterance)
        : fileSystem.getUri(clip.filePath);
      if (request !== currentRequest) {
        return 'stopped';
      }
      const outcome = await audioPlayer.play(uri, {
        rate: isLearnerClip(clip) ? 1 : get().record.settings.playbackRate,
      });
      reportStatus(null);
      return outcome;
    } catch {
      reportStatus('failed');
      return 'failed';
    }
  }

  return {
    /** @type {{clipId: string, status: 'playing' | 'failed'} | null} */
    playback: null,

    /**
     * Stops what is playing, then plays `clips` one after the other.
     *
     * @param {AudioClip[]} clips
     * @param {string} ownerId Identifies the caller to `stopPlayback`.
     * @returns {Promise<'finished' | 'stopped' | 'interrupted' | 'failed'>}
     */
    async playClips(clips, ownerId) {
      get().stopPlayback();
      const request = {ownerId};
      currentRequest = request;
      for (const clip of clips) {
        const outcome = await playClip(clip, request);
        if (outcome !== 'finished') {
          return outcome;
        }
      }
      return 'finished';
    },

    /** With `ownerId`, stops only a playback that this owner started. */
    stopPlayback(ownerId) {
      if (ownerId === undefined || ownerId === currentRequest?.ownerId) {
        currentRequest = null;
        audioPlayer.stop();
        set({playback: null});
      }
    },
  };
}
