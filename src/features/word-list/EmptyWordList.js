import {useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {useAppStore} from '../../store/AppContext';

/** The word list of a learner who has no done lesson. */
export default function EmptyWordList() {
  const {goBack, navigate} = useNavigation();
  const firstLessonId = useAppStore(state => state.course.lessons[0].id);
  return (
    <Screen
      header={<ScreenHeader title="Word list" onBack={goBack} />}
      footer={
        <>
          <Button
            kind="text"
            label="Browse the Phrasebook"
            onPress={() => navigate('Phrasebook')}
          />
          <Button
            label="Start your first lesson"
            onPress={() => navigate('Lesson', {lessonId: firstLessonId})}
          />
        </>
      }>
      <StateView
        icon="format-list-bulleted"
        title="No words yet"
        text="Finish a lesson and its words will be here, ready to play."
      />
    </Screen>
  );
}
