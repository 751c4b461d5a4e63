import {StyleSheet, View} from 'react-native';

import Badge from '../../components/Badge';
import {formatCount} from '../../components/formatText';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionLabel from '../../components/SectionLabel';
import {spacing} from '../../config/theme';
import {getUnitLessons} from '../../domain/course';
import {
  countRecordedPrompts,
  listRecordingPrompts,
} from '../../domain/familyVoices';
import {findNextLesson} from '../../domain/lessonStatus';
import {useAppStore} from '../../store/AppContext';

/** The lessons of `unit`, with how much of each `voiceName` has recorded. */
export default function UnitLessons({course, unit, voiceName, onSelect}) {
  const recordings = useAppStore(state => state.recordings);
  const lessonProgress = useAppStore(state => state.record.lessonProgress);
  const nextLesson = findNextLesson(course, lessonProgress);

  function describeProgress(lesson) {
    const prompts = listRecordingPrompts(course, lesson);
    const recordedCount = countRecordedPrompts(recordings, voiceName, prompts);
    return recordedCount === 0
      ? `${formatCount(prompts.length, 'phrase')} to record`
      : `${recordedCount} of ${prompts.length} recorded`;
  }

  return (
    <View style={styles.unit}>
      <SectionLabel>
        Unit {unit.order} · {unit.title}
      </SectionLabel>
      <ListGroup>
        {getUnitLessons(course, unit).map(lesson => (
          <ListRow
            key={lesson.id}
            chevron
            titleVariant="bodyStrong"
            title={lesson.title}
            subtitle={describeProgress(lesson)}
            trailing={
              lesson === nextLesson && <Badge tone="hint" label="Up next" />
            }
            onPress={() => onSelect(lesson.id)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  unit: {gap: spacing.sm},
});
