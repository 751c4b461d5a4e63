import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import StateView from '../../../components/StateView';
import {spacing} from '../../../config/theme';
import {
  hasChangesSinceBackup,
  hasProgressOutsideBackup,
  needsSecondConfirmation,
  selectNewerSource,
  summarizeRecord,
} from '../../../domain/backup';
import {hasProgress} from '../../../domain/learnerRecord';
import {useAppStore} from '../../../store/AppContext';
import {formatProgressCounts} from './formatBackup';
import ProgressOption from './ProgressOption';
import {useBackupActions} from './useBackupActions';

function describeChoice(keptSource, phoneSummary, backupSummary) {
  const phoneCounts = formatProgressCounts(phoneSummary);
  const backupCounts = formatProgressCounts(backupSummary);
  if (keptSource === 'backup') {
    return {
      actionLabel: 'Restore the backup',
      warningTitle: 'Replace this phone’s progress?',
      warningText: `This phone (${phoneCounts}) has progress that isn’t in your backup (${backupCounts}). It will be lost for good.`,
      confirmationLabel: 'Replace and restore',
    };
  }
  return {
    actionLabel: 'Back up this phone',
    warningTitle: 'Replace your backup?',
    warningText: `Your backup (${backupCounts}) has progress that isn’t on this phone (${phoneCounts}). It will be lost for good.`,
    confirmationLabel: 'Replace backup',
  };
}

/** Confirms a restore, and resolves a conflict. Its route has the backup's `summary`. */
export default function BackupChoiceScreen({navigation, route}) {
  const {summary} = route.params;
  const record = useAppStore(state => state.record);
  const [keptSource, setKeptSource] = useState(() =>
    selectNewerSource(record, summary),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const {isPending, startBackup, startRestore} = useBackupActions({
    onTransferred: navigation.goBack,
  });
  const phoneSummary = summarizeRecord(record);
  const choice = describeChoice(keptSource, phoneSummary, summary);

  function applyChoice() {
    setIsConfirming(false);
    const startTransfer = keptSource === 'backup' ? startRestore : startBackup;
    startTransfer(summary.revision);
  }

  function handleActionPress() {
    if (needsSecondConfirmation(record, summary, keptSource)) {
      setIsConfirming(true);
    } else {
      applyChoice();
    }
  }

  function getRadioProps(source) {
    return {
      source,
      selected: keptSource === source,
      onSelect: () => !isPending && setKeptSource(source),
    };
  }

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <Button
          label={choice.actionLabel}
          loading={isPending}
          onPress={handleActionPress}
        />
      }>
      {hasProgress(record) ? (
        <>
          <AppText role="heading" variant="title">
            Which progress do you want to keep?
          </AppText>
          <View
            role="radiogroup"
            aria-label="Progress to keep"
            style={styles.options}>
            <ProgressOption summary={summary} {...getRadioProps('backup')} />
            <ProgressOption
              summary={phoneSummary}
              warning={
                hasChangesSinceBackup(record) &&
                hasProgressOutsideBackup(record, summary) &&
                'Has progress that was never backed up'
              }
              {...getRadioProps('phone')}
            />
          </View>
          <AppText centered variant="caption">
            The one you choose replaces the other. Your recordings stay either
            way.
          </AppText>
        </>
      ) : (
        <StateView
          icon="cloud-download-outline"
          title="Restore your progress?"
          text="Your lessons, reviews, streak and settings come to this phone.">
          <ProgressOption source="backup" summary={summary} />
        </StateView>
      )}
      <Dialog
        visible={isConfirming}
        tone="error"
        icon="alert-outline"
        title={choice.warningTitle}
        text={choice.warningText}
        actions={
          <Button
            kind="danger"
            label={choice.confirmationLabel}
            onPress={applyChoice}
          />
        }
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.section},
});
