import {expect} from '@playwright/test';

const SWIPE_DISTANCE = 200;
const SWIPE_STEP_COUNT = 8;

/** From Home, opens the flashcards of the deck titled `deckTitle`. */
export async function openFlashcards(
  page,
  deckTitle,
  direction = 'Listen to Meaning',
) {
  await page.getByRole('button', {name: /^Flashcards,/}).click();
  await page.getByRole('radio', {name: direction}).click();
  await selectDeck(page, deckTitle);
}

/** From Home, starts the deck titled `deckTitle` in hands-free mode. */
export async function openHandsFree(page, deckTitle) {
  await page.getByRole('button', {name: /^Hands-free,/}).click();
  await selectDeck(page, deckTitle);
}

export async function selectDeck(page, deckTitle) {
  await page.getByRole('button', {name: `${deckTitle},`}).click();
}

/**
 * Drags the card to the left, or by `distance`, with the mouse.
 *
 * @param {import('@playwright/test').Page} page
 * @param {{distance?: number, origin?: import('@playwright/test').Locator}} [options]
 *   The drag starts at the center of `origin`.
 */
export async function swipeCard(
  page,
  {distance = -SWIPE_DISTANCE, origin = page.getByTestId('flashcard')} = {},
) {
  const {x, y, width, height} = await origin.boundingBox();
  const [startX, startY] = [x + width / 2, y + height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + distance, startY, {steps: SWIPE_STEP_COUNT});
  await page.mouse.up();
}

/** Taps a corner of the card, where there is no control. */
export async function tapCard(page) {
  await page.getByTestId('flashcard').click({position: {x: 40, y: 40}});
}

/** Waits until the session's counter shows, for example, "2/6". */
export async function expectCardNumber(page, cardNumber, cardCount) {
  await expect(
    page.getByText(`${cardNumber}/${cardCount}`, {exact: true}),
  ).toBeVisible();
}

/** Records the clips that the app plays from now on, and returns a function that counts them. */
export async function trackPlaybackCount(page) {
  await page.evaluate(() => {
    const {audioPlayer} = window.previewAdapters;
    const {play} = audioPlayer;
    window.playbackCount = 0;
    audioPlayer.play = (uri, options) =>
      play(uri, {...options, onStart: () => (window.playbackCount += 1)});
  });
  return () => page.evaluate(() => window.playbackCount);
}
