import {z} from 'zod';
import {RECORD_SCHEMA_VERSION} from '../domain/learnerRecord';
import {GRADES, SKILLS} from '../domain/scheduler';

// Millisecond precision is fixed because datetimes are compared as strings.
const datetime = z.iso.datetime({precision: 3});
const count = z.int().nonnegative();
const id = z.string().min(1);

const reviewItem = z.object({
  id,
  wordId: id,
  skill: z.enum(SKILLS),
  state: z.enum(['new', 'learning', 'review']),
  ease: z.number().positive(),
  intervalDays: z.number().positive(),
  dueAt: datetime,
  reps: count,
  lapses: count,
  lastGrade: z.enum(GRADES).nullable(),
});

const reviewLog = z.object({
  id,
  reviewItemId: id,
  grade: z.enum(GRADES),
  reviewedAt: datetime,
  elapsedMs: count,
});

const settings = z.object({
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({precision: -1}),
  autoplay: z.boolean(),
  playbackRate: z.literal([0.75, 1]),
  speakerForm: z.enum(['man', 'woman']).nullable(),
  showArabicScript: z.boolean(),
  autoBackup: z.boolean(),
  streakDays: count,
  lastActiveDate: z.iso.date().nullable(),
});

/** The fields that the phone record and a backup snapshot share. */
const progressFields = {
  lessonProgress: z.array(
    z.object({lessonId: id, status: z.literal('done'), completedAt: datetime}),
  ),
  reviewItems: z.array(reviewItem),
  settings,
  dailyActivity: z.record(
    z.iso.date(),
    z.object({reviewCount: count, sessionCount: count}),
  ),
  starredWordIds: z.array(id),
  unpresentedWordIds: z.array(id),
};

export const PROGRESS_FIELD_NAMES = Object.keys(progressFields);

/** @returns {import('./storedFormat').StoredFormat} */
function defineFormat(name, version, fields, migrations = {}) {
  const schema = z.object({schemaVersion: z.literal(version), ...fields});
  return {name, version, schema, migrations};
}

export const RECORD_FORMAT = defineFormat(
  'record',
  RECORD_SCHEMA_VERSION,
  {
    journalId: id.nullable(),
    ...progressFields,
    recentLogs: z.array(reviewLog),
    logSegments: z.array(z.object({name: id, logCount: count})),
    lessonCheckpoints: z.array(
      z.object({
        lessonId: id,
        wordId: id.nullable(),
        missedChecks: z.array(z.object({wordId: id, skill: z.enum(SKILLS)})),
      }),
    ),
    changeCount: count,
    account: z.object({uid: id, email: z.string()}).nullable(),
    backupLink: z
      .object({
        uid: id,
        revision: id,
        lastBackupAt: z.string(),
        changeCount: count,
      })
      .nullable(),
  },
  {
    1: record => ({...record, journalId: null}),
  },
);

export const JOURNAL_FORMAT = defineFormat('journal', 1, {
  journalId: id.nullable(),
  entries: z.array(
    z.object({log: reviewLog, item: reviewItem, date: z.iso.date()}),
  ),
});

export const SNAPSHOT_FORMAT = defineFormat('snapshot', 1, {
  ...progressFields,
  reviewLogs: z.array(reviewLog),
});

export const LOG_SEGMENT_FORMAT = defineFormat('log segment', 1, {
  reviewLogs: z.array(reviewLog),
});

export const RECORDING_INDEX_FORMAT = defineFormat('recording index', 1, {
  recordings: z.array(
    z.object({
      id,
      wordId: id.nullable(),
      romanized: z.string(),
      voiceName: z.string().nullable(),
      filePath: z.string(),
      durationMs: count,
      peaks: z.array(count),
      createdAt: datetime,
    }),
  ),
});
