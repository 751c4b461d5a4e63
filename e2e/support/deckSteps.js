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

/** Swipes the card to the left with the mouse, from the center of `origin`. */
export async function swipeCard(
  page,
  {origin = page.getByTestId('flashcard')} = {},
) {
  await dragLeft(page, await origin.boundingBox());
}

/** Drags from the center of a bounding box, without any locator query. */
export async function dragLeft(page, {x, y, width, height}) {
  const [startX, startY] = [x + width / 2, y + height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX - SWIPE_DISTANCE, startY, {
    steps: SWIPE_STEP_COUNT,
  });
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
