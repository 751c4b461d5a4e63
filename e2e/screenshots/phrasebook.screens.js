import {test} from '../support';
import {
  openPhrasebook,
  openWordDetail,
  searchFor,
  showPhrase,
} from '../support/wordSteps';

const STARRED_WORD_IDS = ['good-morning', 'how-are-you', 'many-happy-returns'];

test('phrasebook situations', async ({app, page, captureScreen}) => {
  await app.open({progress: {starredWordIds: STARRED_WORD_IDS}});
  await openPhrasebook(page);
  await captureScreen('phrasebook');
  await page.getByRole('button', {name: /^Starred/}).click();
  await captureScreen('phrasebook-starred');
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Occasions and set replies'}).click();
  await captureScreen('phrasebook-situation');
  await page.getByRole('button', {name: 'Back'}).click();
  await searchFor(page, 'happy returns');
  await openWordDetail(page, 'kulli sana winta ṭayyib');
  await captureScreen('word-detail-not-learned');
  await page.getByRole('button', {name: 'Show in Arabic script'}).click();
  await captureScreen('phrasebook-show-long');
});

test('phrasebook search', async ({app, page, captureScreen}) => {
  await app.open({progress: {}});
  await openPhrasebook(page);
  await page.getByRole('button', {name: /^Starred/}).click();
  await captureScreen('phrasebook-starred-empty');
  await page.getByRole('button', {name: 'Back'}).click();
  await searchFor(page, 'kayfa');
  await captureScreen('phrasebook-search-formal');
  await searchFor(page, 'spaceship');
  await captureScreen('phrasebook-no-match');
  await searchFor(page, 'hello');
  await showPhrase(page, 'Hello');
  await captureScreen('phrasebook-show-short');
});
