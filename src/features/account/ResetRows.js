import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import {hasChangesSinceBackup} from '../../domain/backup';
import {useAppStore} from '../../store/AppContext';
import ResetDialog from './ResetDialog';

function describeReset(record) {
  const loss =
    'This deletes the lessons, reviews, streak, settings and recordings on this phone, family voices included.';
  if (record.account === null) {
    return `${loss} It can’t be undone.`;
  }
  return hasChangesSinceBackup(record)
    ? `${loss} You’ll be signed out. Your latest progress isn’t backed up.`
    : `${loss} You’ll be signed out, and your backup stays.`;
}

/** The section of Settings that resets the phone or deletes the account. */
export default function ResetRows() {
  const navigation = useNavigation();
  const hasAccount = useAppStore(state => state.record.account !== null);
  const resetText = useAppStore(state => describeReset(state.record));
  const resetAllProgress = useAppStore(state => state.resetAllProgress);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          danger
          icon="restart"
          title="Reset all progress"
          onPress={() => setIsConfirming(true)}
        />
        {hasAccount && (
          <ListRow
            danger
            icon="trash-can-outline"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ListGroup>
      <ResetDialog
        visible={isConfirming}
        title="Reset all progress?"
        text={resetText}
        confirmLabel="Reset everything"
        onConfirm={resetAllProgress}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
