/** A backup or restore that the app itself refused. */
export class BackupError extends Error {
  /**
   * @param {'no_progress' | 'unreadable_logs' | 'backup_not_found' | 'backup_conflict'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
    /** @type {import('../domain/backup').BackupSummary | null} For a conflict, as in ApiError. */
    this.details = null;
  }
}
