import {StyleSheet, View} from 'react-native';

import FamilyVoiceCredit from '../../components/FamilyVoiceCredit';
import PlayButton from '../../components/PlayButton';
import SoundsButton from '../../components/SoundsButton';
import SpeedButton from '../../components/SpeedButton';
import {spacing} from '../../config/theme';
import {
  useAudioPlayback,
  useAutoplay,
  useReferenceClip,
} from '../../store/useAudioPlayback';

/** Plays a line that was revealed without a recording. */
export default function ReferenceControls({line}) {
  const clip = useReferenceClip(line);
  const {playClips} = useAudioPlayback();
  useAutoplay(clip);
  return (
    <>
      <View style={styles.controls}>
        <SpeedButton onChange={() => playClips([clip])} />
        <PlayButton utterance={line} size="medium" />
        <SoundsButton utterance={line} />
      </View>
      <FamilyVoiceCredit utterance={line} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
