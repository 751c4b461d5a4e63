import {createFakeManifest} from '../../dev/fakeApi';
import {createCourse} from './course';
import {
  findNextLesson,
  getLessonStatuses,
  listDoneLessons,
} from './lessonStatus';

const course = createCourse(createFakeManifest());

function createProgress(lessonId, completedAt = '2027-03-10T09:00:00.000Z') {
  return {lessonId, status: 'done', completedAt};
}

function listStatuses(doneLessonIds) {
  const lessonProgress = doneLessonIds.map(id => createProgress(id));
  return [...getLessonStatuses(course, lessonProgress).values()];
}

test('getLessonStatuses unlocks only the first lesson at the start', () => {
  expect(listStatuses([])).toEqual(['available', 'locked', 'locked', 'locked']);
});

test('getLessonStatuses unlocks the next lesson across a unit boundary', () => {
  expect(listStatuses(['saying-hello', 'being-polite'])).toEqual([
    'done',
    'done',
    'available',
    'locked',
  ]);
});

test('getLessonStatuses keeps a lesson done when one is inserted before it', () => {
  expect(listStatuses(['saying-hello', 'ordering-tea'])).toEqual([
    'done',
    'available',
    'done',
    'available',
  ]);
});

test('findNextLesson returns null when every lesson is done', () => {
  const lessonProgress = course.lessons.map(({id}) => createProgress(id));

  expect(findNextLesson(course, lessonProgress)).toBeNull();
});

test('listDoneLessons orders by completedAt rather than by course order', () => {
  const lessonProgress = [
    createProgress('being-polite', '2027-03-12T09:00:00.000Z'),
    createProgress('ordering-tea', '2027-03-11T09:00:00.000Z'),
  ];

  expect(listDoneLessons(course, lessonProgress).map(({id}) => id)).toEqual([
    'being-polite',
    'ordering-tea',
  ]);
});

test('listDoneLessons omits a lesson that left the course', () => {
  expect(listDoneLessons(course, [createProgress('removed')])).toEqual([]);
});
