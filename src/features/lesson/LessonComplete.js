import {useNavigation} from '@react-navigation/native';

import Button from '../../components/Button';
import Celebration from '../../components/Celebration';
import {formatInterval} from '../../components/formatText';
import ListGroup from '../../components/ListGroup';
import Screen from '../../components/Screen';
import StepLayout from '../../components/StepLayout';
import SummaryWordRow from '../../components/SummaryWordRow';
import {getLessonWords} from '../../domain/course';
import {getLessonStatuses, isUnitDone} from '../../domain/lessonStatus';
import {findEarliestDueMs} from '../../domain/reviewQueue';
import {getStrength} from '../../domain/strength';
import {DAY_MS, MINUTE_MS} from '../../domain/time';
import {useAppStore} from '../../store/AppContext';

function formatTimeUntilReview(items) {
  const remainingMs = findEarliestDueMs(items) - Date.now();
  return remainingMs < MINUTE_MS ? 'Now' : formatInterval(remainingMs / DAY_MS);
}

/** The summary of a lesson whose completion is stored. */
export default function LessonComplete({course, lesson, isRepeat}) {
  const navigation = useNavigation();
  const streakDays = useAppStore(state => state.record.settings.streakDays);
  const reviewItems = useAppStore(state => state.record.reviewItems);
  const lessonProgress = useAppStore(state => state.record.lessonProgress);
  const unit = course.unitsById.get(lesson.unitId);
  const hasUnlockedDialogue =
    !isRepeat &&
    unit.dialogue !== null &&
    isUnitDone(unit, getLessonStatuses(course, lessonProgress));
  const words = getLessonWords(course, lesson);
  const lessonItems = reviewItems.filter(item =>
    lesson.wordIds.includes(item.wordId),
  );

  const footer = (
    <>
      {hasUnlockedDialogue && (
        <Button
          kind="selected"
          icon="forum"
          label="Try the unit’s dialogue"
          onPress={() => navigation.replace('Dialogue', {unitId: unit.id})}
        />
      )}
      <Button label="Done" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen body="list">
      <StepLayout footer={footer}>
        <Celebration
          title="mabrūk!"
          text={`Congratulations, you can ${lesson.outcome}.`}
          stats={[
            {value: words.length, label: isRepeat ? 'words' : 'new words'},
            {value: streakDays, label: 'day streak'},
            {value: formatTimeUntilReview(lessonItems), label: 'to review'},
          ]}
        />
        <ListGroup>
          {words.map(word => (
            <SummaryWordRow
              key={word.id}
              word={word}
              strength={getStrength(
                lessonItems.filter(item => item.wordId === word.id),
              )}
            />
          ))}
        </ListGroup>
      </StepLayout>
    </Screen>
  );
}
