import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Confetti from '../../components/Confetti';
import Divider from '../../components/Divider';
import Mascot from '../../components/Mascot';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import TapGuard from '../../components/TapGuard';
import useIsShortScreen from '../../components/useIsShortScreen';
import {spacing} from '../../config/theme';
import BilingualLabel from './BilingualLabel';
import {MESSAGES} from './bilingualText';

/** Thanks the relative, then tells the learner what was recorded. */
export default function SessionEnding({
  voiceName,
  recordedCount,
  promptCount,
  onChooseLesson,
  onDone,
}) {
  const isShortScreen = useIsShortScreen();
  const hasRecordings = recordedCount > 0;
  return (
    <Screen
      footer={
        <TapGuard style={styles.actions}>
          <Button
            kind="secondary"
            label="Record another lesson"
            onPress={onChooseLesson}
          />
          <Button label="Done" onPress={onDone} />
        </TapGuard>
      }>
      <Panel style={isShortScreen && styles.compactPanel}>
        <View style={styles.hero}>
          {hasRecordings && <Confetti />}
          <Mascot
            pose={hasRecordings ? 'celebrating' : 'default'}
            size={isShortScreen ? 72 : 156}
          />
        </View>
        <BilingualLabel
          role="heading"
          text={MESSAGES.thanks}
          fontSize={isShortScreen ? 28 : 40}
        />
        <BilingualLabel text={MESSAGES.returnPhone} />
        <Divider />
        <AppText centered>
          {hasRecordings
            ? `${voiceName} recorded ${recordedCount} of ${promptCount} phrases. You’ll hear them in lessons, reviews and flashcards.`
            : 'Every phrase was skipped, so nothing was saved.'}
        </AppText>
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.md},
  compactPanel: {gap: spacing.sm, padding: spacing.md},
  hero: {alignSelf: 'stretch', alignItems: 'center'},
});
