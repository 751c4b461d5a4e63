import {expect, test} from '../support';
import {
  openDialogue,
  recordReply,
  rolePlayDialogue,
  selectRole,
} from '../support/dialogueSteps';
import {failFileWrites, failPlayback} from '../support/faultSteps';
import {getButton} from '../support/lessonSteps';
import {waitForSpeech} from '../support/recordingSteps';

/** This unit's dialogue has the longest line of the course. */
const LONG_LINE_UNIT_INDEX = 4;

async function openDoneUnit({app, backend}, unitIndex, options) {
  const {units} = await backend.readManifest();
  const doneLessonCount = units
    .slice(0, unitIndex + 1)
    .flatMap(unit => unit.lessonIds).length;
  await app.open({progress: {doneLessonCount}, ...options});
  return units[unitIndex];
}

test('a transcript and its turns', async ({
  app,
  page,
  backend,
  captureScreen,
}) => {
  const unit = await openDoneUnit({app, backend}, LONG_LINE_UNIT_INDEX);
  const {dialogue} = unit;
  await openDialogue(page, unit);
  await page.getByText(dialogue.roles[1], {exact: true}).first().click();
  await captureScreen('dialogue-transcript');
  await getButton(page, 'Take a role').click();
  await captureScreen('dialogue-roles');
  await getButton(page, `Speak as ${dialogue.roles[0]}`).click();
  await getButton(page, 'Reveal').click();
  await captureScreen('dialogue-revealed');
  await getButton(page, 'Continue').click();
  await captureScreen('dialogue-turn');
  await recordReply(page);
  await captureScreen('dialogue-comparison');
});

test('the ending', async ({app, page, backend, captureScreen}) => {
  const unit = await openDoneUnit({app, backend}, 0);
  await openDialogue(page, unit);
  await rolePlayDialogue(page, unit.dialogue);
  await captureScreen('dialogue-ending');
});

test('a denied microphone', async ({app, page, backend, captureScreen}) => {
  const unit = await openDoneUnit({app, backend}, 0, {microphone: 'denied'});
  await openDialogue(page, unit);
  await selectRole(page, unit.dialogue, 1);
  await getButton(page, 'Record').click();
  await expect(page.getByText('Say it aloud, then reveal')).toBeVisible();
  await captureScreen('dialogue-microphone-denied');
});

test('failures', async ({app, page, backend, captureScreen}) => {
  const unit = await openDoneUnit({app, backend}, 0);
  await openDialogue(page, unit);
  await expect(getButton(page, 'Listen')).toBeVisible();
  await failPlayback(page);
  await failFileWrites(page);
  await getButton(page, 'Listen').click();
  await expect(getButton(page, /^Retry/)).toBeVisible();
  await captureScreen('dialogue-playback-failed');
  await selectRole(page, unit.dialogue, 1);
  await getButton(page, 'Record').click();
  await waitForSpeech(page);
  await getButton(page, 'Stop recording').click();
  await expect(page.getByText('That didn’t record')).toBeVisible();
  await captureScreen('dialogue-recording-failed');
});

test('missing audio', async ({app, page, backend, captureScreen}) => {
  const audioUrl = `${backend.apiUrl}/audio/*`;
  await page.route(audioUrl, route => route.abort());
  await openDialogue(page, await openDoneUnit({app, backend}, 0));
  await expect(page.getByText('Download this dialogue')).toBeVisible();
  await captureScreen('dialogue-offline');
  await page.route(audioUrl, route =>
    route.fulfill({
      status: 503,
      json: {code: 'unavailable', message: 'unavailable'},
    }),
  );
  await getButton(page, 'Try again').click();
  await expect(page.getByText('This dialogue didn’t download')).toBeVisible();
  await captureScreen('dialogue-download-failed');
  // A request that gets no answer keeps the download pending.
  await page.route(audioUrl, () => {});
  await getButton(page, 'Try again').click();
  await captureScreen('dialogue-downloading');
});
