import {expect, test} from './support';
import {
  finishLessonWord,
  finishLessonWords,
  getButton,
  getManifestLessonWords,
  recordImitation,
} from './support/lessonSteps';
import {gradeRemainingItems} from './support/reviewSteps';

const ELEVEN_MINUTES_MS = 11 * 60 * 1000;

/** Waits until `expectedCount` clips have played to their end since the launch. */
async function expectClipCount(app, expectedCount) {
  await expect.poll(app.listPlayedPaths).toHaveLength(expectedCount);
}

/** Opens Home with no progress, and returns the manifest. */
async function openHome({app, backend}, options) {
  await app.open({progress: {}, ...options});
  return backend.readManifest();
}

test('a recording plays back, followed by the course clip', async ({
  app,
  backend,
  page,
}) => {
  const manifest = await openHome({app, backend});
  const [word] = getManifestLessonWords(manifest, 0);
  await getButton(page, 'Continue lesson').click();
  await expectClipCount(app, 1);

  await recordImitation(page);

  await expectClipCount(app, 3);
  expect((await app.listPlayedPaths()).slice(1)).toEqual([
    expect.stringMatching(/^recordings\//),
    `audio/${word.audioKey}`,
  ]);
});

test('a lesson with a recording of every word puts its words into review', async ({
  app,
  backend,
  page,
}) => {
  const manifest = await openHome({app, backend});
  await getButton(page, 'Continue lesson').click();

  await finishLessonWords(
    page,
    getManifestLessonWords(manifest, 0),
    'recorded',
  );

  expect((await app.readRecord()).reviewItems).toHaveLength(12);
});

test('a lesson resumes at the same word after a relaunch', async ({
  app,
  backend,
  page,
}) => {
  const manifest = await openHome({app, backend});
  const [firstWord, secondWord] = getManifestLessonWords(manifest, 0);
  await getButton(page, 'Continue lesson').click();
  await finishLessonWord(page, firstWord);
  await expect(page.getByText('2/6')).toBeVisible();

  await app.relaunch();
  await getButton(page, 'Continue lesson').click();

  await expect(getButton(page, `Play ${secondWord.romanized}`)).toBeVisible();
});

test('acceptance check 8: without the microphone, "Say it" shows the no-recording prompt and the lesson completes', async ({
  app,
  backend,
  page,
}) => {
  const manifest = await openHome({app, backend}, {microphone: 'denied'});
  await getButton(page, 'Continue lesson').click();

  // The `denied` mode expects "Say it aloud, then reveal" for each word.
  await finishLessonWords(page, getManifestLessonWords(manifest, 0), 'denied');

  expect((await app.readRecord()).lessonProgress).toMatchObject([
    {lessonId: manifest.lessons[0].id, status: 'done'},
  ]);
});

test('acceptance check 9: offline, a cached lesson plays and an uncached one shows the download message', async ({
  app,
  backend,
  page,
}) => {
  const manifest = await openHome({app, backend});
  await getButton(page, 'Continue lesson').click();
  await expectClipCount(app, 1);
  await app.goOffline();
  await app.relaunch();

  await test.step('the cached lesson plays its audio', async () => {
    await getButton(page, 'Continue lesson').click();
    await expectClipCount(app, 1);
    await finishLessonWords(page, getManifestLessonWords(manifest, 0));
    await getButton(page, 'Done').click();
  });

  await test.step('the uncached lesson does not start', async () => {
    await getButton(page, 'Continue lesson').click();
    await expect(
      page.getByRole('heading', {name: 'Download this lesson when online'}),
    ).toBeVisible();
  });

  await test.step('a review works after a relaunch', async () => {
    await app.advanceClock(ELEVEN_MINUTES_MS);
    await app.relaunch();
    await getButton(page, 'Review').click();
    await expectClipCount(app, 1);
    await gradeRemainingItems(page);
    expect((await app.readRecord()).recentLogs).toHaveLength(12);
  });
});
