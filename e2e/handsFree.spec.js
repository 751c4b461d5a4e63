import {expect, test} from './support';
import {expectCardNumber, openHandsFree} from './support/deckSteps';
import {getManifestLessonWords} from './support/lessonSteps';

test('offline, hands-free plays a word twice and moves on by itself', async ({
  app,
  page,
  backend,
}) => {
  const words = getManifestLessonWords(await backend.readManifest(), 0);
  await app.open({progress: {doneLessonCount: 1}});
  await page.getByRole('button', {name: /^Course,/}).click();
  await expect(page.getByText('Up next · downloaded')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await app.goOffline();

  await openHandsFree(page, 'Latest lesson');

  await expectCardNumber(page, 2, words.length);
  await expect(page.getByText('Your turn')).toBeVisible();
  expect(await app.listPlayedPaths()).toEqual(
    [words[0], words[0], words[1]].map(word => `audio/${word.audioKey}`),
  );
});
