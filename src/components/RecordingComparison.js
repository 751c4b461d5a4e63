import {useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {createRecordingClip} from '../domain/audioClip';
import {useAudioPlayback, useReferenceClip} from '../store/useAudioPlayback';
import Button from './Button';
import ClipWaveform from './ClipWaveform';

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
      <Button
        compact
        pill
        kind="muted"
        icon="swap-vertical"
        label="Play both again"
        onPress={playBothClips}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', alignItems: 'center', gap: 10},
  button: {marginTop: spacing.sm},
});
