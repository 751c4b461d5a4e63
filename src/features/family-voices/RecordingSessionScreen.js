import {useEffect, useState} from 'react';

import RemovedContentScreen from '../../components/RemovedContentScreen';
import {
  countRecordedPrompts,
  findResumeIndex,
  listRecordingPrompts,
} from '../../domain/familyVoices';
import {useAppStore} from '../../store/AppContext';
import useKeepAwake from '../../store/useKeepAwake';
import HandOverStep from './HandOverStep';
import MicrophoneDeniedStep from './MicrophoneDeniedStep';
import RecordingStep from './RecordingStep';
import SessionEnding from './SessionEnding';

/** A relative records a lesson. Route params: `{voiceName, lessonId}`. */
export default function RecordingSessionScreen({navigation, route}) {
  const {voiceName, lessonId} = route.params;
  const course = useAppStore(state => state.course);
  const recordings = useAppStore(state => state.recordings);
  const permission = useAppStore(state => state.microphonePermission);
  const requestPermission = useAppStore(
    state => state.requestMicrophonePermission,
  );
  // A content update must not change the session in progress.
  const [prompts] = useState(() => {
    const lesson = course.lessonsById.get(lessonId);
    return lesson && listRecordingPrompts(course, lesson);
  });
  // Null during the hand-over, and `prompts.length` at the end.
  const [promptIndex, setPromptIndex] = useState(null);
  useKeepAwake();

  // The learner answers the system's prompt before handing the phone over.
  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  if (!prompts) {
    return <RemovedContentScreen onBack={navigation.goBack} />;
  }
  if (promptIndex === prompts.length) {
    return (
      <SessionEnding
        voiceName={voiceName}
        recordedCount={countRecordedPrompts(recordings, voiceName, prompts)}
        promptCount={prompts.length}
        onChooseLesson={navigation.goBack}
        onDone={() => navigation.popTo('FamilyVoices')}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <MicrophoneDeniedStep voiceName={voiceName} onBack={navigation.goBack} />
    );
  }
  if (promptIndex === null) {
    return (
      <HandOverStep
        voiceName={voiceName}
        onStart={() =>
          setPromptIndex(findResumeIndex(recordings, voiceName, prompts))
        }
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <RecordingStep
      key={promptIndex}
      voiceName={voiceName}
      prompts={prompts}
      promptIndex={promptIndex}
      onChangeIndex={setPromptIndex}
      onClose={navigation.goBack}
    />
  );
}
