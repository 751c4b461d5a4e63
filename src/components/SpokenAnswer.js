import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {createRecordingClip} from '../domain/audioClip';
import {useAutoplay, useReferenceClip} from '../store/useAudioPlayback';
import ClipButton from './ClipButton';
import FamilyVoiceCredit from './FamilyVoiceCredit';
import RomanizedText from './RomanizedText';
import ScriptDetails from './ScriptDetails';
import useAnnouncement from './useAnnouncement';
import useIsShortScreen from './useIsShortScreen';

/**
 * The revealed answer of a speaking question, which plays on mount.
 * @param {object} props
 * @param {import('../domain/types').Word} props.word
 * @param {import('../domain/wordForms').WordForm} props.form
 * @param {import('../domain/types').Recording | null} props.recording
 */
export default function SpokenAnswer({word, form: {utterance}, recording}) {
  const referenceClip = useReferenceClip(utterance);
  const isShortScreen = useIsShortScreen();
  useAutoplay(referenceClip);
  useAnnouncement(`The answer is ${utterance.romanized}`);

  return (
    <>
      <RomanizedText
        utterance={utterance}
        size={isShortScreen ? 'large' : 'hero'}
      />
      <ScriptDetails
        utterance={utterance}
        formalEquivalent={word.formalEquivalent}
      />
      <View style={styles.clips}>
        <ClipButton
          clip={referenceClip}
          kind="primary"
          icon="volume-high"
          label="Listen"
        />
        {recording && (
          <ClipButton clip={createRecordingClip(recording)} label="Your take" />
        )}
      </View>
      <FamilyVoiceCredit utterance={utterance} />
    </>
  );
}

const styles = StyleSheet.create({
  clips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
