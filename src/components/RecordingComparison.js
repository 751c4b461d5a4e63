import {useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {createRecordingClip} from '../domain/audioClip';
import {useAudioPlayback, useReferenceClip} from '../store/useAudioPlayback';
import Button from './Button';
import ClipWaveform from './ClipWaveform';
import CourseVoiceButton from './CourseVoiceButton';

/**
 * The waveforms of the reference clip and of the learner's recording. Each new
 * recording plays once, followed by the reference.
 * @param {object} props
 * @param {import('../domain/types').Utterance} props.utterance
 * @param {import('../domain/types').Recording} props.recording
 */
export default function RecordingComparison({utterance, recording}) {
  const referenceClip = useReferenceClip(utterance);
  const ownClip = createRecordingClip(recording);
  const {playClips} = useAudioPlayback();
  const playBothClips = () => playClips([ownClip, referenceClip]);

  const handleNewRecording = useEffectEvent(playBothClips);
  useEffect(() => {
    handleNewRecording();
  }, [recording.id]);

  return (
    <View style={styles.container}>
      <ClipWaveform clip={referenceClip} />
      <ClipWaveform clip={ownClip} />
      <View style={styles.buttons}>
        <Button
          compact
          pill
          kind="muted"
          icon="swap-vertical"
          label="Play both again"
          onPress={playBothClips}
        />
        <CourseVoiceButton utterance={utterance} kind="muted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', alignItems: 'center', gap: 10},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
