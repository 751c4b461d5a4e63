import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import RecordControl from '../../components/RecordControl';
import SectionLabel from '../../components/SectionLabel';
import {spacing} from '../../config/theme';
import {createRecordingClip} from '../../domain/audioClip';
import {findOwnRecording} from '../../domain/recordings';
import {selectWordForm} from '../../domain/wordForms';
import {useAdapters, useAppStore} from '../../store/AppContext';
import {useAudioPlayback} from '../../store/useAudioPlayback';
import {useRecorder} from '../../store/useRecorder';
import SavedRecording from './SavedRecording';

/**
 * The learner's latest recording of `word`, and the controls that replace it.
 * @param {{word: import('../../domain/types').Word}} props
 */
export default function RecordingCard({word}) {
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  const recording = useAppStore(state =>
    findOwnRecording(state.recordings, word.id),
  );
  const recorder = useRecorder();
  const {playClips} = useAudioPlayback();

  async function recordWord() {
    const newRecording = await recorder.startRecording({
      wordId: word.id,
      romanized: selectWordForm(word, speakerForm).utterance.romanized,
      voiceName: null,
    });
    if (newRecording) {
      playClips([createRecordingClip(newRecording)]);
    }
  }

  return (
    <Card style={styles.card}>
      <SectionLabel>Your recording</SectionLabel>
      {recording && !recorder.isActive && (
        <SavedRecording recording={recording} />
      )}
      <RecordAction
        recorder={recorder}
        label={recording ? 'Record again' : 'Record yourself'}
        onRecord={recordWord}
      />
    </Card>
  );
}

function RecordAction({recorder, label, onRecord}) {
  const {systemSettings} = useAdapters();
  if (recorder.isDenied) {
    return (
      <>
        <AppText variant="caption">
          The microphone is off for Bolbol. Turn it on to hear yourself say
          this.
        </AppText>
        <Button
          compact
          pill
          kind="secondary"
          icon="microphone-off"
          label="Open phone settings"
          onPress={() => systemSettings.open()}
        />
      </>
    );
  }
  if (recorder.status === 'idle') {
    return (
      <Button
        compact
        pill
        kind="secondary"
        icon="microphone"
        label={label}
        onPress={onRecord}
      />
    );
  }
  return (
    <RecordControl size="medium" recorder={recorder} onRecord={onRecord} />
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
});
