import {useState} from 'react';

import RemovedContentScreen from '../../components/RemovedContentScreen';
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
    return <RemovedContentScreen onBack={navigation.goBack} />;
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
