import {useEffect, useEffectEvent} from 'react';

import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import RecordControl from '../../components/RecordControl';
import RecordingComparison from '../../components/RecordingComparison';
import StepLayout from '../../components/StepLayout';
import useWordRecorder from '../../components/useWordRecorder';
import ImitationPanel from './ImitationPanel';
import ImitationVerdict from './ImitationVerdict';
import UnrecordedImitation from './UnrecordedImitation';

const IDLE_BADGE = {icon: 'microphone', label: 'Your turn'};
const BADGES_BY_STATUS = {
  starting: {icon: 'microphone', label: 'Get ready'},
  recording: {tone: 'error', icon: 'record', label: 'Recording. Say it now'},
};

/**
 * The "Say it" step. It starts recording on mount, then plays the recording and
 * the reference clip.
 * @param {object} props
 * @param {import('../../domain/types').Word} props.word
 * @param {import('../../domain/wordForms').WordForm} props.form
 * @param {() => void} props.onDone
 * @param {() => void} props.onSkip The learner cannot speak aloud now.
 */
export default function ImitationStep({word, form, onDone, onSkip}) {
  const {recorder, recording, captureRecording} = useWordRecorder(word, form);
  const hasFailed = recorder.status === 'failed';

  const handleMount = useEffectEvent(captureRecording);
  useEffect(() => {
    handleMount();
  }, []);

  const skipButton = (
    <Button compact kind="text" label="Can’t speak now" onPress={onSkip} />
  );

  if (recorder.isDenied) {
    return (
      <UnrecordedImitation
        word={word}
        form={form}
        skipButton={skipButton}
        onDone={onDone}
      />
    );
  }

  if (recording && !recorder.isActive) {
    return (
      <StepLayout
        phase="comparison"
        footer={
          <ImitationVerdict onRetry={captureRecording} onAccept={onDone} />
        }>
        {hasFailed && (
          <Notice
            tone="error"
            title="That didn’t record. Try again."
            text="Your earlier take is still here."
          />
        )}
        <ImitationPanel word={word} form={form}>
          <RecordingComparison
            utterance={form.utterance}
            recording={recording}
          />
        </ImitationPanel>
      </StepLayout>
    );
  }

  const mainButton = recorder.isActive ? (
    <Button
      icon="stop"
      label="I’ve said it"
      disabled={recorder.status === 'starting'}
      onPress={recorder.stopRecording}
    />
  ) : (
    <Button
      icon="microphone"
      label={hasFailed ? 'Try again' : 'Say it'}
      onPress={captureRecording}
    />
  );
  return (
    <StepLayout
      phase={recorder.isActive ? 'recording' : 'prompt'}
      footer={
        <>
          {skipButton}
          {mainButton}
        </>
      }>
      <ImitationPanel word={word} form={form}>
        <Badge {...(BADGES_BY_STATUS[recorder.status] ?? IDLE_BADGE)} />
        <RecordControl recorder={recorder} onRecord={captureRecording} />
      </ImitationPanel>
    </StepLayout>
  );
}
