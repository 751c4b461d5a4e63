import {expect, test} from './support';
import {recordFamilyVoice} from './support/familyVoiceSteps';
import {getButton} from './support/lessonSteps';

const VOICE_OPTIONS = {voiceName: 'Teta', recordedCount: 1};

test('a family recording is the reference of a lesson after a relaunch', async ({
  app,
  page,
  backend,
}) => {
  await app.open({progress: {}});
  await recordFamilyVoice(page, await backend.readManifest(), VOICE_OPTIONS);
  await app.relaunch();

  await getButton(page, /^(Start|Continue) lesson/).click();

  await expect(page.getByText('Teta’s voice')).toBeVisible();
  await expect(getButton(page, 'Course voice')).toBeVisible();
});
