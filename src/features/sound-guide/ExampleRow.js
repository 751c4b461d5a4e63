import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import FamilyVoiceCredit from '../../components/FamilyVoiceCredit';
import PlayButton from '../../components/PlayButton';
import RomanizedText from '../../components/RomanizedText';
import {spacing} from '../../config/theme';

/**
 * An example word with its stress, always in the main form: the learner's own
 * form may lack the sound.
 * @param {{word: import('../../domain/types').Word}} props
 */
export default function ExampleRow({word}) {
  return (
    <View style={styles.row}>
      <PlayButton utterance={word} size="small" />
      <View style={styles.texts}>
        <RomanizedText utterance={word} size="medium" />
        <AppText variant="caption">{word.english}</AppText>
        <FamilyVoiceCredit inline utterance={word} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
