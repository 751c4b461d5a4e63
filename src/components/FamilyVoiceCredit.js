import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {isCourseClip} from '../domain/audioClip';
import {useReferenceClip} from '../store/useAudioPlayback';
import Badge from './Badge';
import CourseVoiceButton from './CourseVoiceButton';

/**
 * Names the family voice that plays for `utterance`, and offers the course
 * clip. It renders nothing when there is no family recording.
 * @param {object} props
 * @param {import('../domain/types').Utterance} props.utterance
 * @param {boolean} [props.inline] Left-aligned and shorter, for a list row.
 */
export default function FamilyVoiceCredit({utterance, inline = false}) {
  const referenceClip = useReferenceClip(utterance);
  if (isCourseClip(referenceClip)) {
    return null;
  }
  const {speakerName} = referenceClip;
  return (
    <View style={[styles.credit, !inline && styles.centered]}>
      <Badge
        tone="hint"
        icon="account-heart"
        label={inline ? speakerName : `${speakerName}’s voice`}
      />
      <CourseVoiceButton
        utterance={utterance}
        kind="text"
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  centered: {justifyContent: 'center'},
  button: {gap: 0, paddingHorizontal: 0},
});
