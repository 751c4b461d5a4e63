import {memo} from 'react';

import Badge from '../../components/Badge';
import Button from '../../components/Button';
import PresentStep from '../../components/PresentStep';
import {useAppStore} from '../../store/AppContext';
import {SoundTip} from '../sound-guide';
import ReviewQuestion from './ReviewQuestion';

/**
 * The question of `item`, after a Present card if a content update added its
 * word. It takes the props of ReviewQuestion, except `word`.
 */
function ReviewStep({course, item, ...questionProps}) {
  const markWordPresented = useAppStore(state => state.markWordPresented);
  const isUnpresented = useAppStore(state =>
    state.record.unpresentedWordIds.includes(item.wordId),
  );
  const word = course.wordsById.get(item.wordId);

  if (isUnpresented) {
    return (
      <PresentStep
        word={word}
        tip={<SoundTip word={word} />}
        badge={<Badge icon="creation" label="New in your course" />}
        footer={
          <Button label="Continue" onPress={() => markWordPresented(word.id)} />
        }
      />
    );
  }
  return (
    <ReviewQuestion
      course={course}
      item={item}
      word={word}
      {...questionProps}
    />
  );
}

export default memo(ReviewStep);
