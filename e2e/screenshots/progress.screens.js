import {test} from '../support';
import {createExperiencedRecord, EXPERIENCED_NOW_MS} from './deckRecords';

async function openProgress(page) {
  await page.getByRole('button', {name: /See your progress/}).click();
}

test('progress', async ({app, page, backend, captureScreen}) => {
  await app.open({progress: {}, nowMs: EXPERIENCED_NOW_MS});
  await openProgress(page);
  await captureScreen('progress-empty');

  await app.seedRecord(createExperiencedRecord(await backend.readManifest()));
  await openProgress(page);
  await captureScreen('progress');
  await page.getByRole('img', {name: /^Active days/}).scrollIntoViewIfNeeded();
  await captureScreen('progress-calendar');
  await page.getByText(/more in the deck/).scrollIntoViewIfNeeded();
  await captureScreen('progress-missed-words');
});

test('progress after the first lesson', async ({app, page, captureScreen}) => {
  await app.open({progress: {doneLessonCount: 1}});
  await openProgress(page);
  await page.getByText('No missed words').scrollIntoViewIfNeeded();
  await captureScreen('progress-no-missed-words');
});
