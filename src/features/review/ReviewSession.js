import {useNavigation} from '@react-navigation/native';

import Badge from '../../components/Badge';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import PresentStep from '../../components/PresentStep';
import Screen from '../../components/Screen';
import SessionHeader from '../../components/SessionHeader';
import {useAppStore} from '../../store/AppContext';
import {SoundTip} from '../sound-guide';
import ReviewQuestion from './ReviewQuestion';
import ReviewSummary from './ReviewSummary';
import useReviewSession from './useReviewSession';

/** Runs the items of `queue`, then shows the summary, from which the last grade can still be undone. */
export default function ReviewSession({course, queue, onReviewMore}) {
  const navigation = useNavigation();
  const session = useReviewSession(queue);
  const markWordPresented = useAppStore(state => state.markWordPresented);
  const item = queue[session.index];
  const isUnpresented = useAppStore(state =>
    state.record.unpresentedWordIds.includes(item?.wordId),
  );

  function renderStep() {
    if (!item) {
      return (
        <ReviewSummary
          course={course}
          queue={queue}
          grades={session.grades}
          onReviewMore={onReviewMore}
        />
      );
    }
    const word = course.wordsById.get(item.wordId);
    if (isUnpresented) {
      return (
        <PresentStep
          key={word.id}
          word={word}
          tip={<SoundTip word={word} />}
          badge={<Badge icon="creation" label="New in your course" />}
          footer={
            <Button
              label="Continue"
              onPress={() => markWordPresented(word.id)}
            />
          }
        />
      );
    }
    return (
      <ReviewQuestion
        key={session.questionNumber}
        course={course}
        item={item}
        word={word}
        session={session}
      />
    );
  }

  const header = (
    <SessionHeader
      closeLabel="Leave review"
      onClose={navigation.goBack}
      completedCount={session.index}
      totalCount={queue.length}
      trailing={
        <IconButton
          icon="undo"
          label="Undo last grade"
          disabled={!session.canUndo}
          onPress={session.undoLastGrade}
        />
      }
    />
  );
  return (
    <Screen body="list" header={header}>
      {renderStep()}
    </Screen>
  );
}
