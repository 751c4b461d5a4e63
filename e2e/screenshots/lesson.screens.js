import {START_MS} from '../../dev/testing/recordBuilders';
import {DAY_MS} from '../../src/domain/time';
import {expect, test} from '../support';
import {failFileWrites, stallMicrophone} from '../support/faultSteps';
import {
  getButton,
  getManifestLessonWords,
  recordImitation,
} from '../support/lessonSteps';
import {waitForSpeech} from '../support/recordingSteps';

/** Opens Home with the lesson of `word` next, and interrupted at that word. */
async function openAtWord(app, manifest, word, options = {}) {
  const {missedChecks = [], speakerForm = 'man', microphone} = options;
  const {lessonId} = word;
  const wordId = missedChecks.length > 0 ? null : word.id;
  const progress = {
    doneLessonCount: manifest.lessons.findIndex(({id}) => id === lessonId),
    completedAtMs: START_MS - DAY_MS,
    lessonCheckpoints: [{lessonId, wordId, missedChecks}],
    settings: {speakerForm},
  };
  await app.open({progress, microphone});
}

test('lesson steps', async ({app, backend, page, captureScreen}) => {
  const manifest = await backend.readManifest();
  const word = manifest.words.find(({id}) => id === 'how-are-you');
  await openAtWord(app, manifest, word);
  await getButton(page, 'Continue lesson').click();
  await expect(getButton(page, 'Say it')).toBeVisible();
  await captureScreen('lesson-present');
  await recordImitation(page);
  await captureScreen('lesson-say-it-comparison');
  await getButton(page, 'Sounds right').click();
  await captureScreen('lesson-listening');
  await getButton(page, word.english).click();
  await captureScreen('lesson-listening-correct');
  await getButton(page, 'Continue').click();
  await captureScreen('lesson-speaking');
  await getButton(page, 'Reveal').click();
  await captureScreen('lesson-speaking-revealed');
  await getButton(page, 'Got it').click();
  await getButton(page, 'Say it').click();
  await expect(getButton(page, 'Stop recording')).toBeVisible();
  await captureScreen('lesson-say-it-recording');
});

test('a failed and a slow recording', async ({app, page, captureScreen}) => {
  await app.open({progress: {}});
  await getButton(page, 'Continue lesson').click();
  await recordImitation(page);
  await failFileWrites(page);
  await getButton(page, 'Try again').click();
  await waitForSpeech(page);
  await getButton(page, 'I’ve said it').click();
  await expect(page.getByText('That didn’t record')).toBeVisible();
  await captureScreen('lesson-say-it-failed');
  await stallMicrophone(page);
  await getButton(page, 'Try again').click();
  await captureScreen('lesson-say-it-starting');
});

test('longest phrase without a microphone', async ({
  app,
  backend,
  page,
  captureScreen,
}) => {
  const manifest = await backend.readManifest();
  const [word] = manifest.words.toSorted(
    (first, second) => second.romanized.length - first.romanized.length,
  );
  await openAtWord(app, manifest, word, {microphone: 'denied'});
  await getButton(page, 'Continue lesson').click();
  await expect(getButton(page, 'Say it')).toBeVisible();
  await captureScreen('lesson-present-longest');
  await getButton(page, 'Say it').click();
  await expect(getButton(page, 'Reveal')).toBeVisible();
  await captureScreen('lesson-say-it-denied');
  await getButton(page, 'Reveal').click();
  await captureScreen('lesson-say-it-denied-revealed');
});

test('speaker form and silent mode', async ({
  app,
  backend,
  page,
  captureScreen,
}) => {
  const manifest = await backend.readManifest();
  const word = manifest.words.find(({id}) => id === 'good');
  await openAtWord(app, manifest, word, {speakerForm: null});
  await getButton(page, 'Continue lesson').click();
  await expect(getButton(page, 'Speak as a woman')).toBeVisible();
  await captureScreen('lesson-speaker-form');
  for (const name of [
    'Speak as a woman',
    'Say it',
    'Can’t speak now',
    word.english,
    'Continue',
    'Reveal',
    'Got it',
  ]) {
    await getButton(page, name).click();
  }
  await captureScreen('lesson-present-silent');
});

test('retry and completion', async ({app, backend, page, captureScreen}) => {
  const manifest = await backend.readManifest();
  const [word] = getManifestLessonWords(manifest, 0);
  await openAtWord(app, manifest, word, {
    missedChecks: [{wordId: word.id, skill: 'recognize'}],
  });
  await getButton(page, 'Continue lesson').click();
  await page
    .getByRole('group', {name: 'Meanings'})
    .getByRole('button')
    .filter({hasNotText: word.english})
    .first()
    .click();
  await captureScreen('lesson-retry-wrong');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen('lesson-complete');
});

test('download', async ({app, backend, page, captureScreen}) => {
  const manifest = await backend.readManifest();
  const [word] = getManifestLessonWords(manifest, 1);
  const heldRoutes = [];
  await page.route(`**/audio/${word.audioKey}`, route =>
    heldRoutes.push(route),
  );
  await openAtWord(app, manifest, word);
  await getButton(page, 'Continue lesson').click();
  await expect(page.getByText('Getting the audio')).toBeVisible();
  await captureScreen('lesson-downloading');
  await Promise.all(heldRoutes.map(route => route.abort()));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('lesson-offline');
});
