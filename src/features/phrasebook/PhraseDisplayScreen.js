import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import PlayButton from '../../components/PlayButton';
import RemovedContentScreen from '../../components/RemovedContentScreen';
import RomanizedText from '../../components/RomanizedText';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StarButton from '../../components/StarButton';
import WordFormChips from '../../components/WordFormChips';
import {spacing} from '../../config/theme';
import {listWordForms, selectWordForm} from '../../domain/wordForms';
import {useAppStore} from '../../store/AppContext';
import useKeepAwake from '../../store/useKeepAwake';
import FittedArabicText from './FittedArabicText';

/** Fills the screen with a phrase's Arabic script. Route params: `{wordId}`. */
export default function PhraseDisplayScreen({navigation, route}) {
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  const word = useAppStore(state =>
    state.course.wordsById.get(route.params.wordId),
  );
  const [selectedPerson, setSelectedPerson] = useState(null);

  useKeepAwake();

  if (!word) {
    return <RemovedContentScreen onBack={navigation.goBack} />;
  }
  const form =
    listWordForms(word).find(({person}) => person === selectedPerson) ??
    selectWordForm(word, speakerForm);
  const {utterance} = form;

  return (
    <Screen
      body="fixed"
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          trailing={<StarButton word={word} />}
        />
      }
      footer={
        <>
          <WordFormChips
            word={word}
            form={form}
            onChange={({person}) => setSelectedPerson(person)}
          />
          <View style={styles.caption}>
            <View style={styles.texts}>
              <RomanizedText
                role="heading"
                size="medium"
                utterance={utterance}
                maxFontSizeMultiplier={1.5}
              />
              <AppText maxFontSizeMultiplier={1.5}>{word.english}</AppText>
            </View>
            <PlayButton size="medium" utterance={utterance} />
          </View>
        </>
      }>
      <Panel style={styles.panel}>
        <FittedArabicText
          key={utterance.arabicScript}
          text={utterance.arabicScript}
        />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {padding: spacing.md},
  caption: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
