import {useContext, useState} from 'react';

import Screen from '../../components/Screen';
import {AppContext} from '../../store/AppContext';
import {createReviewSessionStore} from './createReviewSessionStore';
import ReviewBody from './ReviewBody';
import ReviewHeader from './ReviewHeader';

/** Runs the items of `queue`, then shows the summary, from which the last grade can still be undone. */
export default function ReviewSession({course, queue, onReviewMore}) {
  const {getState} = useContext(AppContext).store;
  const [sessionStore] = useState(() =>
    createReviewSessionStore(queue, getState()),
  );

  return (
    <Screen
      body="list"
      header={
        <ReviewHeader sessionStore={sessionStore} itemCount={queue.length} />
      }>
      <ReviewBody
        sessionStore={sessionStore}
        course={course}
        queue={queue}
        onReviewMore={onReviewMore}
      />
    </Screen>
  );
}
