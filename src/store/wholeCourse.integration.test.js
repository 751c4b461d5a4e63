import {startBackend} from '../../dev/backend/index.mjs';
import {createFakeFileSystem} from '../../dev/fakes/fileSystem';
import {createFakeNotifications} from '../../dev/fakes/notifications';
import {createFakeStorage} from '../../dev/fakes/storage';
import {listLessonUtterances} from '../domain/courseAudio';
import {findNextLesson} from '../domain/lessonStatus';
import {createAppStore} from './createAppStore';

const BACKEND_TIMEOUT_MS = 300_000;

let backend;

beforeAll(async () => {
  backend = await startBackend();
}, BACKEND_TIMEOUT_MS);

afterAll(() => backend.stop());

test('all 60 lessons download and complete in order against the real server', async () => {
  const {getState} = createAppStore({
    storage: createFakeStorage(),
    fileSystem: createFakeFileSystem(),
    notifications: createFakeNotifications(),
    transport: {baseUrl: backend.apiUrl},
  });
  await getState().createProfile();
  await getState().refreshCourse();
  const {course} = getState();

  for (const expectedLesson of course.lessons) {
    const lesson = findNextLesson(course, getState().record.lessonProgress);
    expect(lesson).toBe(expectedLesson);
    await getState().downloadAudio(listLessonUtterances(course, lesson));
    await getState().completeLesson(lesson);
  }

  const {lessonProgress, reviewItems} = getState().record;
  expect(lessonProgress).toHaveLength(60);
  expect(reviewItems).toHaveLength(2 * course.words.length);
});
