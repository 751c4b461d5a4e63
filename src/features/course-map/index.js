import CourseMapScreen from './CourseMapScreen';

export const courseMapScreens = [
  {name: 'CourseMap', component: CourseMapScreen},
];
