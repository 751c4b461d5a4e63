import {createCourseClip, isCourseClip} from '../domain/audioClip';
import {useReferenceClip} from '../store/useAudioPlayback';
import ClipButton from './ClipButton';

/**
 * Plays the course clip of `utterance`. It renders nothing unless a family
 * recording replaces that clip. Other props go to ClipButton.
 */
export default function CourseVoiceButton({utterance, ...buttonProps}) {
  const referenceClip = useReferenceClip(utterance);
  if (isCourseClip(referenceClip)) {
    return null;
  }
  return (
    <ClipButton
      clip={createCourseClip(utterance)}
      label="Course voice"
      {...buttonProps}
    />
  );
}
