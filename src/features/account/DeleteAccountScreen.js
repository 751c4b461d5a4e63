import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {showToast} from '../../components/AppToast';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import ListGroup from '../../components/ListGroup';
import Mascot from '../../components/Mascot';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SwitchRow from '../../components/SwitchRow';
import useIsShortScreen from '../../components/useIsShortScreen';
import {useAppStore} from '../../store/AppContext';
import ResetDialog from './ResetDialog';
import {useAccountAction} from './useAccountAction';

export default function DeleteAccountScreen({navigation}) {
  const email = useAppStore(state => state.record.account?.email);
  const deleteAccount = useAppStore(state => state.deleteAccount);
  const [shouldResetProgress, setShouldResetProgress] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const {isPending, runAction} = useAccountAction();
  const isShortScreen = useIsShortScreen();
  const closeDialog = () => setIsConfirming(false);

  function startDeletion() {
    closeDialog();
    runAction(async () => {
      await deleteAccount({shouldResetProgress});
      showToast({title: 'Account deleted'});
      // A reset replaces the whole stack, which opens Welcome by itself.
      if (!shouldResetProgress && navigation.isFocused()) {
        navigation.goBack();
      }
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Delete account" onBack={navigation.goBack} />
      }
      footer={
        <Button
          kind="danger"
          label="Delete my account"
          loading={isPending}
          onPress={() => setIsConfirming(true)}
        />
      }>
      {!isShortScreen && <Mascot pose="asleep" style={styles.mascot} />}
      <Notice
        tone="error"
        announced={false}
        icon="cloud-off-outline"
        title="Deletes your account and backup"
        text={email}
      />
      {shouldResetProgress ? (
        <Notice
          tone="error"
          icon="cellphone-remove"
          title="Also deletes this phone’s progress"
          text="Lessons, reviews, streak and recordings."
        />
      ) : (
        <Notice
          tone="success"
          icon="cellphone-check"
          title="Keeps this phone’s progress"
          text="You can keep learning without an account."
        />
      )}
      <ListGroup>
        <SwitchRow
          icon="restart"
          title="Also reset all progress"
          value={shouldResetProgress}
          disabled={isPending}
          onChange={setShouldResetProgress}
        />
      </ListGroup>
      <Dialog
        visible={isConfirming && !shouldResetProgress}
        tone="error"
        icon="trash-can-outline"
        title="Delete your account?"
        text="Your account and its backup can’t be brought back."
        actions={
          <Button
            kind="danger"
            label="Delete for good"
            onPress={startDeletion}
          />
        }
        onClose={closeDialog}
      />
      <ResetDialog
        visible={isConfirming && shouldResetProgress}
        title="Delete everything?"
        text="Your account, its backup and all progress and recordings on this phone can’t be brought back."
        confirmLabel="Delete everything"
        onConfirm={startDeletion}
        onClose={closeDialog}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mascot: {alignSelf: 'center'},
});
