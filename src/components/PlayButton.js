import {
  useAudioPlayback,
  usePlaybackStatus,
  useReferenceClip,
} from '../store/useAudioPlayback';
import SpeakerButton from './SpeakerButton';

/**
 * Plays an utterance, in a family voice when there is one. After a failure it
 * is the retry button. Other props go to SpeakerButton.
 * @param {object} props
 * @param {import('../domain/types').Utterance} props.utterance
 * @param {string} [props.label] Set it where the default would reveal an answer.
 */
export default function PlayButton({
  utterance,
  label = `Play ${utterance.romanized}`,
  ...buttonProps
}) {
  const clip = useReferenceClip(utterance);
  const status = usePlaybackStatus(clip);
  const {playClips} = useAudioPlayback();
  return (
    <SpeakerButton
      label={label}
      status={status}
      onPress={() => playClips([clip])}
      {...buttonProps}
    />
  );
}
