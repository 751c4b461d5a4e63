import {useContext, useEffect, useState} from 'react';

import {listActiveItems} from '../../domain/course';
import {buildReviewQueue} from '../../domain/reviewQueue';
import {AppContext} from '../../store/AppContext';
import NothingDueView from './NothingDueView';
import ReviewSession from './ReviewSession';

export default function ReviewScreen() {
  const {getState} = useContext(AppContext).store;
  const [session, setSession] = useState(() => createSession(getState(), 1));
  const startNextSession = () =>
    setSession(createSession(getState(), session.number + 1));

  // The grades of a review that is left early also change the reminders.
  useEffect(
    () => () => {
      getState().rescheduleReminders();
    },
    [getState],
  );

  if (session.queue.length === 0) {
    return <NothingDueView onStartReview={startNextSession} />;
  }
  return (
    <ReviewSession
      key={session.number}
      course={session.course}
      queue={session.queue}
      onReviewMore={startNextSession}
    />
  );
}

/** Fixes the queue and the course, so that a content update cannot alter them. */
function createSession({course, record}, number) {
  const items = listActiveItems(course, record.reviewItems);
  return {number, course, queue: buildReviewQueue(items, Date.now())};
}
