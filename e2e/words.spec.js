import {expect, test} from './support';
import {
  finishNextLesson,
  getButton,
  getManifestLessonWords,
} from './support/lessonSteps';
import {openWordList} from './support/wordSteps';

function getGroupTitles(page) {
  return page.getByRole('heading', {name: /^Lesson \d+ · /});
}

test('acceptance check 1: a fresh install has 0 due, Lesson 1 available and an empty word list', async ({
  app,
  page,
  backend,
}) => {
  const {lessons} = await backend.readManifest();
  await app.open();

  await getButton(page, 'Start learning').click();

  await expect(page.getByText('0 due')).toBeVisible();
  await expect(page.getByText(lessons[0].title)).toBeVisible();
  await expect(getButton(page, 'Continue lesson')).toBeEnabled();
  await openWordList(page);
  await expect(page.getByRole('heading', {name: 'No words yet'})).toBeVisible();
});

test('acceptance check 2: finishing Lesson 1 lists its 6 words and unlocks Lesson 2', async ({
  app,
  page,
  backend,
}) => {
  const manifest = await backend.readManifest();
  const [firstLesson, secondLesson] = manifest.lessons;
  const words = getManifestLessonWords(manifest, 0);
  await app.open({progress: {}});

  await finishNextLesson(page, words);

  await openWordList(page);
  await expect(getGroupTitles(page)).toHaveText([
    `Lesson 1 · ${firstLesson.title}`,
  ]);
  const rows = page.getByRole('button', {name: / new$/});
  await expect(rows).toHaveCount(6);
  await expect(rows).toContainText(words.map(word => word.romanized));
  await getButton(page, 'Back').click();
  await getButton(page, /^Course/).click();
  await expect(
    getButton(page, new RegExp(`^${secondLesson.title}, Up next`)),
  ).toBeEnabled();
});

test('acceptance check 6: with two lessons done, Lesson 2’s group is above Lesson 1’s', async ({
  app,
  page,
  backend,
}) => {
  const manifest = await backend.readManifest();
  const [firstLesson, secondLesson] = manifest.lessons;
  await app.open({progress: {doneLessonCount: 1}});

  await finishNextLesson(page, getManifestLessonWords(manifest, 1));

  await openWordList(page);
  await expect(getGroupTitles(page)).toHaveText([
    `Lesson 2 · ${secondLesson.title}`,
    `Lesson 1 · ${firstLesson.title}`,
  ]);
});
