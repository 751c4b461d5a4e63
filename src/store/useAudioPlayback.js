import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useId, useMemo} from 'react';
import {selectReferenceClip} from '../domain/audioClip';
import {useAppStore} from './AppContext';
import {useIsPreloaded} from './PreloadContext';

/**
 * Returns `playClips(clips)` and `stopPlayback()`. What this component started
 * stops when it unmounts or its screen loses focus.
 */
export function useAudioPlayback() {
  const ownerId = useId();
  const playClipsAs = useAppStore(state => state.playClips);
  const stopPlaybackOf = useAppStore(state => state.stopPlayback);
  const playClips = useCallback(
    clips => playClipsAs(clips, ownerId),
    [playClipsAs, ownerId],
  );
  const stopPlayback = useCallback(
    () => stopPlaybackOf(ownerId),
    [stopPlaybackOf, ownerId],
  );
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));
  return {playClips, stopPlayback};
}

/** @returns {'playing' | 'failed' | 'idle'} */
export function usePlaybackStatus(clip) {
  return useAppStore(({playback}) =>
    playback?.clipId === clip.id ? playback.status : 'idle',
  );
}

/** Returns the clip that plays for `utterance`: a family recording or the course's. */
export function useReferenceClip(utterance) {
  const recordings = useAppStore(state => state.recordings);
  return useMemo(
    () => selectReferenceClip(recordings, utterance),
    [recordings, utterance],
  );
}

/** Plays `clip` on mount and when it changes, if the autoplay setting is on. */
export function useAutoplay(clip) {
  const {playClips} = useAudioPlayback();
  const isAutoplayOn = useAppStore(state => state.record.settings.autoplay);
  const isPreloaded = useIsPreloaded();
  const playIfEnabled = useEffectEvent(() => {
    if (isAutoplayOn && !isPreloaded) {
      playClips([clip]);
    }
  });
  useEffect(() => {
    playIfEnabled();
  }, [clip.id, isPreloaded]);
}
