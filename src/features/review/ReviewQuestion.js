import {useEffect, useRef, useState} from 'react';

import ListeningQuestion from '../../components/ListeningQuestion';
import SpeakingQuestion from '../../components/SpeakingQuestion';
import {selectWordForm} from '../../domain/wordForms';
import {useAppStore} from '../../store/AppContext';
import {useIsPreloaded} from '../../store/PreloadContext';
import GradeButtons from './GradeButtons';
import RevealedMeaning from './RevealedMeaning';

/**
 * Asks one review item. A correct pick is Good and a wrong pick is Again; a
 * reveal leads to the four grades.
 * @param {object} props
 * @param {import('../../domain/course').Course} props.course
 * @param {import('../../domain/types').ReviewItem} props.item
 * @param {import('../../domain/types').Word} props.word
 * @param {number} props.itemIndex
 * @param {import('./createReviewSessionStore').ReviewSessionStore} props.sessionStore
 */
export default function ReviewQuestion({
  course,
  item,
  word,
  itemIndex,
  sessionStore,
}) {
  const {submitGrade, submitGradeAndAdvance, showNextItem} =
    sessionStore.getState();
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPreloaded = useIsPreloaded();
  const startMsRef = useRef(null);
  // performance.now() is monotonic, so a change of the clock does not affect it.
  useEffect(() => {
    if (!isPreloaded) {
      startMsRef.current = performance.now();
    }
  }, [isPreloaded]);
  const getElapsedMs = () => performance.now() - startMsRef.current;
  const form = selectWordForm(word, speakerForm, item.reps);

  const gradeButtons = (
    <GradeButtons
      item={item}
      onGrade={grade => submitGradeAndAdvance(itemIndex, grade, getElapsedMs())}
    />
  );

  if (item.skill === 'produce') {
    return (
      <SpeakingQuestion word={word} form={form} gradeControls={gradeButtons} />
    );
  }
  if (isRevealed) {
    return <RevealedMeaning word={word} form={form} footer={gradeButtons} />;
  }
  return (
    <ListeningQuestion
      course={course}
      word={word}
      form={form}
      onPick={isCorrect =>
        submitGrade(itemIndex, isCorrect ? 'good' : 'again', getElapsedMs())
      }
      onContinue={() => showNextItem(itemIndex)}
      onReveal={() => setIsRevealed(true)}
    />
  );
}
