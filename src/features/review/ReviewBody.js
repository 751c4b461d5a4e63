import {useStore} from 'zustand';

import ReviewStep from './ReviewStep';
import ReviewSummary from './ReviewSummary';
import StepPager from './StepPager';

/**
 * The current item of a review, or its summary after the last one.
 * @param {object} props
 * @param {import('./createReviewSessionStore').ReviewSessionStore} props.sessionStore
 * @param {import('../../domain/course').Course} props.course
 * @param {import('../../domain/types').ReviewItem[]} props.queue
 * @param {() => void} props.onReviewMore
 */
export default function ReviewBody({
  sessionStore,
  course,
  queue,
  onReviewMore,
}) {
  const {index, grades, undoCount} = useStore(sessionStore);

  if (index === queue.length) {
    return (
      <ReviewSummary
        course={course}
        queue={queue}
        grades={grades}
        onReviewMore={onReviewMore}
      />
    );
  }
  // The key makes an undo ask its question from the start.
  return (
    <StepPager key={undoCount} index={index}>
      {queue.map((item, itemIndex) => (
        <ReviewStep
          key={item.id}
          sessionStore={sessionStore}
          course={course}
          item={item}
          itemIndex={itemIndex}
        />
      ))}
    </StepPager>
  );
}
