import {useState} from 'react';

import ListeningQuestion from '../../components/ListeningQuestion';
import SpeakingQuestion from '../../components/SpeakingQuestion';
import {selectWordForm} from '../../domain/wordForms';
import {useAppStore} from '../../store/AppContext';
import GradeButtons from './GradeButtons';
import RevealedMeaning from './RevealedMeaning';

/**
 * Asks one review item. A correct pick is Good and a wrong pick is Again; a
 * reveal leads to the four grades.
 * @param {object} props
 * @param {import('../../domain/course').Course} props.course
 * @param {import('../../domain/types').ReviewItem} props.item
 * @param {import('../../domain/types').Word} props.word
 * @param {ReturnType<import('./useReviewSession').default>} props.session
 */
export default function ReviewQuestion({course, item, word, session}) {
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  const [isRevealed, setIsRevealed] = useState(false);
  // performance.now() is monotonic, so a change of the clock does not affect it.
  const [startMs] = useState(() => performance.now());
  const getElapsedMs = () => performance.now() - startMs;
  const form = selectWordForm(word, speakerForm, item.reps);

  const gradeButtons = (
    <GradeButtons
      item={item}
      onGrade={grade => session.submitGradeAndAdvance(grade, getElapsedMs())}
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
        session.submitGrade(isCorrect ? 'good' : 'again', getElapsedMs())
      }
      onContinue={session.showNextItem}
      onReveal={() => setIsRevealed(true)}
    />
  );
}
