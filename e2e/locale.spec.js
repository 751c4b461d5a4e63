import {createReviewItem} from '../dev/testing/recordBuilders';
import {expect, test} from './support';
import {
  finishNextLesson,
  getButton,
  getManifestLessonWords,
} from './support/lessonSteps';
import {finishReview} from './support/reviewSteps';

test.use({locale: 'ar-EG', timezoneId: 'Africa/Cairo'});

test('the streak rises each day across the start of Cairo’s summer time', async ({
  app,
  page,
}) => {
  // 30 April has 23 hours.
  const sessionTimes = [
    '2027-04-29T20:00+02:00',
    '2027-04-30T20:00+03:00',
    '2027-05-01T20:00+03:00',
  ];
  const dueItem = {
    id: 'hello:recognize',
    wordId: 'hello',
    dueAt: '2027-04-01T00:00:00.000Z',
  };
  await app.open({progress: {reviewItems: [createReviewItem(dueItem)]}});

  for (const [index, datetime] of sessionTimes.entries()) {
    await page.clock.setSystemTime(Date.parse(datetime));
    await app.relaunch();
    await finishReview(page, 'Again');
    await expect(page.getByText(`${index + 1}-day streak`)).toBeVisible();
  }
});

test('an Arabic locale stores dates and times in ASCII', async ({
  app,
  backend,
  page,
}) => {
  const words = getManifestLessonWords(await backend.readManifest(), 0);
  await app.open({progress: {}, nowMs: Date.parse('2027-03-10T23:30Z')});

  await finishNextLesson(page, words);

  const record = await app.readRecord();
  expect(JSON.stringify(record)).toMatch(/^[ -~]+$/);
  expect(record.settings.lastActiveDate).toBe('2027-03-11');
});

test('an Arabic locale does not mirror the layout', async ({app, page}) => {
  await app.open({progress: {}});

  const {x} = await getButton(page, 'Settings').boundingBox();

  expect(x).toBeGreaterThan(page.viewportSize().width / 2);
});
