import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useId, useMemo} from 'react';
import {createCourseClip, createRecordingClip} from '../domain/audioClip';
import {findFamilyRecording} from '../domain/recordings';
import {useAppStore} from './AppContext';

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

/** @returns {'loading' | 'playing' | 'failed' | 'idle'} */
export function usePlaybackStatus(clip) {
  return useAppStore(({playback}) =>
    playback?.clipId === clip.id ? playback.status : 'idle',
  );
}

/** Returns the family recording of `utterance` when there is one, else its course clip. */
export function useReferenceClip(utterance) {
  const familyRecording = useAppStore(state =>
    findFamilyRecording(state.recordings, utterance),
  );
  return useMemo(
    () =>
      familyRecording
        ? createRecordingClip(familyRecording)
        : createCourseClip(utterance),
    [familyRecording, utterance],
  );
}

/** Plays `clip` on mount and when it changes, if the autoplay setting is on. */
export function useAutoplay(clip) {
  const {playClips} = useAudioPlayback();
  const isAutoplayOn = useAppStore(state => state.record.settings.autoplay);
  const playIfEnabled = useEffectEvent(() => {
    if (isAutoplayOn) {
      playClips([clip]);
    }
  });
  useEffect(() => {
    playIfEnabled();
  }, [clip.id]);
}
