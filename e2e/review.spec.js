import {createReviewItem, START_MS} from '../dev/testing/recordBuilders';
import {DAY_MS, formatDatetime, MINUTE_MS} from '../src/domain/time';
import {expect, test} from './support';
import {
  finishNextLesson,
  getButton,
  getManifestLessonWords,
} from './support/lessonSteps';
import {finishReview, getGradeButton} from './support/reviewSteps';

/** Opens Home with one due item, which has the fields of `itemOverrides`. */
async function openWithDueItem({app, backend}, itemOverrides) {
  const manifest = await backend.readManifest();
  const item = createReviewItem({
    wordId: manifest.words[0].id,
    dueAt: formatDatetime(START_MS),
    ...itemOverrides,
  });
  await app.open({progress: {reviewItems: [item]}});
}

/** Returns the time from the last grade to the only item's `dueAt`. */
async function readIntervalMs(app) {
  const {reviewItems, recentLogs} = await app.readRecord();
  return (
    Date.parse(reviewItems[0].dueAt) - Date.parse(recentLogs.at(-1).reviewedAt)
  );
}

test('acceptance check 3: 11 minutes after Lesson 1, 12 items are due, recognition before production', async ({
  app,
  backend,
  page,
}) => {
  const manifest = await backend.readManifest();
  const words = getManifestLessonWords(manifest, 0);
  await app.open();
  await getButton(page, 'Start learning').click();
  await finishNextLesson(page, words);

  await app.advanceClock(11 * MINUTE_MS);
  await expect(page.getByText('12 due')).toBeVisible();
  await finishReview(page);

  const {recentLogs} = await app.readRecord();
  const itemIds = recentLogs.map(log => log.reviewItemId);
  for (const {id} of words) {
    expect(itemIds.filter(itemId => itemId.startsWith(`${id}:`))).toEqual([
      `${id}:recognize`,
      `${id}:produce`,
    ]);
  }
});

test('acceptance check 4: Good on a new item gives 1 day, and a second Good 3 days', async ({
  app,
  backend,
  page,
}) => {
  await openWithDueItem({app, backend});

  await finishReview(page, 'Good');
  expect(await readIntervalMs(app)).toBe(DAY_MS);

  await app.advanceClock(DAY_MS);
  await finishReview(page, 'Good');
  expect(await readIntervalMs(app)).toBe(3 * DAY_MS);
});

test('acceptance check 5: Again at ease 1.4 gives ease 1.3 and 10 minutes', async ({
  app,
  backend,
  page,
}) => {
  await openWithDueItem({app, backend}, {ease: 1.4});

  await finishReview(page, 'Again');

  expect((await app.readRecord()).reviewItems[0].ease).toBe(1.3);
  expect(await readIntervalMs(app)).toBe(10 * MINUTE_MS);
});

test('a double click on Reveal gives no grade', async ({
  app,
  backend,
  page,
}) => {
  await openWithDueItem({app, backend});
  await getButton(page, 'Review').click();

  // The click lands where Again is about to appear.
  await getButton(page, 'Reveal').dblclick({position: {x: 30, y: 28}});

  await expect(getGradeButton(page, 'Again')).toBeVisible();
  expect((await app.readRecord()).recentLogs).toEqual([]);
});
