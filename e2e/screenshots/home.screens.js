import {createRecord} from '../../dev/testing/recordBuilders';
import {expect, test} from '../support';

const FRIDAY_MORNING_MS = new Date(2027, 2, 12, 9, 41).getTime();

/** Eleven lessons done, the last one's items due, and five active days. */
function createBusyRecord(manifest) {
  const dailyActivity = Object.fromEntries(
    ['08', '09', '10', '11', '12'].map(day => [
      `2027-03-${day}`,
      {reviewCount: 18, sessionCount: 1},
    ]),
  );
  const record = createRecord(manifest, {
    doneLessonCount: 11,
    settings: {streakDays: 5, lastActiveDate: '2027-03-12'},
    dailyActivity,
  });
  for (const item of record.reviewItems.slice(0, -12)) {
    item.dueAt = '2027-03-20T09:00:00.000Z';
  }
  return record;
}

test('welcome and a fresh Home', async ({app, page, captureScreen}) => {
  await app.open();
  await captureScreen('welcome');
  await page.getByRole('button', {name: 'Start learning'}).click();
  await expect(page.getByText('0 due')).toBeVisible();
  await captureScreen('home-fresh');
});

test('Home with reviews due', async ({app, page, backend, captureScreen}) => {
  const record = createBusyRecord(await backend.readManifest());
  await app.open({record, nowMs: FRIDAY_MORNING_MS});
  await expect(page.getByText('12 due')).toBeVisible();
  await captureScreen('home');
  await page
    .getByRole('button', {name: /Sound guide/})
    .scrollIntoViewIfNeeded();
  await captureScreen('home-bottom');
});

test('Home with the course finished', async ({
  app,
  page,
  backend,
  captureScreen,
}) => {
  const manifest = await backend.readManifest();
  const doneLessonCount = manifest.lessons.length;
  await app.open({
    record: createRecord(manifest, {doneLessonCount}),
  });
  await expect(page.getByText('Course complete')).toBeVisible();
  await captureScreen('home-course-complete');
});

test('Home before the first manifest', async ({app, page, captureScreen}) => {
  const manifestRoute = new Promise(resolve =>
    page.route('**/manifest', resolve),
  );
  await app.open();
  await page.getByRole('button', {name: 'Start learning'}).click();
  await expect(page.getByText('Getting your course')).toBeVisible();
  await captureScreen('home-loading');
  await page.route('**/manifest', route => route.abort());
  await (await manifestRoute).abort();
  await expect(page.getByText('Connect to get started')).toBeVisible();
  await captureScreen('home-offline');
});

test('course map and its download', async ({
  app,
  page,
  backend,
  captureScreen,
}) => {
  await app.open({record: createBusyRecord(await backend.readManifest())});
  await page.getByRole('button', {name: /^Course,/}).click();
  await expect(page.getByText('Up next · downloaded')).toBeVisible();
  await captureScreen('course-map');

  await page.getByRole('button', {name: 'Download the whole course'}).click();
  await captureScreen('course-download-size');

  const heldRoutes = [];
  let servedCount = 0;
  await page.route('**/audio/*', route =>
    ++servedCount <= 120 ? route.continue() : heldRoutes.push(route),
  );
  await page.getByRole('button', {name: /^Download .* MB$/}).click();
  await expect.poll(() => heldRoutes.length).toBe(4);
  await captureScreen('course-download-progress');

  await Promise.all(heldRoutes.map(route => route.abort()));
  await expect(page.getByText('The download stopped')).toBeVisible();
  await captureScreen('course-download-failed');

  await page.unroute('**/audio/*');
  await page.getByRole('button', {name: 'Resume'}).click();
  await expect(page.getByText('Works offline')).toBeVisible({timeout: 60_000});
  await page.getByRole('button', {name: /^Unit 2,/}).click();
  await captureScreen('course-downloaded');
});

test('recovery', async ({app, page, captureScreen}) => {
  await app.open({record: '{"schemaVersion":1,"lessonProg'});
  await captureScreen('recovery');
  await page.getByRole('button', {name: 'Start over'}).click();
  await captureScreen('recovery-start-over');
  await app.seedRecord({schemaVersion: 99});
  await captureScreen('recovery-newer-version');
});

test('a failing write', async ({app, page, captureScreen}) => {
  await app.open();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('quota exceeded');
    };
  });
  await page.getByRole('button', {name: 'Start learning'}).click();
  await expect(page.getByText('Couldn’t save your progress')).toBeVisible();
  await captureScreen('save-failure');
});
