import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {showToast} from '../../components/AppToast';
import Button from '../../components/Button';
import ClipWaveform from '../../components/ClipWaveform';
import Dialog from '../../components/Dialog';
import IconButton from '../../components/IconButton';
import {createRecordingClip} from '../../domain/audioClip';
import {useAppStore} from '../../store/AppContext';

/**
 * Plays a recording, and deletes it after a confirmation.
 * @param {{recording: import('../../domain/types').Recording}} props
 */
export default function SavedRecording({recording}) {
  const deleteRecordings = useAppStore(state => state.deleteRecordings);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteRecording() {
    setIsConfirming(false);
    try {
      await deleteRecordings([recording.id]);
    } catch {
      showToast({
        tone: 'error',
        title: 'Couldn’t delete your recording',
        onRetry: deleteRecording,
      });
    }
  }

  return (
    <>
      <ClipWaveform
        clip={createRecordingClip(recording)}
        title={null}
        durationMs={undefined}
        style={styles.waveform}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label="Delete your recording"
            color="link"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <Dialog
        visible={isConfirming}
        tone="error"
        icon="trash-can-outline"
        title="Delete your recording?"
        text="It’s only on this phone, so it can’t be brought back."
        onClose={() => setIsConfirming(false)}
        actions={
          <Button kind="danger" label="Delete" onPress={deleteRecording} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  waveform: {paddingHorizontal: 10},
});
