import {useNavigation} from '@react-navigation/native';
import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {formatCount} from '../../components/formatText';
import Skyline from '../../components/Skyline';
import {spacing, useTheme} from '../../config/theme';
import {findLessonCheckpoint} from '../../domain/lessonProgress';
import {findNextLesson} from '../../domain/lessonStatus';
import {useAppStore} from '../../store/AppContext';

export default function NextLessonCard() {
  const navigation = useNavigation();
  const course = useAppStore(state => state.course);
  const lessonProgress = useAppStore(state => state.record.lessonProgress);
  const lesson = findNextLesson(course, lessonProgress);
  const isInterrupted = useAppStore(
    state => findLessonCheckpoint(state.record, lesson?.id) !== null,
  );

  if (!lesson) {
    return (
      <HeroCard
        overline="Course complete"
        title="mabrūk! You did it"
        detail={`${formatCount(course.words.length, 'word')} learned. Keep them fresh with reviews.`}
        actionLabel="Revisit the course"
        onPress={() => navigation.navigate('CourseMap')}
      />
    );
  }
  const unit = course.unitsById.get(lesson.unitId);
  const wordCountText = formatCount(lesson.wordIds.length, 'word');
  return (
    <HeroCard
      overline={`Unit ${unit.order} · ${unit.title}`}
      title={lesson.title}
      detail={`Lesson ${lesson.order} · ${wordCountText} · ${isInterrupted ? 'in progress' : '5 min'}`}
      actionLabel="Continue lesson"
      onPress={() => navigation.navigate('Lesson', {lessonId: lesson.id})}
    />
  );
}

function HeroCard({overline, title, detail, actionLabel, onPress}) {
  const {colors} = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroTop, colors.heroBottom]}
      style={styles.card}>
      <View style={styles.texts}>
        <Skyline faded style={styles.skyline} />
        <AppText variant="label" color="onHero" style={styles.overline}>
          {overline}
        </AppText>
        <AppText role="heading" variant="headline" color="onHero">
          {title}
        </AppText>
        <AppText color="onHero">{detail}</AppText>
      </View>
      <Button
        kind="selected"
        label={actionLabel}
        trailingIcon="arrow-right"
        onPress={onPress}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.xl, borderRadius: 28, overflow: 'hidden'},
  texts: {gap: 2, paddingBottom: 54},
  overline: {textTransform: 'uppercase', letterSpacing: 0.6},
  skyline: {position: 'absolute', right: -spacing.xl, bottom: -2, width: 180},
});
