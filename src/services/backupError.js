/** A backup or restore that the app itself refused. */
export class BackupError extends Error {
  /**
   * @param {'no_progress' | 'unreadable_logs' | 'backup_not_found' | 'backup_conflict'} code
   * @param {string} message
   * @param {import('../domain/backup').BackupSummary | null} [details] For a conflict, as in ApiError.
   */
  constructor(code, message, details = null) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
    this.details = details;
  }
}
