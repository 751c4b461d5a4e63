import {isLearnerClip} from '../domain/audioClip';
import {useAudioPlayback, usePlaybackStatus} from '../store/useAudioPlayback';
import WaveformRow from './WaveformRow';

/**
 * A playable waveform: coral for the learner's own recording, otherwise blue.
 * Other props go to WaveformRow.
 * @param {object} props
 * @param {import('../domain/audioClip').AudioClip} props.clip
 */
export default function ClipWaveform({clip, ...rowProps}) {
  const status = usePlaybackStatus(clip);
  const {playClips} = useAudioPlayback();
  const isOwnRecording = isLearnerClip(clip);
  return (
    <WaveformRow
      title={clip.speakerName ?? 'You'}
      playLabel={isOwnRecording ? 'Play your take' : `Play ${clip.speakerName}`}
      color={isOwnRecording ? 'coral' : 'primary'}
      levels={clip.peaks}
      durationMs={clip.durationMs}
      status={status}
      onPlay={() => playClips([clip])}
      {...rowProps}
    />
  );
}
