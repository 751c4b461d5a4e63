import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {createCourseClip} from '../domain/audioClip';
import {useReferenceClip} from '../store/useAudioPlayback';
import Badge from './Badge';
import ClipButton from './ClipButton';

/**
 * Names the family voice that plays for `utterance`, and offers the course
 * clip. It renders nothing when there is no family recording.
 */
export default function FamilyVoiceCredit({utterance}) {
  const referenceClip = useReferenceClip(utterance);
  if (referenceClip.utterance) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Badge
        tone="hint"
        icon="account-heart"
        label={`${referenceClip.speakerName}’s voice`}
        style={styles.badge}
      />
      <ClipButton clip={createCourseClip(utterance)} label="Course voice" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  badge: {alignSelf: 'center'},
});
