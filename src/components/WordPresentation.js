import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {selectReferenceClip} from '../domain/audioClip';
import {selectWordForm} from '../domain/wordForms';
import {useAppStore} from '../store/AppContext';
import {useAudioPlayback} from '../store/useAudioPlayback';
import AppText from './AppText';
import Bubble from './Bubble';
import FamilyVoiceCredit from './FamilyVoiceCredit';
import PlayButton from './PlayButton';
import RomanizedText from './RomanizedText';
import ScriptDetails from './ScriptDetails';
import SoundsButton from './SoundsButton';
import SpeedButton from './SpeedButton';
import WordFormChips from './WordFormChips';

/**
 * A word with its meaning, forms, audio controls and context line. It belongs
 * in a Panel, with the word's id as its `key`.
 * @param {object} props
 * @param {import('../domain/types').Word} props.word
 * @param {'large' | 'medium'} [props.buttonSize]
 * @param {(form: import('../domain/wordForms').WordForm) => void} [props.onFormChange]
 */
export default function WordPresentation({
  word,
  buttonSize = 'large',
  onFormChange,
}) {
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  const recordings = useAppStore(state => state.recordings);
  const {playClips} = useAudioPlayback();
  const [form, setForm] = useState(selectWordForm(word, speakerForm));
  const {utterance} = form;

  function playUtterance(selectedUtterance) {
    playClips([selectReferenceClip(recordings, selectedUtterance)]);
  }

  function selectForm(selectedForm) {
    setForm(selectedForm);
    onFormChange?.(selectedForm);
    playUtterance(selectedForm.utterance);
  }

  return (
    <>
      <View style={styles.texts}>
        <RomanizedText role="heading" utterance={utterance} />
        <ScriptDetails
          utterance={utterance}
          formalEquivalent={word.formalEquivalent}
        />
        <AppText variant="lead" centered>
          {word.english}
        </AppText>
      </View>
      <WordFormChips word={word} form={form} onChange={selectForm} />
      <View style={styles.controls}>
        <SpeedButton onChange={() => playUtterance(utterance)} />
        <PlayButton utterance={utterance} size={buttonSize} />
        <SoundsButton utterance={utterance} />
      </View>
      <FamilyVoiceCredit utterance={utterance} />
      {word.context && <Bubble style={styles.context}>{word.context}</Bubble>}
    </>
  );
}

const styles = StyleSheet.create({
  texts: {alignSelf: 'stretch', gap: spacing.xs},
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  context: {alignSelf: 'stretch'},
});
