import {useState} from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ClipWaveform from '../../components/ClipWaveform';
import CourseVoiceButton from '../../components/CourseVoiceButton';
import IconTile from '../../components/IconTile';
import StepLayout from '../../components/StepLayout';
import useAnnouncement from '../../components/useAnnouncement';
import {useAudioPlayback, useReferenceClip} from '../../store/useAudioPlayback';
import ImitationPanel from './ImitationPanel';
import ImitationVerdict from './ImitationVerdict';

const PROMPT = 'Say it aloud, then reveal';

/** The "Say it" step without a microphone: the reveal plays the reference clip. */
export default function UnrecordedImitation({word, form, skipButton, onDone}) {
  const referenceClip = useReferenceClip(form.utterance);
  const {playClips} = useAudioPlayback();
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(!isRevealed && PROMPT);

  function revealReference() {
    setIsRevealed(true);
    playClips([referenceClip]);
  }

  if (isRevealed) {
    return (
      <StepLayout
        phase="comparison"
        footer={
          <ImitationVerdict
            onRetry={() => setIsRevealed(false)}
            onAccept={onDone}
          />
        }>
        <ImitationPanel word={word} form={form}>
          <ClipWaveform clip={referenceClip} />
          <CourseVoiceButton utterance={form.utterance} />
          <AppText centered>Did yours sound like this?</AppText>
        </ImitationPanel>
      </StepLayout>
    );
  }
  return (
    <StepLayout
      phase="prompt"
      footer={
        <>
          {skipButton}
          <Button label="Reveal" onPress={revealReference} />
        </>
      }>
      <ImitationPanel word={word} form={form}>
        <IconTile icon="account-voice" fill="coral" size={56} />
        <AppText variant="heading" centered>
          {PROMPT}
        </AppText>
        <AppText variant="caption" centered>
          The microphone is off, so nothing is recorded. You can turn it on in
          Settings.
        </AppText>
      </ImitationPanel>
    </StepLayout>
  );
}
