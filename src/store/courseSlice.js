import pLimit from 'p-limit';
import {createCourse} from '../domain/course';
import {
  listCourseUtterances,
  listUpdateUtterances,
} from '../domain/courseAudio';
import {addMissingItems} from '../domain/lessonProgress';
import {manifestSchema} from '../services/manifestSchema';
import {logBackgroundError} from './logBackgroundError';

/**
 * Loads the course and applies content updates.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createCourseSlice({set, get, services}) {
  const {apiClient, audioCache, manifestCache} = services;
  const serialize = pLimit(1);
  let manifestEtag = null;

  /** Any failure, an invalid manifest included, leaves the current course in place. */
  async function fetchCourseUpdate() {
    const response = await apiClient.fetchManifest(manifestEtag);
    if (response === null) {
      return;
    }
    const manifest = manifestSchema.parse(response.manifest);
    const course = createCourse(manifest);
    const oldCourse = get().course;
    if (oldCourse) {
      await audioCache.downloadMissing(
        listUpdateUtterances(oldCourse, course, audioCache.listCachedKeys()),
      );
    }
    await manifestCache.saveEntry({manifest, etag: response.etag});
    manifestEtag = response.etag;
    set({course});
    await get().applyCourseToRecord();
    get().rescheduleReminders();
  }

  return {
    /** @type {import('../domain/course').Course | null} */
    course: null,
    /** @type {'no_connection' | 'unavailable' | null} Why the last refresh failed. */
    courseErrorCode: null,

    loadCachedCourse() {
      return serialize(async () => {
        const entry = await manifestCache.loadEntry();
        if (entry === null) {
          return;
        }
        const course = createCourse(entry.manifest);
        // Replaced clips are deleted at launch, when no lesson or review can be using them.
        await audioCache
          .removeUnused(listCourseUtterances(course))
          .catch(logBackgroundError);
        manifestEtag = entry.etag;
        set({course, cachedAudioKeys: audioCache.listCachedKeys()});
      });
    },

    /** Fetches the manifest if it changed, then prefetches audio. It never rejects. */
    async refreshCourse() {
      await serialize(async () => {
        set({courseErrorCode: null});
        try {
          await fetchCourseUpdate();
        } catch (error) {
          const isOffline = error.code === 'no_connection';
          set({courseErrorCode: isOffline ? 'no_connection' : 'unavailable'});
        }
      });
      await get().prefetchAudio();
    },

    /** Creates the review items of words that were added to done lessons. */
    applyCourseToRecord() {
      return get().updateRecord(record => {
        const {course} = get();
        return course ? addMissingItems(record, course, Date.now()) : record;
      });
    },
  };
}
