import {useMemo} from 'react';

import {
  listCourseUtterances,
  listUncachedUtterances,
  sumAudioBytes,
} from '../../domain/courseAudio';
import {useAppStore} from '../../store/AppContext';

/** Returns the size of the course audio that is not on the phone. */
export default function useMissingAudioBytes() {
  const course = useAppStore(state => state.course);
  const cachedAudioKeys = useAppStore(state => state.cachedAudioKeys);
  return useMemo(
    () =>
      sumAudioBytes(
        listUncachedUtterances(listCourseUtterances(course), cachedAudioKeys),
      ),
    [course, cachedAudioKeys],
  );
}
