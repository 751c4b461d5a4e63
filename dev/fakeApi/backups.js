import {nanoid} from 'nanoid/non-secure';

import {createErrorResponse, createJsonResponse} from './responses';

const MAX_SNAPSHOT_BYTES = 32 * 1024 * 1024;

function isValidEnvelope(snapshot) {
  return (
    Number.isInteger(snapshot?.schemaVersion) &&
    [snapshot.lessonProgress, snapshot.reviewItems, snapshot.reviewLogs].every(
      Array.isArray,
    ) &&
    Object.prototype.toString.call(snapshot.settings) === '[object Object]'
  );
}

const getReceipt = ({revision, lastBackupAt}) => ({revision, lastBackupAt});

function createConflictResponse(backup) {
  const {lessonProgress, reviewLogs} = backup.snapshot;
  const details = {
    ...getReceipt(backup),
    lessonCount: lessonProgress.filter(progress => progress?.status === 'done')
      .length,
    reviewCount: reviewLogs.length,
  };
  return createErrorResponse('backup_conflict', {details});
}

/** Replaces the account's backup under a new revision, and returns the receipt. */
export function storeBackup(
  account,
  snapshot,
  lastBackupAt = new Date().toISOString(),
) {
  account.backup = {snapshot, revision: nanoid(), lastBackupAt};
  return getReceipt(account.backup);
}

export function uploadBackup({account, headers, body: snapshot}) {
  const json = JSON.stringify(snapshot);
  if (new TextEncoder().encode(json).length > MAX_SNAPSHOT_BYTES) {
    return createErrorResponse('payload_too_large');
  }
  if (!isValidEnvelope(snapshot)) {
    return createErrorResponse('invalid_snapshot');
  }
  const {backup} = account;
  if (backup && JSON.stringify(backup.snapshot) === json) {
    return createJsonResponse(200, getReceipt(backup));
  }
  if (backup && headers['if-match'] !== `"${backup.revision}"`) {
    return createConflictResponse(backup);
  }
  return createJsonResponse(200, storeBackup(account, snapshot));
}

export function downloadBackup({account}) {
  return account.backup
    ? createJsonResponse(200, account.backup)
    : createErrorResponse('backup_not_found');
}
