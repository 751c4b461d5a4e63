import {expect, test} from './support';

test('a first launch offers to start learning', async ({app, page}) => {
  await app.open();

  await expect(
    page.getByRole('button', {name: 'Start learning'}),
  ).toBeVisible();
});
