import {expect, test} from '../support';
import {openHandsFree, selectDeck} from '../support/deckSteps';
import {recordFamilyVoice} from '../support/familyVoiceSteps';
import {getButton} from '../support/lessonSteps';
import {createLongestPhraseRecord} from './deckRecords';

test('hands-free', async ({app, page, captureScreen}) => {
  await app.open({progress: {doneLessonCount: 11}});
  await page.getByRole('button', {name: /^Hands-free,/}).click();
  await captureScreen('hands-free-picker');
  // A clip that never ends holds the first step for the screenshot.
  await page.evaluate(() => {
    window.previewAdapters.audioPlayer.play = () => new Promise(() => {});
  });
  await selectDeck(page, 'Latest lesson');
  await captureScreen('hands-free-listen');
  await getButton(page, 'Pause').click();
  await captureScreen('hands-free-paused');
});

test('hands-free after a failure', async ({
  app,
  page,
  backend,
  captureScreen,
}) => {
  await page.route('**/audio/*', route => route.abort());
  await app.open({
    record: createLongestPhraseRecord(await backend.readManifest()),
  });
  await openHandsFree(page, 'Starred phrases');
  await expect(page.getByText('Couldn’t play')).toBeVisible();
  await captureScreen('hands-free-failed');
});

test('hands-free during the pause to repeat', async ({
  app,
  page,
  backend,
  captureScreen,
}) => {
  // The pause grows with the clip's duration, so it outlasts the capture.
  const manifest = await backend.readManifest();
  manifest.words[0].audioDurationMs = 20_000;
  await page.route('**/manifest', async route =>
    route.fulfill({response: await route.fetch(), json: manifest}),
  );
  await app.open({progress: {doneLessonCount: 1}});
  await openHandsFree(page, 'Latest lesson');
  await expect(page.getByText('Your turn')).toBeVisible();
  await app.advanceClock(8000);
  await captureScreen('hands-free-repeat');
});

test('hands-free in a family voice', async ({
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
  await openHandsFree(page, 'Latest lesson');
  await getButton(page, 'Course voice').click();
  await captureScreen('hands-free-family-voice');
});
