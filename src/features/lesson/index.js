import LessonScreen from './LessonScreen';

export const lessonScreens = [{name: 'Lesson', component: LessonScreen}];
