import {createRecord, START_MS} from '../../dev/testing/recordBuilders';
import {addDays, DAY_MS, formatDatetime} from '../../src/domain/time';
import {expect, test} from '../support';
import {openFlashcards, openHandsFree, selectDeck} from '../support/deckSteps';
import {getButton} from '../support/lessonSteps';

const NOW_MS = START_MS + 9 * DAY_MS;
const CURRENT_DATE = '2027-03-19';
const INTERVALS_DAYS = [25, 3, 1, 30, 8, 2, 22, 5, 1, 40, 3];

/** Eleven lessons done and three weeks of reviews, with understanding ahead of speaking. */
function createExperiencedRecord(manifest) {
  const activeDayOffsets = [0, 1, 2, 3, 4, 6, 7, 9, 10, 11, 14, 15, 17, 20];
  const record = createRecord(manifest, {
    doneLessonCount: 11,
    settings: {streakDays: 5, lastActiveDate: CURRENT_DATE},
    starredWordIds: manifest.words.slice(0, 4).map(word => word.id),
    logSegments: [{name: 'unread', logCount: 252}],
    dailyActivity: Object.fromEntries(
      activeDayOffsets.map(dayOffset => [
        addDays(CURRENT_DATE, -dayOffset),
        {reviewCount: 18, sessionCount: 1},
      ]),
    ),
  });
  record.reviewItems.slice(0, -12).forEach((item, index) => {
    const intervalDays = INTERVALS_DAYS[index % INTERVALS_DAYS.length];
    Object.assign(item, {
      state: 'review',
      reps: 6,
      lapses: index % 17 === 0 ? 1 + (index % 4) : 0,
      intervalDays:
        item.skill === 'produce' ? intervalDays * 0.7 : intervalDays,
      dueAt: formatDatetime(NOW_MS + (intervalDays - (index % 2)) * DAY_MS),
    });
  });
  return record;
}

/** The starred deck holds only the course's longest phrase. */
function createLongestPhraseRecord(manifest) {
  const [longestWord] = manifest.words.toSorted(
    (first, second) => second.romanized.length - first.romanized.length,
  );
  return createRecord(manifest, {
    starredWordIds: [longestWord.id],
    settings: {showArabicScript: true},
  });
}

async function flipCard(page) {
  await getButton(page, 'Flip').click();
  await expect(page.getByText('Tap to flip')).toBeHidden();
}

test('flashcards', async ({app, page, backend, captureScreen}) => {
  const record = createExperiencedRecord(await backend.readManifest());
  await app.open({record, nowMs: NOW_MS});
  await page.getByRole('button', {name: /^Flashcards,/}).click();
  await captureScreen('deck-picker');
  await selectDeck(page, 'Latest lesson');
  await getButton(page, 'Next card').click();
  await getButton(page, 'Next card').click();
  await captureScreen('flashcard-listen');
  await flipCard(page);
  await captureScreen('flashcard-listen-flipped');
});

test('flashcards with the longest phrase', async ({
  app,
  page,
  backend,
  captureScreen,
}) => {
  await app.open({
    record: createLongestPhraseRecord(await backend.readManifest()),
  });
  await openFlashcards(page, 'Starred phrases', 'Meaning to Say');
  await captureScreen('flashcard-say');
  await flipCard(page);
  await captureScreen('flashcard-say-flipped');
  await getButton(page, 'Next card').click();
  await captureScreen('deck-complete');
  await getButton(page, 'Done').click();
  await selectDeck(page, 'Latest lesson');
  await captureScreen('deck-empty');
});

test('hands-free', async ({app, page, captureScreen}) => {
  await app.open({progress: {doneLessonCount: 11}});
  await page.getByRole('button', {name: /^Hands-free,/}).click();
  await captureScreen('hands-free-picker');
  // A clip that never ends holds the first step for the screenshot.
  await page.evaluate(() => {
    window.previewAdapters.audioPlayer.play = () => new Promise(() => {});
  });
  await selectDeck(page, 'Latest lesson');
  await captureScreen('hands-free-listen');
  await getButton(page, 'Pause').click();
  await captureScreen('hands-free-paused');
});

test('hands-free after a failure', async ({
  app,
  page,
  backend,
  captureScreen,
}) => {
  await page.route('**/audio/*', route => route.abort());
  await app.open({
    record: createLongestPhraseRecord(await backend.readManifest()),
  });
  await openHandsFree(page, 'Starred phrases');
  await expect(page.getByText('Couldn’t play')).toBeVisible();
  await captureScreen('hands-free-failed');
});

test('hands-free during the pause to repeat', async ({
  app,
  page,
  backend,
  captureScreen,
}) => {
  // The pause grows with the clip's duration, so it outlasts the capture.
  const manifest = await backend.readManifest();
  manifest.words[0].audioDurationMs = 20_000;
  await page.route('**/manifest', async route =>
    route.fulfill({response: await route.fetch(), json: manifest}),
  );
  await app.open({progress: {doneLessonCount: 1}});
  await openHandsFree(page, 'Latest lesson');
  await expect(page.getByText('Your turn')).toBeVisible();
  await app.advanceClock(8000);
  await captureScreen('hands-free-repeat');
});

test('progress', async ({app, page, backend, captureScreen}) => {
  const openProgress = () =>
    page.getByRole('button', {name: /See your progress/}).click();
  await app.open({progress: {}, nowMs: NOW_MS});
  await openProgress();
  await captureScreen('progress-empty');

  await app.seedRecord(createExperiencedRecord(await backend.readManifest()));
  await openProgress();
  await captureScreen('progress');
  await page.getByRole('img', {name: /^Active days/}).scrollIntoViewIfNeeded();
  await captureScreen('progress-calendar');
  await page.getByText(/more in the deck/).scrollIntoViewIfNeeded();
  await captureScreen('progress-missed-words');
});
