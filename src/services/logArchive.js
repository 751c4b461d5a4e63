import {nanoid} from 'nanoid/non-secure';
import {LOG_SEGMENT_FORMAT} from './recordFormats';
import {parseStoredValue} from './storedFormat';

export const SEGMENT_LOG_COUNT = 500;

const SEGMENT_DIRECTORY = 'logs';

const getSegmentPath = name => `${SEGMENT_DIRECTORY}/${name}`;

/**
 * Keeps older review logs in immutable segment files, so that the record stays
 * under Android's limit of 2 MB a storage value.
 */
export function createLogArchive({fileSystem}) {
  /**
   * Moves full segments of `record.recentLogs` to files. The newest log always
   * stays in the record, where an undo can reach it.
   *
   * @param {import('../domain/types').LearnerRecord} record
   * @param {(write: () => Promise<void>) => Promise<void>} runWrite Runs each
   *   file write. A repeated write has the same path, so it leaves no orphan.
   * @returns The record that names the new segments.
   */
  async function archiveOlderLogs(record, runWrite) {
    const logSegments = [...record.logSegments];
    let startIndex = 0;
    while (record.recentLogs.length - startIndex > SEGMENT_LOG_COUNT) {
      const endIndex = startIndex + SEGMENT_LOG_COUNT;
      const name = `${nanoid()}.json`;
      const reviewLogs = record.recentLogs.slice(startIndex, endIndex);
      await runWrite(() => writeSegment(name, reviewLogs));
      logSegments.push({name, logCount: reviewLogs.length});
      startIndex = endIndex;
    }
    return {
      ...record,
      logSegments,
      recentLogs: record.recentLogs.slice(startIndex),
    };
  }

  function writeSegment(name, reviewLogs) {
    const segment = {schemaVersion: LOG_SEGMENT_FORMAT.version, reviewLogs};
    return fileSystem.writeText(getSegmentPath(name), JSON.stringify(segment));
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
    archiveOlderLogs,
    readAllLogs,
    listUnreadableSegmentNames,
    removeOtherSegments,
  };
}
