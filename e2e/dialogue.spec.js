import {expect, test} from './support';
import {openDialogue, rolePlayDialogue} from './support/dialogueSteps';
import {getButton} from './support/lessonSteps';

async function openFirstDialogue({app, page, backend}, microphone) {
  const [unit] = (await backend.readManifest()).units;
  const progress = {doneLessonCount: unit.lessonIds.length};
  await app.open({progress, microphone});
  await openDialogue(page, unit);
  return unit.dialogue;
}

test('a downloaded dialogue plays to its end offline', async ({
  app,
  page,
  backend,
}) => {
  await openFirstDialogue({app, page, backend});
  await expect(getButton(page, 'Listen')).toBeVisible();
  await app.goOffline();

  await getButton(page, 'Listen').click();

  await expect(getButton(page, 'Stop')).toBeVisible();
  await expect(getButton(page, 'Listen')).toBeVisible({timeout: 60_000});
  await expect(getButton(page, /^Retry/)).toHaveCount(0);
});

test('a recorded role-play changes no progress', async ({
  app,
  page,
  backend,
}) => {
  const dialogue = await openFirstDialogue({app, page, backend});
  const expectedRecord = await app.readRecord();

  await rolePlayDialogue(page, dialogue, {isRecorded: true});

  expect(await app.readRecord()).toEqual(expectedRecord);
});

test('a role-play completes without the microphone', async ({
  app,
  page,
  backend,
}) => {
  const dialogue = await openFirstDialogue({app, page, backend}, 'denied');

  await rolePlayDialogue(page, dialogue, {roleIndex: 0});

  await expect(getButton(page, 'Swap roles')).toBeVisible();
});
