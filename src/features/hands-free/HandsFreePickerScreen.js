import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Mascot from '../../components/Mascot';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import useIsNarrowLayout from '../../components/useIsNarrowLayout';
import {spacing} from '../../config/theme';
import {DeckList, ShuffleSwitch} from '../flashcards';

const MASCOT_MINIMUM_WIDTH = 340;

export default function HandsFreePickerScreen({navigation}) {
  const [isShuffled, setIsShuffled] = useState(false);
  const hasMascot = !useIsNarrowLayout(MASCOT_MINIMUM_WIDTH);

  return (
    <Screen
      header={<ScreenHeader title="Hands-free" onBack={navigation.goBack} />}>
      <Card style={styles.introduction}>
        {hasMascot && <Mascot pose="listening" size={88} />}
        <View style={styles.texts}>
          <AppText variant="subheading">Listen and repeat</AppText>
          <AppText variant="caption">
            Pick a deck and put the phone down. Each word plays twice, with time
            to say it in between.
          </AppText>
        </View>
      </Card>
      <ShuffleSwitch value={isShuffled} onChange={setIsShuffled} />
      <DeckList
        onSelect={deckId =>
          navigation.navigate('HandsFree', {deckId, isShuffled})
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: spacing.xs},
});
