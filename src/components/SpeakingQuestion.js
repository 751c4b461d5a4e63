import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../config/theme';
import AppText from './AppText';
import Badge from './Badge';
import Button from './Button';
import Divider from './Divider';
import {formatPerson, formatPrompt} from './formatText';
import Panel from './Panel';
import RecordControl from './RecordControl';
import SpokenAnswer from './SpokenAnswer';
import StepLayout from './StepLayout';
import useAnnouncement from './useAnnouncement';
import useWordRecorder from './useWordRecorder';

/**
 * Shows the English for the learner to say, with an optional recording, and
 * then reveals the answer.
 * @param {object} props
 * @param {import('../domain/types').Word} props.word
 * @param {import('../domain/wordForms').WordForm} props.form
 * @param {boolean} [props.isSilent] The learner cannot speak aloud now.
 * @param {React.ReactNode} props.gradeControls The footer after the reveal.
 */
export default function SpeakingQuestion({
  word,
  form,
  isSilent = false,
  gradeControls,
}) {
  const {recorder, recording, captureRecording} = useWordRecorder(word, form);
  const [isRevealed, setIsRevealed] = useState(false);
  const captureRef = useRef(null);
  useAnnouncement(`Say it in Egyptian: ${formatPrompt(word, form)}`);

  /** Ends a recording first, so that the answer's audio is not part of it. */
  async function revealAnswer() {
    if (recorder.status === 'recording') {
      recorder.stopRecording();
      await captureRef.current;
    } else {
      recorder.cancelRecording();
    }
    setIsRevealed(true);
  }

  function renderAttempt() {
    if (isSilent || recorder.isDenied) {
      return (
        <AppText color="textMuted" centered>
          {isSilent
            ? 'Say it in your head, then reveal'
            : 'Say it aloud, then reveal'}
        </AppText>
      );
    }
    return (
      <RecordControl
        recorder={recorder}
        size="medium"
        caption={
          recording
            ? 'Recorded. Now reveal the answer.'
            : 'Say it aloud. Recording is optional.'
        }
        onRecord={() => {
          captureRef.current = captureRecording();
        }}
      />
    );
  }

  const attemptPhase = recorder.isActive ? 'recording' : 'prompt';
  return (
    <StepLayout
      phase={isRevealed ? 'answer' : attemptPhase}
      footer={
        isRevealed ? (
          gradeControls
        ) : (
          <Button label="Reveal" onPress={revealAnswer} />
        )
      }>
      <Panel>
        <Badge tone="error" icon="microphone" label="Say it in Egyptian" />
        <AppText role="heading" variant="headline" centered>
          {word.english}
        </AppText>
        {form.dependsOn === 'listener' && (
          <Badge tone="hint" icon="account" label={formatPerson(form)} />
        )}
        <Divider style={styles.divider} />
        {isRevealed ? (
          <SpokenAnswer word={word} form={form} recording={recording} />
        ) : (
          renderAttempt()
        )}
      </Panel>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  divider: {width: '70%', alignSelf: 'center', marginVertical: spacing.sm},
});
