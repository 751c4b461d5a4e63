import {StyleSheet, View} from 'react-native';

import TapGuard from '../../components/TapGuard';
import {spacing} from '../../config/theme';
import BilingualButton from './BilingualButton';
import {LABELS} from './bilingualText';

/**
 * Two secondary buttons above the main one, which goes from Record to Stop to
 * Next without moving.
 */
export default function RecordingActions({
  recorder,
  hasRecording,
  isFirst,
  isLast,
  onRecord,
  onListen,
  onPrevious,
  onNext,
}) {
  const secondaryActions = hasRecording
    ? [
        {label: LABELS.listen, icon: 'volume-high', onPress: onListen},
        {label: LABELS.redo, icon: 'microphone', onPress: onRecord},
      ]
    : [
        {
          label: LABELS.previous,
          icon: 'undo',
          onPress: onPrevious,
          disabled: isFirst,
        },
        {label: LABELS.skip, icon: 'skip-next', onPress: onNext},
      ];

  function getMainAction() {
    if (recorder.isActive) {
      return {
        label: LABELS.stop,
        icon: 'stop',
        fill: 'gold',
        disabled: recorder.status === 'starting',
        onPress: recorder.stopRecording,
      };
    }
    if (hasRecording) {
      const label = isLast ? LABELS.finish : LABELS.next;
      return {label, icon: 'check-bold', fill: 'green', onPress: onNext};
    }
    const label = LABELS.record;
    return {label, icon: 'microphone', fill: 'coral', onPress: onRecord};
  }

  const mainAction = getMainAction();
  return (
    <TapGuard phase={mainAction.label.english} style={styles.actions}>
      <View style={styles.row}>
        {secondaryActions.map(action => (
          <BilingualButton
            key={action.label.english}
            {...action}
            disabled={recorder.isActive || action.disabled}
          />
        ))}
      </View>
      <BilingualButton {...mainAction} />
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.md},
  row: {flexDirection: 'row', gap: spacing.md},
});
