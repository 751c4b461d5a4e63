import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import Confetti from '../../components/Confetti';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import TapGuard from '../../components/TapGuard';
import {spacing} from '../../config/theme';

/**
 * @param {object} props
 * @param {string} props.text
 * @param {() => void} props.onRestart
 * @param {React.ReactNode} [props.extraAction] A button above "Go again".
 */
export default function DeckCompleteView({text, onRestart, extraAction}) {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <TapGuard style={styles.actions}>
          {extraAction}
          <Button
            kind="secondary"
            icon="replay"
            label="Go again"
            onPress={onRestart}
          />
          <Button label="Done" onPress={navigation.goBack} />
        </TapGuard>
      }>
      <View style={styles.celebration}>
        <Confetti style={styles.confetti} />
        <StateView pose="celebrating" title="Deck complete!" text={text} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.md},
  celebration: {flexGrow: 1},
  confetti: {bottom: '55%'},
});
