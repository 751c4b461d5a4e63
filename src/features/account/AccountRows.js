import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ActivityIndicator} from 'react-native';

import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import {useTheme} from '../../config/theme';
import {hasChangesSinceBackup} from '../../domain/backup';
import {useAppStore} from '../../store/AppContext';
import {formatLastBackup} from './backup/formatBackup';
import {useBackupActions} from './backup/useBackupActions';

/** The account section of Settings. */
export default function AccountRows() {
  const navigation = useNavigation();
  const account = useAppStore(state => state.record.account);
  const isSessionExpired = useAppStore(state => state.isSessionExpired);

  if (account !== null && !isSessionExpired) {
    return <SignedInRows email={account.email} />;
  }
  return (
    <ListGroup>
      <ListRow
        chevron
        icon="login"
        title={account ? 'Sign in again' : 'Sign in'}
        subtitle={
          account
            ? 'Backups are paused until you do'
            : 'Back up or restore your progress'
        }
        onPress={() => navigation.navigate('SignIn')}
      />
      {account && <SignOutRow email={account.email} />}
    </ListGroup>
  );
}

function SignedInRows({email}) {
  const {colors} = useTheme();
  const backupLink = useAppStore(state => state.record.backupLink);
  const autoBackup = useAppStore(state => state.record.settings.autoBackup);
  const backupOperation = useAppStore(state => state.backupOperation);
  const updateSettings = useAppStore(state => state.updateSettings);
  const {startBackup, openBackupChoice} = useBackupActions();

  function getTransferRowProps(isRunning) {
    return {
      disabled: backupOperation !== null,
      'aria-busy': isRunning,
      chevron: !isRunning,
      accessory: isRunning && (
        <ActivityIndicator aria-hidden color={colors.link} />
      ),
    };
  }

  const isUploading = backupOperation === 'upload';
  return (
    <ListGroup>
      <ListRow
        icon="cloud-upload-outline"
        title="Back up now"
        subtitle={
          isUploading
            ? 'Backing up…'
            : formatLastBackup(backupLink?.lastBackupAt ?? null, Date.now())
        }
        onPress={() => startBackup()}
        {...getTransferRowProps(isUploading)}
      />
      <SwitchRow
        icon="cloud-sync-outline"
        title="Automatic backup"
        subtitle="Once a day, on Wi-Fi"
        value={autoBackup}
        onChange={value => updateSettings({autoBackup: value})}
      />
      <ListRow
        icon="cloud-download-outline"
        title="Restore"
        onPress={openBackupChoice}
        {...getTransferRowProps(backupOperation !== null && !isUploading)}
      />
      <SignOutRow email={email} />
    </ListGroup>
  );
}

function SignOutRow({email}) {
  const signOut = useAppStore(state => state.signOut);
  const hasChanges = useAppStore(state => hasChangesSinceBackup(state.record));
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    setIsConfirming(false);
    signOut();
  }

  return (
    <>
      <ListRow
        icon="logout"
        title="Sign out"
        subtitle={email}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming}
        icon="logout"
        title="Sign out?"
        text={
          hasChanges
            ? 'Your progress stays on this phone, but the latest of it isn’t backed up.'
            : 'Your progress stays on this phone. Backups stop until you sign in again.'
        }
        actions={<Button label="Yes, sign out" onPress={confirmSignOut} />}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
