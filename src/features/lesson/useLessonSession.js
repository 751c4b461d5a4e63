import {useState} from 'react';

import {findLessonCheckpoint} from '../../domain/lessonProgress';
import {
  advanceLessonSteps,
  createLessonCheckpoint,
  createLessonSteps,
} from '../../domain/lessonSteps';
import {useAdapters, useAppStore} from '../../store/AppContext';

/**
 * Runs the steps of `lesson` from its checkpoint, and stores the position after
 * each. `advanceStep` takes the options of `advanceLessonSteps`.
 */
export default function useLessonSession(lesson) {
  const {haptics} = useAdapters();
  const record = useAppStore(state => state.record);
  const saveCheckpoint = useAppStore(state => state.saveLessonCheckpoint);
  const completeLesson = useAppStore(state => state.completeLesson);
  const [isRepeat] = useState(() =>
    record.lessonProgress.some(entry => entry.lessonId === lesson.id),
  );
  const [steps, setSteps] = useState(() =>
    createLessonSteps(lesson, findLessonCheckpoint(record, lesson.id)),
  );
  /** @type {['running' | 'saving' | 'complete', Function]} */
  const [status, setStatus] = useState('running');

  async function advanceStep(options) {
    if (status !== 'running') {
      return;
    }
    const pendingSteps = advanceLessonSteps(steps, options);
    if (pendingSteps.length > 0) {
      setSteps(pendingSteps);
      await saveCheckpoint(createLessonCheckpoint(lesson.id, pendingSteps));
      return;
    }
    setStatus('saving');
    await completeLesson(lesson);
    haptics.signalSuccess();
    setStatus('complete');
  }

  return {
    step: steps[0],
    isComplete: status === 'complete',
    isRepeat,
    advanceStep,
  };
}
