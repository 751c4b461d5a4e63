import {useAudioPlayback, usePlaybackStatus} from '../store/useAudioPlayback';
import Button from './Button';

const STATUS_ICONS = {playing: 'volume-high', failed: 'refresh'};

/**
 * A labelled pill that plays one clip. Other props go to Button.
 * @param {object} props
 * @param {import('../domain/audioClip').AudioClip} props.clip
 * @param {string} props.label
 */
export default function ClipButton({
  clip,
  label,
  icon = 'play',
  ...buttonProps
}) {
  const status = usePlaybackStatus(clip);
  const {playClips} = useAudioPlayback();
  return (
    <Button
      compact
      pill
      kind="secondary"
      icon={STATUS_ICONS[status] ?? icon}
      label={status === 'failed' ? `Retry: ${label}` : label}
      onPress={() => playClips([clip])}
      {...buttonProps}
    />
  );
}
