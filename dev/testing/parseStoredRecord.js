import {applyGradeEntry} from '../../src/domain/reviewProgress';
import {
  JOURNAL_KEY,
  listJournalEntries,
  RECORD_KEY,
} from '../../src/services/recordRepository';

/**
 * Returns the stored record with its journal applied, or null.
 *
 * @param {Record<string, string>} storedItems The storage values by key.
 */
export function parseStoredRecord(storedItems) {
  const record = JSON.parse(storedItems[RECORD_KEY] ?? null);
  const journal = JSON.parse(storedItems[JOURNAL_KEY] ?? null);
  return (
    record &&
    listJournalEntries(record, journal).reduce(applyGradeEntry, record)
  );
}
