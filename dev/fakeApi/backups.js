import {nanoid} from 'nanoid/non-secure';

import {createErrorResponse, createJsonResponse} from './responses';

function isValidEnvelope(snapshot) {
  return (
    Number.isInteger(snapshot?.schemaVersion) &&
    [snapshot.lessonProgress, snapshot.reviewItems, snapshot.reviewLogs].every(
      Array.isArray,
    ) &&
    typeof snapshot.settings === 'object' &&
    snapshot.settings !== null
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
  if (!isValidEnvelope(snapshot)) {
    return createErrorResponse('invalid_snapshot');
  }
  const {backup} = account;
  if (backup && JSON.stringify(backup.snapshot) === JSON.stringify(snapshot)) {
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
