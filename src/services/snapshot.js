import {PROGRESS_FIELD_NAMES, SNAPSHOT_FORMAT} from './recordFormats';
import {parseStoredValue} from './storedFormat';

/**
 * @typedef {import('../domain/types').LearnerRecord} LearnerRecord
 * @typedef {import('zod').infer<typeof SNAPSHOT_FORMAT.schema>} Snapshot
 */

/**
 * @param {LearnerRecord} record
 * @param {import('../domain/types').ReviewLog[]} reviewLogs Every log, archived ones included.
 * @returns {Snapshot}
 */
export function createSnapshot(record, reviewLogs) {
  return {
    schemaVersion: SNAPSHOT_FORMAT.version,
    ...pickProgressFields(record),
    reviewLogs,
  };
}

/**
 * @returns {Snapshot}
 * @throws {import('./storedFormat').StoredFormatError}
 */
export function parseSnapshot(value) {
  return parseStoredValue(SNAPSHOT_FORMAT, value);
}

/** Returns `record` with its progress, logs and settings replaced by those of `snapshot`. */
export function applySnapshot(record, snapshot) {
  return {
    ...record,
    ...pickProgressFields(snapshot),
    recentLogs: snapshot.reviewLogs,
    logSegments: [],
    lessonCheckpoints: [],
  };
}

function pickProgressFields(source) {
  return Object.fromEntries(
    PROGRESS_FIELD_NAMES.map(name => [name, source[name]]),
  );
}
