import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {listWordForms} from '../domain/wordForms';
import {useAppStore} from '../store/AppContext';
import AppText from './AppText';
import Button from './Button';
import FamilyVoiceCredit from './FamilyVoiceCredit';
import {formatPerson} from './formatText';
import Mascot from './Mascot';
import Panel from './Panel';
import PlayButton from './PlayButton';
import RomanizedText from './RomanizedText';
import StepLayout from './StepLayout';
import useAnnouncement from './useAnnouncement';
import useIsShortScreen from './useIsShortScreen';

const QUESTION = 'Which form is yours?';

/** Stores the `speakerForm` setting, with the two forms of `word` as the example. */
export default function SpeakerFormQuestion({word}) {
  const updateSettings = useAppStore(state => state.updateSettings);
  const isShortScreen = useIsShortScreen();
  const forms = listWordForms(word);
  useAnnouncement(QUESTION);

  return (
    <StepLayout
      footer={forms.map(({person}) => (
        <Button
          key={person}
          label={`Speak as a ${person}`}
          onPress={() => updateSettings({speakerForm: person})}
        />
      ))}>
      <Panel>
        {!isShortScreen && <Mascot pose="listening" size={104} />}
        <AppText role="heading" variant="title" centered>
          {QUESTION}
        </AppText>
        <AppText centered>
          Some words, like “{word.english}”, change with the speaker.
        </AppText>
        <View style={styles.examples}>
          {forms.map(form => (
            <View key={form.person} style={styles.example}>
              <PlayButton utterance={form.utterance} size="small" />
              <View style={styles.texts}>
                <RomanizedText utterance={form.utterance} size="medium" />
                <AppText variant="caption">{formatPerson(form)}</AppText>
                <FamilyVoiceCredit inline utterance={form.utterance} />
              </View>
            </View>
          ))}
        </View>
        <AppText variant="caption" centered>
          You can change this in Settings.
        </AppText>
      </Panel>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  examples: {maxWidth: '100%', gap: spacing.md},
  example: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flexShrink: 1},
});
