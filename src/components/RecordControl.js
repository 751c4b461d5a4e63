import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import AppText from './AppText';
import SpeakerButton from './SpeakerButton';
import useAnnouncement from './useAnnouncement';
import Waveform from './Waveform';

const LIVE_BAR_COUNT = 24;
const FAILURE_TEXT = 'That didn’t record. Try again.';

/**
 * The round record button, with the live waveform or a caption below it.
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
  const liveLevels = [...Array(LIVE_BAR_COUNT).fill(0), ...recorder.levels];

  return (
    <View style={styles.container}>
      <SpeakerButton
        color="coral"
        size={size}
        icon={isRecording ? 'stop' : 'microphone'}
        label={isRecording ? 'Stop recording' : 'Record'}
        status={isRecording ? 'playing' : 'idle'}
        onPress={isRecording ? recorder.stopRecording : onRecord}
      />
      <View style={styles.feedback}>
        {isRecording ? (
          <Waveform
            color="coral"
            height={32}
            levels={liveLevels.slice(-LIVE_BAR_COUNT)}
            style={styles.waveform}
          />
        ) : (
          <AppText
            centered
            variant={hasFailed ? 'captionStrong' : 'caption'}
            color={hasFailed ? 'errorText' : 'textMuted'}>
            {hasFailed ? FAILURE_TEXT : caption}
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
