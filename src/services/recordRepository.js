import {nanoid} from 'nanoid/non-secure';
import {applyGradeEntry} from '../domain/reviewProgress';
import {JOURNAL_FORMAT, RECORD_FORMAT} from './recordFormats';
import {parseStoredValue} from './storedFormat';
import {stringifyRecord} from './stringifyRecord';

/**
 * @typedef {import('../domain/types').GradeEntry} GradeEntry
 * @typedef {import('../domain/types').LearnerRecord} LearnerRecord
 */

export const RECORD_KEY = 'bolbol.record';
export const JOURNAL_KEY = 'bolbol.journal';
export const MAX_JOURNAL_ENTRY_COUNT = 50;

/** @returns {GradeEntry[]} None when `journal` is null or extends another record. */
export function listJournalEntries(record, journal) {
  return journal?.journalId === record.journalId ? journal.entries : [];
}

/**
 * Stores the learner's record, each change with one atomic write. A grade is
 * appended to a small journal, because the learner waits for its write. Any
 * other change rewrites the record under a new `journalId`, which obsoletes the
 * stored journal. Calls must not overlap.
 */
export function createRecordRepository({storage}) {
  /** @type {GradeEntry[]} The grades that the stored record lacks. */
  let journalEntries = [];

  async function readValue(key, format) {
    const text = await storage.getItem(key);
    return text === null ? null : parseStoredValue(format, JSON.parse(text));
  }

  /** @returns {Promise<LearnerRecord | null>} Null on a fresh install. */
  async function loadRecord() {
    const record = await readValue(RECORD_KEY, RECORD_FORMAT);
    if (record === null) {
      return null;
    }
    const journal = await readValue(JOURNAL_KEY, JOURNAL_FORMAT);
    journalEntries = listJournalEntries(record, journal);
    return journalEntries.reduce(applyGradeEntry, record);
  }

  /** @returns {Promise<LearnerRecord>} The record as stored. */
  async function saveRecord(record) {
    const storedRecord = {...record, journalId: nanoid()};
    await storage.setItem(RECORD_KEY, stringifyRecord(storedRecord));
    journalEntries = [];
    return storedRecord;
  }

  /**
   * @param {LearnerRecord} record As last loaded or stored.
   * @param {GradeEntry} entry
   * @returns {Promise<LearnerRecord>} The record with the grade.
   */
  async function saveGrade(record, entry) {
    const gradedRecord = applyGradeEntry(record, entry);
    if (journalEntries.length >= MAX_JOURNAL_ENTRY_COUNT) {
      return saveRecord(gradedRecord);
    }
    const journal = {
      schemaVersion: JOURNAL_FORMAT.version,
      journalId: record.journalId,
      entries: [...journalEntries, entry],
    };
    await storage.setItem(JOURNAL_KEY, JSON.stringify(journal));
    journalEntries = journal.entries;
    return gradedRecord;
  }

  return {
    loadRecord,
    saveRecord,
    saveGrade,
    removeRecord: () => storage.removeItem(RECORD_KEY),
    removeJournal: () => storage.removeItem(JOURNAL_KEY),
  };
}
