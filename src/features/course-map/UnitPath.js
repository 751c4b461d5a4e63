import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {formatCount} from '../../components/formatText';
import {getUnitLessons} from '../../domain/course';
import {listLessonUtterances} from '../../domain/courseAudio';
import {isUnitDone} from '../../domain/lessonStatus';
import {useAppStore} from '../../store/AppContext';
import PathStep from './PathStep';

/** A unit's lessons, then its dialogue. */
export default function UnitPath({unit, lessonStatuses}) {
  const {navigate} = useNavigation();
  const course = useAppStore(state => state.course);
  const cachedAudioKeys = useAppStore(state => state.cachedAudioKeys);
  const isDialogueOpen = isUnitDone(unit, lessonStatuses);

  function describeLesson(lesson) {
    const isDownloaded = listLessonUtterances(course, lesson).every(utterance =>
      cachedAudioKeys.has(utterance.audioKey),
    );
    const captionsByStatus = {
      done: `Done · ${formatCount(lesson.wordIds.length, 'word')}`,
      available: isDownloaded ? 'Up next · downloaded' : 'Up next',
      locked: 'Locked',
    };
    return captionsByStatus[lessonStatuses.get(lesson.id)];
  }

  return (
    <View style={styles.path}>
      {getUnitLessons(course, unit).map((lesson, index) => (
        <PathStep
          key={lesson.id}
          kind={lessonStatuses.get(lesson.id)}
          title={lesson.title}
          caption={describeLesson(lesson)}
          isFirst={index === 0}
          onPress={() => navigate('Lesson', {lessonId: lesson.id})}
        />
      ))}
      {unit.dialogue && (
        <PathStep
          kind={isDialogueOpen ? 'dialogue' : 'locked'}
          title={unit.dialogue.title}
          caption={
            isDialogueOpen
              ? 'Dialogue · listen, then take a role'
              : 'Dialogue · opens after these lessons'
          }
          onPress={() => navigate('Dialogue', {unitId: unit.id})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  path: {paddingHorizontal: 10, paddingBottom: 10, marginTop: -6},
});
