import {nanoid} from 'nanoid/non-secure';
import pLimit from 'p-limit';
import {addRecording, computePeaks} from '../domain/recordings';
import {formatDatetime} from '../domain/time';
import {RECORDING_INDEX_FORMAT} from './recordFormats';
import {parseStoredValue} from './storedFormat';

/** @typedef {import('../domain/types').Recording} Recording */

const RECORDING_DIRECTORY = 'recordings';
const INDEX_PATH = `${RECORDING_DIRECTORY}/index.json`;
const PREVIOUS_INDEX_PATH = `${RECORDING_DIRECTORY}/index.previous.json`;

/**
 * Stores the learner's and the family's recordings. They have their own index
 * file, outside the record, so that no backup can include them.
 */
export function createRecordingLibrary({fileSystem}) {
  const serialize = pLimit(1);
  const hasFile = path => fileSystem.getSize(path) !== null;

  /** @returns {Promise<Recording[]>} */
  async function loadRecordings() {
    const path = [INDEX_PATH, PREVIOUS_INDEX_PATH].find(hasFile);
    if (path === undefined) {
      return [];
    }
    const index = JSON.parse(await fileSystem.readText(path));
    return parseStoredValue(RECORDING_INDEX_FORMAT, index).recordings;
  }

  /**
   * Replacing a file is a delete and then a rename, so a copy of the previous
   * index exists until the new one does.
   */
  async function writeIndex(recordings) {
    if (hasFile(INDEX_PATH)) {
      const previousText = await fileSystem.readText(INDEX_PATH);
      await fileSystem.writeText(PREVIOUS_INDEX_PATH, previousText);
    }
    const index = {schemaVersion: RECORDING_INDEX_FORMAT.version, recordings};
    await fileSystem.writeText(INDEX_PATH, JSON.stringify(index));
    await fileSystem.removeFile(PREVIOUS_INDEX_PATH);
  }

  /** Writes the new index, then removes the files that it no longer names. */
  function updateRecordings(update) {
    return serialize(async () => {
      const previousRecordings = await loadRecordings();
      const recordings = update(previousRecordings);
      await writeIndex(recordings);
      const retainedRecordings = new Set(recordings);
      for (const recording of previousRecordings) {
        if (!retainedRecordings.has(recording)) {
          await fileSystem.removeFile(recording.filePath);
        }
      }
      return recordings;
    });
  }

  /**
   * Stores a recorder's result. An empty file is refused and replaces nothing.
   *
   * @param {{uri: string, durationMs: number, levels: number[]}} recorderResult
   * @param {Pick<Recording, 'wordId' | 'romanized' | 'voiceName'>} subject
   * @returns {Promise<Recording[]>} Every recording, the new one last.
   */
  async function saveRecording({uri, durationMs, levels}, subject) {
    // An unreadable index rejects here, before the import can leave an orphan file.
    await serialize(loadRecordings);
    const id = nanoid();
    const filePath = `${RECORDING_DIRECTORY}/${id}.m4a`;
    await fileSystem.importFile(uri, filePath);
    if (!fileSystem.getSize(filePath)) {
      await fileSystem.removeFile(filePath);
      throw new Error(`recording ${uri}: file size is 0 bytes`);
    }
    const recording = {
      id,
      ...subject,
      filePath,
      durationMs: Math.round(durationMs),
      peaks: computePeaks(levels),
      createdAt: formatDatetime(Date.now()),
    };
    return updateRecordings(recordings => addRecording(recordings, recording));
  }

  /** @returns {Promise<Recording[]>} The remaining recordings. */
  function deleteRecordings(recordingIds) {
    return updateRecordings(recordings =>
      recordings.filter(recording => !recordingIds.includes(recording.id)),
    );
  }

  function deleteAllRecordings() {
    return serialize(() => fileSystem.removeDirectory(RECORDING_DIRECTORY));
  }

  return {loadRecordings, saveRecording, deleteRecordings, deleteAllRecordings};
}
