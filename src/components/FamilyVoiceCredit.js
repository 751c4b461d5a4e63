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
 * @param {boolean} [props.inline] Left-aligned and lighter, for a list row.
 */
export default function FamilyVoiceCredit({utterance, inline = false}) {
  const referenceClip = useReferenceClip(utterance);
  if (isCourseClip(referenceClip)) {
    return null;
  }
  const inlineButtonProps = inline && {
    kind: 'text',
    'aria-label': `Course voice: ${utterance.romanized}`,
    style: styles.inlineButton,
  };
  return (
    <View style={[styles.row, !inline && styles.centered]}>
      <Badge
        tone="hint"
        icon="account-heart"
        label={`${referenceClip.speakerName}’s voice`}
      />
      <CourseVoiceButton utterance={utterance} {...inlineButtonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  centered: {justifyContent: 'center', rowGap: spacing.sm},
  inlineButton: {gap: 0, paddingHorizontal: 0},
});
