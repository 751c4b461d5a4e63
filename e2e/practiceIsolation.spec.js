import {createCredentials, expect, test} from './support';
import {backUpNow, createAccount} from './support/accountSteps';
import {openHandsFree} from './support/deckSteps';
import {openDialogue, rolePlayDialogue} from './support/dialogueSteps';
import {recordFamilyVoice} from './support/familyVoiceSteps';
import {getButton, recordImitation} from './support/lessonSteps';
import {openPhrasebook, searchFor, showPhrase} from './support/wordSteps';

/** Each goes from Home through one feature that is outside the schedule. */
const PRACTICE_STEPS = {
  async soundGuide(page) {
    await getButton(page, /^Sound guide/).click();
    await getButton(page, /^3:/).click();
    await getButton(page, /^Play /)
      .first()
      .click();
  },
  async phrasebook(page) {
    await openPhrasebook(page);
    await searchFor(page, 'goodbye');
    await showPhrase(page, 'Goodbye');
  },
  async dialogue(page, {units: [unit]}) {
    await openDialogue(page, unit);
    await rolePlayDialogue(page, unit.dialogue);
  },
  familyVoices: (page, manifest) =>
    recordFamilyVoice(page, manifest, {voiceName: 'Teta', recordedCount: 1}),
  async handsFree(page) {
    await openHandsFree(page, 'Latest lesson');
    await expect(page.getByText(/^2\/\d$/)).toBeVisible({timeout: 30_000});
  },
  async progress(page) {
    await getButton(page, /See your progress$/).click();
    await expect(page.getByText('Understanding')).toBeVisible();
  },
};

for (const [featureName, runPracticeSteps] of Object.entries(PRACTICE_STEPS)) {
  test(`${featureName} changes no dueAt, streak or lesson status`, async ({
    app,
    backend,
    page,
  }) => {
    await app.open({progress: {doneLessonCount: 5}});
    const expectedRecord = await app.readRecord();

    await runPracticeSteps(page, await backend.readManifest());

    expect(await app.readRecord()).toEqual(expectedRecord);
  });
}

test('no request carries audio, with recordings on the phone and a backup made', async ({
  app,
  backend,
  page,
}) => {
  const bodiesByPath = {};
  page.on('request', request => {
    if (request.postDataBuffer()) {
      bodiesByPath[new URL(request.url()).pathname] = request.postData();
    }
  });
  await app.open({
    progress: {doneLessonCount: 1, settings: {speakerForm: 'man'}},
  });
  await PRACTICE_STEPS.familyVoices(page, await backend.readManifest());
  await app.relaunch();
  await getButton(page, 'Continue lesson').click();
  await recordImitation(page);
  await app.relaunch();

  await createAccount(page, createCredentials());
  await backUpNow(page);

  const record = await app.readRecord();
  expect(Object.keys(bodiesByPath)).toEqual(['/auth/register', '/backup']);
  expect(JSON.parse(bodiesByPath['/backup'])).toEqual({
    schemaVersion: 1,
    lessonProgress: record.lessonProgress,
    reviewItems: record.reviewItems,
    reviewLogs: [],
    settings: record.settings,
    dailyActivity: record.dailyActivity,
    starredWordIds: [],
    unpresentedWordIds: [],
  });
});
