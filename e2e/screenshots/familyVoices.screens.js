import {expect, test} from '../support';
import {
  completePrompts,
  countLessonPrompts,
  getBilingualButton,
  openHandOver,
  recordFamilyVoice,
  recordPrompt,
  selectLesson,
} from '../support/familyVoiceSteps';
import {getButton} from '../support/lessonSteps';

test('a recording session', async ({app, page, backend, captureScreen}) => {
  const manifest = await backend.readManifest();
  await app.open({progress: {}});
  await getButton(page, /^Family voices/).click();
  await captureScreen('family-introduction');
  await getButton(page, 'Add a voice').click();
  await page.getByRole('radio', {name: 'Teta'}).click();
  await captureScreen('family-name');
  await getButton(page, 'Continue').click();
  await captureScreen('family-lessons');
  await selectLesson(page, manifest.lessons[0]);
  await captureScreen('family-hand-over');
  await getBilingualButton(page, 'Start').click();
  await captureScreen('family-prompt');
  for (let index = 0; index < 4; index += 1) {
    await getBilingualButton(page, 'Skip').click();
  }
  await recordPrompt(page);
  await captureScreen('family-recorded');
  await getBilingualButton(page, 'Redo').click();
  await expect(page.getByText('Recording now')).toBeVisible();
  await captureScreen('family-recording');
});

test('the ending', async ({app, page, backend, captureScreen}) => {
  const manifest = await backend.readManifest();
  const promptCount = countLessonPrompts(manifest, 0);
  await app.open({progress: {}});
  await openHandOver(page, {voiceName: 'Teta', lesson: manifest.lessons[0]});
  await getBilingualButton(page, 'Start').click();
  await completePrompts(page, {promptCount, recordedCount: 1});
  await captureScreen('family-ending');
});

test('a voice’s recordings', async ({app, page, backend, captureScreen}) => {
  await app.open({progress: {}});
  await recordFamilyVoice(page, await backend.readManifest(), {
    voiceName: 'Teta',
    recordedCount: 4,
  });
  await captureScreen('family-voices');
  await getButton(page, /^Teta/).click();
  await captureScreen('family-voice-detail');
  await getButton(page, 'Delete this voice').click();
  await captureScreen('family-deletion');
});

test('a denied microphone', async ({app, page, backend, captureScreen}) => {
  const [lesson] = (await backend.readManifest()).lessons;
  await app.open({progress: {}, microphone: 'denied'});
  await openHandOver(page, {voiceName: 'Teta', lesson});
  await expect(page.getByText('The microphone is off')).toBeVisible();
  await captureScreen('family-microphone-denied');
});
