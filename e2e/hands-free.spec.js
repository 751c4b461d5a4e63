import {expect, test} from './support';
import {expectCardNumber, openHandsFree} from './support/deckSteps';

test('offline, hands-free plays a word twice and moves on by itself', async ({
  app,
  page,
  backend,
}) => {
  const {lessons} = await backend.readManifest();
  await app.open({progress: {doneLessonCount: 1}});
  await page.getByRole('button', {name: /^Course,/}).click();
  await expect(page.getByText('Up next · downloaded')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await app.goOffline();

  await openHandsFree(page, 'Latest lesson');

  await expectCardNumber(page, 2, lessons[0].wordIds.length);
  await expect(page.getByText('Your turn')).toBeVisible();
  expect(await app.listPlayedPaths()).toHaveLength(3);
});
