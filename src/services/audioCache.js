import pLimit from 'p-limit';
import {listUncachedUtterances, sumAudioBytes} from '../domain/courseAudio';
import {ApiError} from './apiError';

const AUDIO_DIRECTORY = 'audio';
const DOWNLOAD_CONCURRENCY = 4;

/**
 * Caches course audio, one file for each `audioKey`. The directory is the
 * cache's only index, so it cannot disagree with the files.
 */
export function createAudioCache({fileSystem, apiClient}) {
  const pendingDownloads = new Map();
  const getPath = audioKey => `${AUDIO_DIRECTORY}/${audioKey}`;

  /** @returns {Set<string>} */
  function listCachedKeys() {
    return new Set(fileSystem.listFileNames(AUDIO_DIRECTORY));
  }

  async function downloadClip({audioKey, audioBytes}) {
    const bytes = await apiClient.fetchAudio(audioKey);
    if (bytes.length !== audioBytes) {
      throw new ApiError({
        code: 'no_connection',
        message: `audio ${audioKey}: received ${bytes.length} bytes, expected ${audioBytes}`,
      });
    }
    await fileSystem.writeBytes(getPath(audioKey), bytes);
  }

  /** Returns the local URI of `utterance`'s clip, after downloading it if needed. */
  async function resolveUri(utterance) {
    const {audioKey, audioBytes} = utterance;
    if (fileSystem.getSize(getPath(audioKey)) !== audioBytes) {
      if (!pendingDownloads.has(audioKey)) {
        pendingDownloads.set(
          audioKey,
          downloadClip(utterance).finally(() =>
            pendingDownloads.delete(audioKey),
          ),
        );
      }
      await pendingDownloads.get(audioKey);
    }
    return fileSystem.getUri(getPath(audioKey));
  }

  /**
   * Downloads the uncached clips of `utterances`. After a failure or an abort
   * it starts no further download and keeps the finished ones.
   *
   * @param {import('../domain/types').Utterance[]} utterances
   * @param {{signal?: AbortSignal, onProgress?: (fraction: number) => void}} [options]
   */
  async function downloadMissing(utterances, {signal, onProgress} = {}) {
    const missing = listUncachedUtterances(utterances, listCachedKeys());
    const totalBytes = sumAudioBytes(missing);
    const limitConcurrency = pLimit(DOWNLOAD_CONCURRENCY);
    let downloadedBytes = 0;
    let firstError = null;

    async function downloadUnlessStopped(utterance) {
      if (firstError || signal?.aborted) {
        return;
      }
      try {
        await resolveUri(utterance);
        downloadedBytes += utterance.audioBytes;
        onProgress?.(downloadedBytes / totalBytes);
      } catch (error) {
        firstError ??= error;
      }
    }

    await Promise.all(
      missing.map(utterance =>
        limitConcurrency(downloadUnlessStopped, utterance),
      ),
    );
    if (firstError) {
      throw firstError;
    }
  }

  /** Removes the clips that none of `utterances` uses. */
  async function removeUnused(utterances) {
    const usedKeys = new Set(utterances.map(utterance => utterance.audioKey));
    for (const audioKey of listCachedKeys()) {
      if (!usedKeys.has(audioKey)) {
        await fileSystem.removeFile(getPath(audioKey));
      }
    }
  }

  return {listCachedKeys, resolveUri, downloadMissing, removeUnused};
}
