import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import AppText from './AppText';
import LiveWaveform from './LiveWaveform';
import SpeakerButton from './SpeakerButton';
import useAnnouncement from './useAnnouncement';

const FAILURE_TEXT = 'That didn’t record. Try again.';
const STATUS_CAPTIONS = {starting: 'One moment…', failed: FAILURE_TEXT};

/**
 * The round record button, with the live waveform or a caption below it. It is
 * disabled until the microphone has opened.
 * @param {object} props
 * @param {ReturnType<import('../store/useRecorder').useRecorder>} props.recorder
 * @param {() => void} props.onRecord Calls `recorder.startRecording`.
 * @param {string} [props.caption] Shown while idle.
 * @param {'large' | 'medium'} [props.size]
 */
export default function RecordControl({
  recorder,
  onRecord,
  caption = 'Tap, then say it',
  size,
}) {
  const isRecording = recorder.status === 'recording';
  const hasFailed = recorder.status === 'failed';
  useAnnouncement(hasFailed && FAILURE_TEXT);

  return (
    <View style={styles.container}>
      <SpeakerButton
        color="coral"
        size={size}
        icon={isRecording ? 'stop' : 'microphone'}
        label={isRecording ? 'Stop recording' : 'Record'}
        status={isRecording ? 'playing' : 'idle'}
        disabled={recorder.status === 'starting'}
        onPress={isRecording ? recorder.stopRecording : onRecord}
      />
      <View style={styles.feedback}>
        {isRecording ? (
          <LiveWaveform
            height={32}
            levels={recorder.levels}
            style={styles.waveform}
          />
        ) : (
          <AppText
            centered
            variant={hasFailed ? 'captionStrong' : 'caption'}
            color={hasFailed ? 'errorText' : 'textMuted'}>
            {STATUS_CAPTIONS[recorder.status] ?? caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.xs},
  feedback: {minHeight: 32, justifyContent: 'center'},
  waveform: {width: 180},
});
