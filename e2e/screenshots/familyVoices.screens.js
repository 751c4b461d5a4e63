import {createRecord} from '../../dev/testing/recordBuilders';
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
import {failFileWrites, failPlayback} from '../support/faultSteps';
import {getButton, recordImitation} from '../support/lessonSteps';
import {waitForSpeech} from '../support/recordingSteps';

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
  await failFileWrites(page);
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Couldn’t delete')).toBeVisible();
  await captureScreen('family-deletion-failed');
});

test('failures', async ({app, page, backend, captureScreen}) => {
  const [lesson] = (await backend.readManifest()).lessons;
  await app.open({progress: {}});
  await getButton(page, /^Family voices/).click();
  await getButton(page, 'Add a voice').click();
  await getButton(page, 'Continue').click();
  await captureScreen('family-name-missing');
  await page.getByRole('radio', {name: 'Teta'}).click();
  await getButton(page, 'Continue').click();
  await selectLesson(page, lesson);
  await getBilingualButton(page, 'Start').click();
  await recordPrompt(page);
  await failPlayback(page);
  await getBilingualButton(page, 'Listen').click();
  await captureScreen('family-playback-failed');
  await failFileWrites(page);
  await getBilingualButton(page, 'Redo').click();
  await waitForSpeech(page);
  await getBilingualButton(page, 'Stop').click();
  await expect(page.getByText('That didn’t record')).toBeVisible();
  await captureScreen('family-recording-failed');
});

test('a lesson in a family voice', async ({
  app,
  page,
  backend,
  captureScreen,
}) => {
  const manifest = await backend.readManifest();
  const [{id: lessonId, wordIds}] = manifest.lessons;
  await app.open({progress: {}});
  await recordFamilyVoice(page, manifest, {
    voiceName: 'Teta',
    recordedCount: 2,
  });
  await app.relaunch();
  await getButton(page, 'Continue lesson').click();
  await expect(getButton(page, 'Course voice')).toBeVisible();
  await captureScreen('family-lesson-present');
  await recordImitation(page);
  await captureScreen('family-lesson-comparison');
  const missedChecks = [{wordId: wordIds[0], skill: 'recognize'}];
  const lessonCheckpoints = [{lessonId, wordId: null, missedChecks}];
  await app.seedRecord(createRecord(manifest, {lessonCheckpoints}));
  await getButton(page, 'Continue lesson').click();
  await getButton(page, 'Not sure').click();
  await captureScreen('family-lesson-listening');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen('family-lesson-complete');
});

test('a denied microphone', async ({app, page, backend, captureScreen}) => {
  const [lesson] = (await backend.readManifest()).lessons;
  await app.open({progress: {}, microphone: 'denied'});
  await openHandOver(page, {voiceName: 'Teta', lesson});
  await expect(page.getByText('The microphone is off')).toBeVisible();
  await captureScreen('family-microphone-denied');
});
