import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import Button from '../../components/Button';
import ListeningQuestion from '../../components/ListeningQuestion';
import PresentStep from '../../components/PresentStep';
import Screen from '../../components/Screen';
import SessionHeader from '../../components/SessionHeader';
import SpeakingQuestion from '../../components/SpeakingQuestion';
import {selectWordForm} from '../../domain/wordForms';
import {useAppStore} from '../../store/AppContext';
import useKeepAwake from '../../store/useKeepAwake';
import {SoundTip} from '../sound-guide';
import ImitationStep from './ImitationStep';
import SelfCheckButtons from './SelfCheckButtons';
import StepTabs from './StepTabs';

/**
 * Shows the current `step` of `lesson`. Leaving needs no confirmation, since
 * the lesson resumes. `step` and `advanceStep` come from `useLessonSession`.
 */
export default function LessonPractice({course, lesson, step, advanceStep}) {
  const navigation = useNavigation();
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  const [isSilent, setIsSilent] = useState(false);
  // The listener's form that the learner left selected on a Present card is the one practised.
  const [formsByWordId, setFormsByWordId] = useState(new Map());
  useKeepAwake();

  const word = course.wordsById.get(step.wordId);
  const form = formsByWordId.get(word.id) ?? selectWordForm(word, speakerForm);
  const stepKey = `${step.wordId}:${step.type}:${step.isRetry}`;
  const finishCheck = isCorrect => advanceStep({isMissed: !isCorrect});

  function selectForm(selectedForm) {
    if (selectedForm.dependsOn === 'listener') {
      setFormsByWordId(new Map(formsByWordId).set(word.id, selectedForm));
    }
  }

  function skipSpeaking() {
    setIsSilent(true);
    advanceStep();
  }

  function leavePresentStep(isSilentNext) {
    setIsSilent(isSilentNext);
    advanceStep({isSilent: isSilentNext});
  }

  function renderStep() {
    switch (step.type) {
      case 'present':
        return (
          <PresentStep
            key={stepKey}
            word={word}
            tip={<SoundTip word={word} />}
            onFormChange={selectForm}
            footer={
              <PresentActions isSilent={isSilent} onDone={leavePresentStep} />
            }
          />
        );
      case 'imitate':
        return (
          <ImitationStep
            key={stepKey}
            word={word}
            form={form}
            onDone={() => advanceStep()}
            onSkip={skipSpeaking}
          />
        );
      case 'recognize':
        return (
          <ListeningQuestion
            key={stepKey}
            course={course}
            word={word}
            form={form}
            onContinue={finishCheck}
          />
        );
      default:
        return (
          <SpeakingQuestion
            key={stepKey}
            word={word}
            form={form}
            isSilent={isSilent}
            gradeControls={<SelfCheckButtons onCheck={finishCheck} />}
          />
        );
    }
  }

  const wordCount = lesson.wordIds.length;
  const header = (
    <>
      <SessionHeader
        closeLabel="Leave lesson"
        onClose={navigation.goBack}
        completedCount={
          step.isRetry ? wordCount : lesson.wordIds.indexOf(word.id)
        }
        totalCount={wordCount}
      />
      <StepTabs step={step} />
    </>
  );
  return (
    <Screen body="list" header={header}>
      {renderStep()}
    </Screen>
  );
}

/** `onDone` receives whether the learner stays silent. */
function PresentActions({isSilent, onDone}) {
  if (!isSilent) {
    return (
      <Button icon="microphone" label="Say it" onPress={() => onDone(false)} />
    );
  }
  return (
    <>
      <Button
        compact
        kind="text"
        label="I can speak now"
        onPress={() => onDone(false)}
      />
      <Button label="Continue" onPress={() => onDone(true)} />
    </>
  );
}
