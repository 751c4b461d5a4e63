import Screen from '../../components/Screen';
import SessionHeader from '../../components/SessionHeader';
import {createRecordingClip} from '../../domain/audioClip';
import {findVoiceRecording} from '../../domain/familyVoices';
import {useAppStore} from '../../store/AppContext';
import {useAudioPlayback} from '../../store/useAudioPlayback';
import {useRecorder} from '../../store/useRecorder';
import PromptPanel from './PromptPanel';
import RecordingActions from './RecordingActions';
import RecordingStatus from './RecordingStatus';

/**
 * Records one prompt. A recording is stored as soon as it ends, and plays back.
 * @param {object} props
 * @param {string} props.voiceName
 * @param {import('../../domain/familyVoices').RecordingPrompt[]} props.prompts
 * @param {number} props.promptIndex
 * @param {(index: number) => void} props.onChangeIndex
 * @param {() => void} props.onClose
 */
export default function RecordingStep({
  voiceName,
  prompts,
  promptIndex,
  onChangeIndex,
  onClose,
}) {
  const {word, form} = prompts[promptIndex];
  const recording = useAppStore(state =>
    findVoiceRecording(state.recordings, voiceName, form.utterance),
  );
  const recorder = useRecorder();
  const {playClips} = useAudioPlayback();

  async function recordPrompt() {
    const newRecording = await recorder.startRecording({
      wordId: word.id,
      romanized: form.utterance.romanized,
      voiceName,
    });
    if (newRecording) {
      playClips([createRecordingClip(newRecording)]);
    }
  }

  return (
    <Screen
      header={
        <SessionHeader
          completedCount={promptIndex}
          totalCount={prompts.length}
          onClose={onClose}
        />
      }
      footer={
        <RecordingActions
          recorder={recorder}
          hasRecording={recording !== null}
          isFirst={promptIndex === 0}
          isLast={promptIndex === prompts.length - 1}
          onRecord={recordPrompt}
          onListen={() => playClips([createRecordingClip(recording)])}
          onPrevious={() => onChangeIndex(promptIndex - 1)}
          onNext={() => onChangeIndex(promptIndex + 1)}
        />
      }>
      <PromptPanel word={word} form={form}>
        <RecordingStatus recorder={recorder} recording={recording} />
      </PromptPanel>
    </Screen>
  );
}
