import {useAppStore} from '../store/AppContext';
import IconButton from './IconButton';

/** Switches the playback speed setting between 0.75× and 1×, then calls the optional `onChange`. */
export default function SpeedButton({onChange}) {
  const isSlow = useAppStore(state => state.record.settings.playbackRate < 1);
  const updateSettings = useAppStore(state => state.updateSettings);

  async function toggleSpeed() {
    await updateSettings({playbackRate: isSlow ? 1 : 0.75});
    onChange?.();
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isSlow}
      label="Slow speed, 0.75×"
      text="0.75×"
      fill={isSlow ? 'selected' : null}
      color={isSlow ? 'onAccent' : 'link'}
      onPress={toggleSpeed}
    />
  );
}
