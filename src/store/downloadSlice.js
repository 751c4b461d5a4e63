import {
  listCourseUtterances,
  listPrefetchUtterances,
} from '../domain/courseAudio';
import {logBackgroundError} from './logBackgroundError';

/**
 * Downloads course audio.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createDownloadSlice({set, get, services}) {
  const {audioCache} = services;
  let courseDownloadController = null;

  function setCourseDownload(status, progress = 0) {
    set({courseDownload: {status, progress}});
  }

  return {
    /** @type {Set<string>} */
    cachedAudioKeys: new Set(),
    /** @type {{status: 'idle' | 'downloading' | 'failed', progress: number}} `progress` is 0 to 1 of this run. */
    courseDownload: {status: 'idle', progress: 0},

    /** Takes the options of `audioCache.downloadMissing`, and rejects as it does. */
    async downloadAudio(utterances, options) {
      try {
        await audioCache.downloadMissing(utterances, options);
      } finally {
        set({cachedAudioKeys: audioCache.listCachedKeys()});
      }
    },

    /** Caches the next lesson and everything learned or starred. It never rejects. */
    async prefetchAudio() {
      const {course, record, downloadAudio} = get();
      if (course) {
        await downloadAudio(listPrefetchUtterances(course, record)).catch(
          logBackgroundError,
        );
      }
    },

    /** Downloads the clips that are still missing, so a second call resumes. */
    async downloadCourse() {
      get().cancelCourseDownload();
      courseDownloadController = new AbortController();
      const {signal} = courseDownloadController;
      const reportStatus = (status, progress) => {
        if (!signal.aborted) {
          setCourseDownload(status, progress);
        }
      };
      reportStatus('downloading');
      try {
        await get().downloadAudio(listCourseUtterances(get().course), {
          signal,
          onProgress: progress => reportStatus('downloading', progress),
        });
        reportStatus('idle');
      } catch {
        reportStatus('failed');
      }
    },

    cancelCourseDownload() {
      courseDownloadController?.abort();
      setCourseDownload('idle');
    },
  };
}
