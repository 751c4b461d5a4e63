import {useState} from 'react';

import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useAppStore} from '../../store/AppContext';

const MESSAGES = {
  unreadable: {
    icon: 'folder-alert-outline',
    title: 'Your progress didn’t open',
    text: 'Nothing has been changed or deleted. Try again, or restart your phone.',
  },
  newer_version: {
    icon: 'update',
    title: 'Update Bolbol to continue',
    text: 'Your progress was saved by a newer version of the app. It will open after you update.',
  },
};

/** Replaces the app while the stored record cannot be read. */
export default function RecoveryScreen() {
  const launchStatus = useAppStore(state => state.launchStatus);
  const loadStoredState = useAppStore(state => state.loadStoredState);
  const resetAllProgress = useAppStore(state => state.resetAllProgress);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={loadStoredState} />
          <Button
            kind="dangerText"
            label="Start over"
            onPress={() => setIsConfirming(true)}
          />
        </>
      }>
      <StateView {...MESSAGES[launchStatus]} />
      <Dialog
        visible={isConfirming}
        tone="error"
        icon="delete-outline"
        title="Start over?"
        text="This deletes the lessons, reviews and recordings on this phone. If you have a backup, you can sign in afterwards and restore it."
        actions={
          <Button
            kind="danger"
            label="Delete and start over"
            onPress={resetAllProgress}
          />
        }
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
