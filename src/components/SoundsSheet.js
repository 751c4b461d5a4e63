import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {listSounds} from '../domain/pronunciation';
import Bubble from './Bubble';
import Button from './Button';
import FamilyVoiceCredit from './FamilyVoiceCredit';
import PlayButton from './PlayButton';
import RomanizedText from './RomanizedText';
import Sheet from './Sheet';
import SoundRow from './SoundRow';

/**
 * Explains each sound of an utterance, in reading order. It is visible while mounted.
 * @param {object} props
 * @param {import('../domain/types').Utterance} props.utterance
 * @param {() => void} props.onClose
 */
export default function SoundsSheet({utterance, onClose}) {
  const {navigate} = useNavigation();

  function openSoundGuide() {
    onClose();
    navigate('SoundGuide');
  }

  return (
    <Sheet visible title="How to say it" onClose={onClose}>
      <Bubble style={styles.utterance}>
        <PlayButton utterance={utterance} size="small" />
        <RomanizedText
          utterance={utterance}
          size="large"
          centered={false}
          style={styles.romanized}
        />
      </Bubble>
      <FamilyVoiceCredit utterance={utterance} />
      <View style={styles.sounds}>
        {listSounds(utterance).map(sound => (
          <SoundRow key={sound.id} sound={sound} />
        ))}
      </View>
      <Button
        kind="secondary"
        label="See all sounds"
        onPress={openSoundGuide}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  utterance: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  romanized: {flex: 1},
  sounds: {gap: spacing.lg, paddingVertical: spacing.xs},
});
