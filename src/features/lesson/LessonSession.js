import LessonComplete from './LessonComplete';
import LessonPractice from './LessonPractice';
import useLessonSession from './useLessonSession';

/** Runs `lesson`, whose audio is cached, then shows its summary. */
export default function LessonSession({course, lesson}) {
  const {step, isComplete, isRepeat, advanceStep} = useLessonSession(lesson);
  return isComplete ? (
    <LessonComplete course={course} lesson={lesson} isRepeat={isRepeat} />
  ) : (
    <LessonPractice
      course={course}
      lesson={lesson}
      step={step}
      advanceStep={advanceStep}
    />
  );
}
