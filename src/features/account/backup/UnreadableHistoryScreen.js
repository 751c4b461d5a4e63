import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../store/AppContext';
import {useBackupActions} from './useBackupActions';

/** Asks before a backup omits the log segments that cannot be read. */
export default function UnreadableHistoryScreen({navigation}) {
  const discardUnreadableLogs = useAppStore(
    state => state.discardUnreadableLogs,
  );
  const {isPending, startBackup} = useBackupActions({
    onTransferred: navigation.goBack,
  });

  async function backUpReadableLogs() {
    await discardUnreadableLogs();
    await startBackup();
  }

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <Button
          label="Back up without it"
          loading={isPending}
          onPress={backUpReadableLogs}
        />
      }>
      <StateView
        icon="history"
        title="Some history didn’t open"
        text="Backing up drops the damaged answers for good. Your lessons, streak and review dates are fine."
      />
    </Screen>
  );
}
