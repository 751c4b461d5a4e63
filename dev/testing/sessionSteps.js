import {fireEvent, screen} from '@testing-library/react-native';

import {formatDatetime} from '../../src/domain/time';
import {buildManifest, createFakeCourse, createFakeManifest} from '../fakeApi';
import {createReviewItem, START_MS} from './recordBuilders';
import {advanceTime, pressControl, renderApp} from './renderApp';

const DOUBLE_TAP_INTERVAL_MS = 80;

/** Presses the buttons named `names`, one after the other. */
export async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

/** Presses `firstName`, then 80 ms later `secondName`, which is under the same finger. */
export async function pressTwice(firstName, secondName = firstName) {
  fireEvent.press(screen.getByRole('button', {name: firstName}));
  await advanceTime(0);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressControl(secondName);
}

/**
 * Opens the lesson that contains `wordId` at that word. It takes the options of
 * `renderApp`, and returns the device.
 */
export async function openLesson(wordId, {record, ...options} = {}) {
  const {manifest = createFakeManifest()} = options;
  const lessonIndex = manifest.lessons.findIndex(lesson =>
    lesson.wordIds.includes(wordId),
  );
  const lessonId = manifest.lessons[lessonIndex].id;
  const device = await renderApp({
    ...options,
    record: {
      doneLessonCount: lessonIndex,
      lessonCheckpoints: [{lessonId, wordId, missedChecks: []}],
      ...record,
    },
  });
  await pressControl('Continue lesson');
  return device;
}

/**
 * Launches the app with due items.
 *
 * @param {Partial<import('../../src/domain/types').ReviewItem>[]} items In queue order.
 * @param {object} [record] Other options of `createRecord`.
 * @param {object} [options] Other options of `renderApp`.
 */
export async function renderWithDueItems(items, record, options) {
  const reviewItems = items.map((item, index) =>
    createReviewItem({
      dueAt: formatDatetime(START_MS - items.length + index),
      ...item,
    }),
  );
  return renderApp({...options, record: {reviewItems, ...record}});
}

/** Opens a review of `items`. It takes the parameters of `renderWithDueItems`. */
export async function openReview(items, record, options) {
  const device = await renderWithDueItems(items, record, options);
  await pressControl('Review');
  return device;
}

/** Publishes the fake course without the word `wordId`, and waits for the app to apply it. */
export async function publishWithoutWord(device, wordId) {
  const course = createFakeCourse();
  for (const lesson of course.units.flatMap(unit => unit.lessons)) {
    lesson.words = lesson.words.filter(word => word.id !== wordId);
  }
  device.api.publishManifest(buildManifest({...course, version: 2}));
  await advanceTime(1000);
}
