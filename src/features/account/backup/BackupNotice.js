import {useNavigation} from '@react-navigation/native';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import {isBackupIdentical} from '../../../domain/backup';
import {hasProgress} from '../../../domain/learnerRecord';
import {useAppStore} from '../../../store/AppContext';
import {describeError} from '../describeError';
import {formatLastBackup, formatProgressCounts} from './formatBackup';
import {useBackupActions} from './useBackupActions';

/** Home's restore offer, or what the backup needs from the learner. */
export default function BackupNotice() {
  const navigation = useNavigation();
  const notice = useAppStore(state => state.backupNotice);
  const isPhoneEmpty = useAppStore(state => !hasProgress(state.record));
  const isIdentical = useAppStore(
    ({record, backupNotice}) =>
      backupNotice?.kind === 'backup_found' &&
      isBackupIdentical(record, backupNotice.summary),
  );
  const isBusy = useAppStore(state => state.backupOperation !== null);
  const checkForBackup = useAppStore(state => state.checkForBackup);
  const dismissBackupNotice = useAppStore(state => state.dismissBackupNotice);
  const {startBackup, startRestore} = useBackupActions();

  function describeFoundBackup(summary) {
    if (isPhoneEmpty) {
      return {
        icon: 'cloud-download-outline',
        title: 'Restore your progress?',
        text: `${formatProgressCounts(summary)}. ${formatLastBackup(summary.lastBackupAt, Date.now())}.`,
        actionLabel: 'Restore',
        onAction: () => startRestore(summary.revision),
      };
    }
    if (isIdentical) {
      return {
        icon: 'cloud-check-outline',
        title: 'Resume your backups',
        text: 'Your backup has the same progress as this phone.',
        actionLabel: 'Back up now',
        onAction: () => startBackup(summary.revision),
      };
    }
    return {
      icon: 'cloud-sync-outline',
      title: 'Your backup is different',
      text: `It has ${formatProgressCounts(summary)}. Restore it, or keep this phone’s progress.`,
      actionLabel: 'Compare',
      onAction: () => navigation.navigate('BackupChoice', {summary}),
    };
  }

  function describeNotice({kind, summary, errorCode}) {
    switch (kind) {
      case 'backup_found':
        return describeFoundBackup(summary);
      case 'session_expired':
        return {
          icon: 'account-alert-outline',
          title: 'Sign in again to back up',
          text: 'Your progress is still on this phone.',
          actionLabel: 'Sign in',
          onAction: () => navigation.navigate('SignIn'),
        };
      case 'no_backup':
        return {
          icon: 'cloud-upload-outline',
          title: 'Keep your progress safe',
          text: 'Your account has no backup yet.',
          actionLabel: 'Back up now',
          onAction: () => startBackup(),
        };
      case 'check_failed':
        return {
          ...describeFailure('We couldn’t check for a backup', errorCode),
          onAction: checkForBackup,
        };
      default:
        return {
          ...describeFailure('Your progress isn’t backed up', errorCode),
          onAction: () => startBackup(),
        };
    }
  }

  if (notice === null) {
    return null;
  }
  const {actionLabel, onAction, ...message} = describeNotice(notice);
  return (
    <Notice
      {...message}
      actions={
        <>
          <Button
            compact
            kind="secondary"
            label="Not now"
            onPress={dismissBackupNotice}
          />
          <Button
            compact
            label={actionLabel}
            loading={isBusy}
            onPress={onAction}
          />
        </>
      }
    />
  );
}

function describeFailure(title, errorCode) {
  const cause = describeError({code: errorCode});
  return {
    icon: 'cloud-alert',
    title,
    text: `${cause.title}. ${cause.text}`,
    actionLabel: 'Try again',
  };
}
