import {useState} from 'react';

import Button from '../../components/Button';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useAppStore} from '../../store/AppContext';
import LessonDownload from './LessonDownload';
import LessonSession from './LessonSession';

export default function LessonScreen({navigation, route}) {
  const latestCourse = useAppStore(state => state.course);
  // The course as it was when the lesson started, or null until its audio is cached.
  const [sessionCourse, setSessionCourse] = useState(null);
  const course = sessionCourse ?? latestCourse;
  const lesson = course.lessonsById.get(route.params.lessonId);

  if (!lesson) {
    return (
      <Screen footer={<Button label="Back" onPress={navigation.goBack} />}>
        <StateView
          title="This lesson has moved"
          text="The course was just updated. Go back to find what’s next."
        />
      </Screen>
    );
  }
  return sessionCourse ? (
    <LessonSession course={course} lesson={lesson} />
  ) : (
    <LessonDownload
      course={course}
      lesson={lesson}
      onDownloaded={setSessionCourse}
    />
  );
}
