import {expect, test} from '../support';
import {openFlashcards, selectDeck} from '../support/deckSteps';
import {recordFamilyVoice} from '../support/familyVoiceSteps';
import {getButton} from '../support/lessonSteps';
import {
  createExperiencedRecord,
  createLongestPhraseRecord,
  EXPERIENCED_NOW_MS,
} from './deckRecords';

async function flipCard(page) {
  await getButton(page, 'Flip').click();
  await expect(page.getByText('Tap to flip')).toBeHidden();
}

test('flashcards', async ({app, page, backend, captureScreen}) => {
  const record = createExperiencedRecord(await backend.readManifest());
  await app.open({record, nowMs: EXPERIENCED_NOW_MS});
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

test('flashcards in a family voice', async ({
  app,
  page,
  backend,
  captureScreen,
}) => {
  await app.open({progress: {doneLessonCount: 1}});
  await recordFamilyVoice(page, await backend.readManifest(), {
    voiceName: 'Teta',
    recordedCount: 1,
  });
  await app.relaunch();
  await openFlashcards(page, 'Latest lesson');
  await flipCard(page);
  await captureScreen('flashcard-family-voice');
});

test('flashcards after a failure', async ({app, page, captureScreen}) => {
  await page.route('**/audio/*', route => route.abort());
  await app.open({progress: {doneLessonCount: 1}});
  await openFlashcards(page, 'Latest lesson');
  await expect(page.getByText('Couldn’t play')).toBeVisible();
  await captureScreen('flashcard-failed');
});
