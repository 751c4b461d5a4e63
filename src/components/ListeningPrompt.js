import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {isCourseClip} from '../domain/audioClip';
import {
  useAutoplay,
  usePlaybackStatus,
  useReferenceClip,
} from '../store/useAudioPlayback';
import AppText from './AppText';
import FamilyVoiceCredit from './FamilyVoiceCredit';
import Panel from './Panel';
import PlayButton from './PlayButton';
import RomanizedText from './RomanizedText';
import useAnnouncement from './useAnnouncement';

const QUESTION = 'What does it mean?';

/**
 * The audio of a listening question. It shows the romanization only after a
 * playback failure, when the question has no other way to be answered.
 * @param {object} props
 * @param {import('../domain/types').Utterance} props.utterance
 * @param {boolean} props.compact
 */
export default function ListeningPrompt({utterance, compact}) {
  const clip = useReferenceClip(utterance);
  const status = usePlaybackStatus(clip);
  const [hasFailed, setHasFailed] = useState(false);
  if (status === 'failed' && !hasFailed) {
    setHasFailed(true);
  }
  useAutoplay(clip);
  useAnnouncement(QUESTION);
  // The family voice's credit must not push the last option under the footer.
  const hasLargeButton = !compact && isCourseClip(clip);

  return (
    <Panel grow={false} style={compact ? styles.compactPanel : styles.panel}>
      <View style={[styles.question, compact && styles.row]}>
        <AppText
          role="heading"
          variant="heading"
          centered
          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {QUESTION}
        </AppText>
        <PlayButton
          utterance={utterance}
          label="Play the word"
          size={hasLargeButton ? 'large' : 'medium'}
        />
      </View>
      {hasFailed && <RomanizedText utterance={utterance} size="large" />}
      <FamilyVoiceCredit utterance={utterance} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {minHeight: 220, paddingVertical: spacing.md},
  compactPanel: {paddingVertical: spacing.sm},
  question: {maxWidth: '100%', alignItems: 'center', gap: spacing.md},
  row: {flexDirection: 'row'},
  title: {flexShrink: 1},
});
