import {createRecord, START_MS} from '../../dev/testing/recordBuilders';
import {applyGrade} from '../../src/domain/scheduler';
import {expect, test} from '../support';
import {openWordDetail, openWordList, searchFor} from '../support/wordSteps';

/** The grades of successive words, which give each strength. */
const GRADE_HISTORIES = [
  [],
  ['good'],
  ['easy', 'easy', 'easy', 'easy'],
  ['good', 'good'],
];

function createPractisedRecord(manifest) {
  const record = createRecord(manifest, {doneLessonCount: 12});
  const reviewItems = record.reviewItems.map((item, index) =>
    GRADE_HISTORIES[Math.floor(index / 2) % GRADE_HISTORIES.length].reduce(
      (gradedItem, grade) => applyGrade(gradedItem, grade, START_MS),
      item,
    ),
  );
  return {...record, reviewItems};
}

test('word list without words', async ({app, page, captureScreen}) => {
  await app.open({progress: {}});
  await openWordList(page);
  await captureScreen('word-list-empty');
});

test('word list', async ({app, page, backend, captureScreen}) => {
  await app.open({record: createPractisedRecord(await backend.readManifest())});
  await openWordList(page);
  await captureScreen('word-list');
  await searchFor(page, 'saba7');
  await captureScreen('word-list-search');
  await searchFor(page, 'pharmacy');
  await captureScreen('word-list-no-match');
});

test('word list with an empty filter', async ({app, page, captureScreen}) => {
  await app.open({progress: {doneLessonCount: 1}});
  await openWordList(page);
  await page.getByRole('radio', {name: 'Known'}).click();
  await captureScreen('word-list-empty-filter');
});

test('word detail', async ({app, page, backend, captureScreen}) => {
  await app.open({record: createPractisedRecord(await backend.readManifest())});
  await openWordList(page);
  await searchFor(page, 'izzayak');
  await openWordDetail(page, 'izzayyak?');
  await captureScreen('word-detail');

  await page.getByRole('button', {name: 'Record yourself'}).click();
  await expect(
    page.getByRole('button', {name: 'Stop recording'}),
  ).toBeVisible();
  await captureScreen('word-detail-recording');

  await expect(page.getByRole('button', {name: 'Record again'})).toBeVisible();
  const resetButton = page.getByRole('button', {name: 'Reset this word'});
  await resetButton.scrollIntoViewIfNeeded();
  await captureScreen('word-detail-recorded');

  await page.getByRole('button', {name: 'Delete your recording'}).click();
  await captureScreen('word-detail-delete-recording');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await resetButton.click();
  await captureScreen('word-detail-reset');
});

test('word detail without a microphone', async ({app, page, captureScreen}) => {
  await app.open({progress: {doneLessonCount: 1}, microphone: 'denied'});
  await openWordList(page);
  await openWordDetail(page, 'ṣabāḥ in-nūr');
  await page.getByRole('button', {name: 'Record yourself'}).click();
  await page
    .getByRole('button', {name: 'Open phone settings'})
    .scrollIntoViewIfNeeded();
  await captureScreen('word-detail-microphone-denied');
});
