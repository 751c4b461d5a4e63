/** Presses the button whose accessible name is `name`, or matches it. */
async function pressButton(page, name) {
  await page.getByRole('button', {name, exact: true}).click();
}

/** From Home. */
export async function openWordList(page) {
  await pressButton(page, /^Word list/);
}

/** From Home. */
export async function openPhrasebook(page) {
  await pressButton(page, /^Phrasebook/);
}

/** Types `query` into the search field of the word list or the Phrasebook. */
export async function searchFor(page, query) {
  await page.getByRole('searchbox').fill(query);
}

/** Opens Word detail from the row that shows `romanized`. */
export async function openWordDetail(page, romanized) {
  await page
    .getByRole('button')
    .filter({has: page.getByText(romanized, {exact: true})})
    .click();
}

/** From a row of the Phrasebook, fills the screen with the phrase that means `english`. */
export async function showPhrase(page, english) {
  await pressButton(page, `Show ${english}`);
}
