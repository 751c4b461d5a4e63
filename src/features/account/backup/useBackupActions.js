import {useNavigation} from '@react-navigation/native';

import {showToast} from '../../../components/AppToast';
import {useAppStore} from '../../../store/AppContext';
import {useAccountAction} from '../useAccountAction';

/**
 * The backup actions that the learner starts, with their messages.
 *
 * @param {{onTransferred?: () => void}} [options] Called after a backup or a
 *   restore, if the screen is still in front.
 */
export function useBackupActions({onTransferred} = {}) {
  const navigation = useNavigation();
  const backUpNow = useAppStore(state => state.backUpNow);
  const restoreBackup = useAppStore(state => state.restoreBackup);
  const fetchBackupSummary = useAppStore(state => state.fetchBackupSummary);
  const changeCount = useAppStore(state => state.record.changeCount);
  const {isPending, runAction} = useAccountAction();

  function runTransfer(transfer, successTitle) {
    return runAction(async () => {
      await transfer();
      showToast({title: successTitle});
      if (navigation.isFocused()) {
        onTransferred?.();
      }
    });
  }

  return {
    isPending,

    /** @param {string} [revision] The backup that the learner agreed to replace. */
    startBackup: revision =>
      runTransfer(() => backUpNow({revision}), 'Progress backed up'),

    /** A retry passes this render's `changeCount`, so it cannot replace later progress. */
    startRestore: revision =>
      runTransfer(
        () => restoreBackup({revision, changeCount}),
        'Progress restored',
      ),

    openBackupChoice: () =>
      runAction(async () => {
        const summary = await fetchBackupSummary();
        if (navigation.isFocused()) {
          navigation.navigate('BackupChoice', {summary});
        }
      }),
  };
}
