import {nanoid} from 'nanoid/non-secure';
import {LOG_SEGMENT_FORMAT, RECORD_FORMAT} from './recordFormats';
import {parseStoredValue} from './storedFormat';
import {stringifyRecord} from './stringifyRecord';

/** @typedef {import('../domain/types').LearnerRecord} LearnerRecord */

export const RECORD_KEY = 'bolbol.record';
export const SEGMENT_LOG_COUNT = 500;

const SEGMENT_DIRECTORY = 'logs';

/**
 * Stores the learner's record as one storage value, so that each change is
 * atomic. Older logs move to immutable segment files, which keeps that value
 * under Android's 2 MB limit.
 */
export function createRecordRepository({storage, fileSystem}) {
  const getSegmentPath = name => `${SEGMENT_DIRECTORY}/${name}`;

  /** @returns {Promise<LearnerRecord | null>} Null on a fresh install. */
  async function loadRecord() {
    const text = await storage.getItem(RECORD_KEY);
    return text === null
      ? null
      : parseStoredValue(RECORD_FORMAT, JSON.parse(text));
  }

  /**
   * Writes full segments, then the record that names them.
   *
   * @returns {Promise<LearnerRecord>} The record as stored.
   */
  async function saveRecord(record) {
    const storedRecord = await archiveOlderLogs(record);
    await storage.setItem(RECORD_KEY, stringifyRecord(storedRecord));
    return storedRecord;
  }

  /** Always leaves the newest log in the record, where an undo can reach it. */
  async function archiveOlderLogs(record) {
    const logSegments = [...record.logSegments];
    let startIndex = 0;
    while (record.recentLogs.length - startIndex > SEGMENT_LOG_COUNT) {
      const endIndex = startIndex + SEGMENT_LOG_COUNT;
      logSegments.push(
        await writeSegment(record.recentLogs.slice(startIndex, endIndex)),
      );
      startIndex = endIndex;
    }
    return {
      ...record,
      logSegments,
      recentLogs: record.recentLogs.slice(startIndex),
    };
  }

  async function writeSegment(reviewLogs) {
    const name = `${nanoid()}.json`;
    const segment = {schemaVersion: LOG_SEGMENT_FORMAT.version, reviewLogs};
    await fileSystem.writeText(getSegmentPath(name), JSON.stringify(segment));
    return {name, logCount: reviewLogs.length};
  }

  async function readSegment(name) {
    const text = await fileSystem.readText(getSegmentPath(name));
    return parseStoredValue(LOG_SEGMENT_FORMAT, JSON.parse(text)).reviewLogs;
  }

  /** Returns every log, oldest first. It rejects when a segment is unreadable. */
  async function readAllLogs(record) {
    const archivedLogs = [];
    for (const {name} of record.logSegments) {
      archivedLogs.push(...(await readSegment(name)));
    }
    return [...archivedLogs, ...record.recentLogs];
  }

  async function listUnreadableSegmentNames(record) {
    const unreadableNames = [];
    for (const {name} of record.logSegments) {
      await readSegment(name).catch(() => unreadableNames.push(name));
    }
    return unreadableNames;
  }

  /** Removes the segment files that are not in `logSegments`. */
  async function removeOtherSegments(logSegments) {
    const referencedNames = new Set(logSegments.map(segment => segment.name));
    for (const name of fileSystem.listFileNames(SEGMENT_DIRECTORY)) {
      if (!referencedNames.has(name)) {
        await fileSystem.removeFile(getSegmentPath(name));
      }
    }
  }

  return {
    loadRecord,
    saveRecord,
    readAllLogs,
    listUnreadableSegmentNames,
    removeOtherSegments,
    removeRecord: () => storage.removeItem(RECORD_KEY),
  };
}
