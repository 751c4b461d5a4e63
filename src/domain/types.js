/**
 * Record types. Datetimes are ISO 8601 UTC strings, `nowMs` is epoch
 * milliseconds, and dates are local `YYYY-MM-DD` strings.
 *
 * @typedef {import('../gen/api').components['schemas']} ApiSchemas
 * @typedef {ApiSchemas['Manifest']} Manifest
 * @typedef {ApiSchemas['Unit']} Unit
 * @typedef {ApiSchemas['Lesson']} Lesson
 * @typedef {ApiSchemas['Word']} Word
 * @typedef {Word | ApiSchemas['InflectedForm'] | ApiSchemas['DialogueLine']} Utterance
 *
 * @typedef {'recognize' | 'produce'} Skill
 * @typedef {'again' | 'hard' | 'good' | 'easy'} Grade
 * @typedef {'new' | 'learning' | 'known'} Strength
 * @typedef {'locked' | 'available' | 'done'} LessonStatus
 */

/**
 * @typedef {object} ReviewItem
 * @property {string} id `<wordId>:<skill>`.
 * @property {string} wordId
 * @property {Skill} skill
 * @property {'new' | 'learning' | 'review'} state
 * @property {number} ease
 * @property {number} intervalDays
 * @property {string} dueAt
 * @property {number} reps
 * @property {number} lapses
 * @property {Grade | null} lastGrade
 */

/**
 * @typedef {object} ReviewLog
 * @property {string} id
 * @property {string} reviewItemId
 * @property {Grade} grade
 * @property {string} reviewedAt
 * @property {number} elapsedMs
 */

/**
 * Stored for done lessons only; the other statuses are derived.
 *
 * @typedef {object} LessonProgress
 * @property {string} lessonId
 * @property {'done'} status
 * @property {string} completedAt
 */

/**
 * The position at which an interrupted lesson resumes.
 *
 * @typedef {object} LessonCheckpoint
 * @property {string} lessonId
 * @property {string | null} wordId Null when only the missed checks remain.
 * @property {{wordId: string, skill: Skill}[]} missedChecks
 */

/**
 * @typedef {object} Settings
 * @property {boolean} reminderOn
 * @property {string} reminderTime `HH:mm`.
 * @property {boolean} autoplay
 * @property {0.75 | 1} playbackRate
 * @property {'man' | 'woman' | null} speakerForm Null until the learner chooses.
 * @property {boolean} showArabicScript
 * @property {boolean} autoBackup
 * @property {number} streakDays
 * @property {string | null} lastActiveDate
 */

/**
 * The last backup that this phone uploaded or restored.
 *
 * @typedef {object} BackupLink
 * @property {string} uid The account that owns the backup.
 * @property {string} revision
 * @property {string} lastBackupAt
 * @property {number} changeCount The record's `changeCount` that the backup contains.
 */

/**
 * The result of one grade. Applying it depends on no formula and no time zone.
 *
 * @typedef {object} GradeEntry
 * @property {ReviewLog} log
 * @property {ReviewItem} item The item after the grade.
 * @property {string} date The local date of the grade.
 */

/**
 * The learner's whole state, except recordings and archived logs.
 *
 * @typedef {object} LearnerRecord
 * @property {number} schemaVersion
 * @property {string | null} journalId Names the journal that extends the stored record.
 * @property {LessonProgress[]} lessonProgress
 * @property {ReviewItem[]} reviewItems
 * @property {Settings} settings
 * @property {Record<string, {reviewCount: number, sessionCount: number}>} dailyActivity By date.
 * @property {string[]} starredWordIds
 * @property {string[]} unpresentedWordIds Added by a content update and not yet shown.
 * @property {ReviewLog[]} recentLogs Oldest first.
 * @property {{name: string, logCount: number}[]} logSegments Older logs, oldest first.
 * @property {LessonCheckpoint[]} lessonCheckpoints
 * @property {number} changeCount Increments with each change of progress.
 * @property {{uid: string, email: string} | null} account
 * @property {BackupLink | null} backupLink
 */

/**
 * @typedef {object} Recording
 * @property {string} id
 * @property {string | null} wordId Null for a dialogue line.
 * @property {string} romanized The text that was recorded.
 * @property {string | null} voiceName A family voice, or null for the learner.
 * @property {string} filePath Relative to the app's directory.
 * @property {number} durationMs
 * @property {number[]} peaks
 * @property {string} createdAt
 */

export {};
