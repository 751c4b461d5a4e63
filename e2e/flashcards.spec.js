import {joinClitics} from '../src/components/romanizedLayout';
import {expect, test} from './support';
import {
  expectCardNumber,
  openFlashcards,
  swipeCard,
  tapCard,
} from './support/deckSteps';
import {getManifestLessonWords} from './support/lessonSteps';

test('acceptance check 7: the Latest lesson deck holds only Lesson 2, and swiping through it changes no dueAt', async ({
  app,
  page,
  backend,
}) => {
  const words = getManifestLessonWords(await backend.readManifest(), 1);
  await app.open({progress: {doneLessonCount: 2}});
  const recordBefore = await app.readRecord();

  await openFlashcards(page, 'Latest lesson');
  for (const [index, word] of words.entries()) {
    await expectCardNumber(page, index + 1, words.length);
    await expect(
      page.getByText(joinClitics(word.romanized), {exact: true}),
    ).toBeVisible();
    await swipeCard(page);
  }

  await expect(page.getByText('Deck complete!')).toBeVisible();
  expect(await app.readRecord()).toEqual(recordBefore);
});

test('a tap on the card shows its meaning', async ({app, page, backend}) => {
  const [word] = getManifestLessonWords(await backend.readManifest(), 0);
  await app.open({progress: {doneLessonCount: 1}});
  await openFlashcards(page, 'Latest lesson');

  await tapCard(page);

  await expect(
    page.getByRole('main').getByText(word.english, {exact: true}),
  ).toBeVisible();
});

test('the play button plays the word and does not flip the card', async ({
  app,
  page,
  backend,
}) => {
  const [word] = getManifestLessonWords(await backend.readManifest(), 0);
  await app.open({progress: {doneLessonCount: 1, settings: {autoplay: false}}});
  await openFlashcards(page, 'Latest lesson');

  await page.getByRole('button', {name: /^Play /}).click();

  await expect.poll(app.listPlayedPaths).toEqual([`audio/${word.audioKey}`]);
  await app.advanceClock(1000);
  await expect(page.getByText('Tap to flip')).toBeVisible();
});

test('a swipe that starts on the play button moves to the next card', async ({
  app,
  page,
  backend,
}) => {
  const words = getManifestLessonWords(await backend.readManifest(), 0);
  await app.open({progress: {doneLessonCount: 1}});
  await openFlashcards(page, 'Latest lesson');

  await swipeCard(page, {origin: page.getByRole('button', {name: /^Play /})});

  await expectCardNumber(page, 2, words.length);
});

test('the card after a scrolled one starts at its top', async ({app, page}) => {
  await app.open({
    progress: {doneLessonCount: 1, settings: {showArabicScript: true}},
    viewport: {width: 320, height: 400},
  });
  await openFlashcards(page, 'Latest lesson');
  const heading = page.getByRole('heading', {name: 'Latest lesson'});
  await page.getByTestId('flashcard').hover({position: {x: 40, y: 40}});
  await page.mouse.wheel(0, 500);
  await expect(heading).not.toBeInViewport();

  await page.getByRole('button', {name: 'Next card'}).click();

  await expect(heading).toBeInViewport();
});
