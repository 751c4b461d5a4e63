import {StyleSheet} from 'react-native';

import Button from '../../components/Button';
import Confetti from '../../components/Confetti';
import {formatCount} from '../../components/formatText';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import TapGuard from '../../components/TapGuard';
import {spacing} from '../../config/theme';

/** Closes a role-play, and offers the other role. */
export default function DialogueEnding({
  dialogue,
  roleIndex,
  onSwapRoles,
  onDone,
}) {
  const ownLines = dialogue.lines.filter(line => line.roleIndex === roleIndex);
  return (
    <Screen
      footer={
        <TapGuard style={styles.actions}>
          <Button
            kind="secondary"
            icon="swap-horizontal"
            label="Swap roles"
            onPress={onSwapRoles}
          />
          <Button label="Done" onPress={onDone} />
        </TapGuard>
      }>
      <Confetti style={styles.confetti} />
      <StateView
        pose="celebrating"
        title="You held a conversation!"
        text={`You said ${formatCount(ownLines.length, 'line')} of “${dialogue.title}” in Egyptian. Now try it with someone you know.`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.md},
  confetti: {bottom: '55%'},
});
