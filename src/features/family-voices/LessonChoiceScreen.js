import {FlatList, StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import useListContentStyle from '../../components/useListContentStyle';
import {spacing} from '../../config/theme';
import {useAppStore} from '../../store/AppContext';
import UnitLessons from './UnitLessons';

/** Every lesson of the course, locked ones included. Route params: `{voiceName}`. */
export default function LessonChoiceScreen({navigation, route}) {
  const {voiceName} = route.params;
  const course = useAppStore(state => state.course);
  const listContentStyle = useListContentStyle();

  return (
    <Screen
      body="list"
      header={
        <ScreenHeader title="Choose a lesson" onBack={navigation.goBack} />
      }>
      <FlatList
        data={course.units}
        initialNumToRender={3}
        contentContainerStyle={[listContentStyle, styles.list]}
        ListHeaderComponent={
          <AppText>
            What will {voiceName} record? Any lesson will do, even one you
            haven’t reached yet.
          </AppText>
        }
        renderItem={({item: unit}) => (
          <UnitLessons
            course={course}
            unit={unit}
            voiceName={voiceName}
            onSelect={lessonId =>
              navigation.navigate('FamilyVoiceSession', {voiceName, lessonId})
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.xl},
});
