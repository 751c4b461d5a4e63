import {StyleSheet, View} from 'react-native';

import LiveWaveform from '../../components/LiveWaveform';
import useAnnouncement from '../../components/useAnnouncement';
import useIsShortScreen from '../../components/useIsShortScreen';
import Waveform from '../../components/Waveform';
import {useAppStore} from '../../store/AppContext';
import BilingualLabel from './BilingualLabel';
import {MESSAGES} from './bilingualText';

const APPEARANCES = {
  idle: {text: MESSAGES.pressRecord, color: 'text', barColor: 'border'},
  starting: {text: MESSAGES.starting, color: 'text', barColor: 'border'},
  recording: {text: MESSAGES.recording, color: 'errorText', barColor: 'coral'},
  recorded: {text: MESSAGES.recorded, color: 'successText', barColor: 'green'},
  failed: {
    text: MESSAGES.recordingFailed,
    color: 'errorText',
    barColor: 'border',
  },
  playbackFailed: {
    text: MESSAGES.playbackFailed,
    color: 'errorText',
    barColor: 'border',
  },
};

function getStatus({recorder, recording, playback}) {
  if (recorder.status !== 'idle' || !recording) {
    return recorder.status;
  }
  const hasPlaybackFailed =
    playback?.clipId === recording.id && playback.status === 'failed';
  return hasPlaybackFailed ? 'playbackFailed' : 'recorded';
}

/**
 * The live or stored waveform, with what is happening in both languages.
 * @param {object} props
 * @param {ReturnType<import('../../store/useRecorder').useRecorder>} props.recorder
 * @param {import('../../domain/types').Recording | null} props.recording
 */
export default function RecordingStatus({recorder, recording}) {
  const playback = useAppStore(state => state.playback);
  const isShortScreen = useIsShortScreen();
  const status = getStatus({recorder, recording, playback});
  const {text, color, barColor} = APPEARANCES[status];
  const waveformProps = {
    color: barColor,
    height: isShortScreen ? 20 : 44,
    style: styles.waveform,
  };
  // Speech during a recording or its playback would cover the voice.
  useAnnouncement(
    (status === 'failed' || status === 'playbackFailed') && text.english,
  );

  return (
    <View accessible style={styles.container}>
      {recorder.isActive ? (
        <LiveWaveform levels={recorder.levels} {...waveformProps} />
      ) : (
        <Waveform levels={recording?.peaks ?? []} {...waveformProps} />
      )}
      <BilingualLabel
        text={text}
        color={color}
        fontSize={isShortScreen ? 18 : 20}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {maxWidth: '100%'},
  waveform: {width: 200, alignSelf: 'center'},
});
