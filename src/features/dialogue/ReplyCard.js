import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Panel from '../../components/Panel';
import RecordControl from '../../components/RecordControl';
import RecordingComparison from '../../components/RecordingComparison';
import RomanizedText from '../../components/RomanizedText';
import ScriptDetails from '../../components/ScriptDetails';
import useAnnouncement from '../../components/useAnnouncement';
import useIsShortScreen from '../../components/useIsShortScreen';
import {bubbleShape, spacing} from '../../config/theme';
import ReferenceControls from './ReferenceControls';

/**
 * The learner's line: its English, then its Egyptian once revealed.
 * @param {object} props
 * @param {import('../../domain/dialogue').DialogueLine} props.line
 * @param {ReturnType<import('./useReply').default>} props.reply
 * @param {(event: object) => void} props.onLayout
 */
export default function ReplyCard({line, reply, onLayout}) {
  const {recorder, recording, isRevealed} = reply;
  const isShortScreen = useIsShortScreen();
  useAnnouncement(isRevealed ? line.romanized : `Your turn: ${line.english}`);

  function renderControls() {
    if (isRevealed && recorder.status === 'idle') {
      return recording ? (
        <RecordingComparison utterance={line} recording={recording} />
      ) : (
        <ReferenceControls line={line} />
      );
    }
    return recorder.isDenied ? (
      <AppText centered>Say it aloud, then reveal</AppText>
    ) : (
      <RecordControl
        size="medium"
        caption="Record it, or just say it aloud"
        recorder={recorder}
        onRecord={reply.recordLine}
      />
    );
  }

  return (
    <Panel onLayout={onLayout} style={styles.card}>
      {isRevealed ? (
        <>
          <RomanizedText
            utterance={line}
            size={isShortScreen ? 'medium' : 'large'}
            centered
          />
          <ScriptDetails utterance={line} />
        </>
      ) : (
        <Badge tone="error" icon="microphone" label="Your turn" />
      )}
      <AppText variant={isRevealed ? 'body' : 'heading'} centered>
        {line.english}
      </AppText>
      {renderControls()}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderBottomRightRadius: bubbleShape.borderBottomLeftRadius,
  },
});
