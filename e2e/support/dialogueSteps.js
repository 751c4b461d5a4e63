import {expect} from '@playwright/test';
import {buildDialogueTurns} from '../../src/domain/dialogue';
import {getButton} from './lessonSteps';
import {waitForSpeech} from './recordingSteps';

/** Goes from Home to the dialogue of `unit`, whose lessons must be done. */
export async function openDialogue(page, unit) {
  await page.getByRole('button', {name: /^Course,/}).click();
  const unitButton = page.getByRole('button', {name: `Unit ${unit.order},`});
  if ((await unitButton.getAttribute('aria-expanded')) !== 'true') {
    await unitButton.click();
  }
  await page
    .getByRole('button', {name: `${unit.dialogue.title}, Dialogue`})
    .click();
}

/** Goes from the transcript to the first turn of the role `roleIndex`. */
export async function selectRole(page, dialogue, roleIndex) {
  await getButton(page, 'Take a role').click();
  await getButton(page, `Speak as ${dialogue.roles[roleIndex]}`).click();
}

/** Records the current reply, and waits for the comparison. */
export async function recordReply(page) {
  await getButton(page, 'Record').click();
  await waitForSpeech(page);
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Play your take')).toBeVisible();
}

/**
 * Goes from the transcript to the ending, as the role `roleIndex`.
 *
 * @param {{roleIndex?: 0 | 1, isRecorded?: boolean}} [options] Without
 *   `isRecorded`, each reply is only revealed.
 */
export async function rolePlayDialogue(
  page,
  dialogue,
  {roleIndex = 1, isRecorded = false} = {},
) {
  await selectRole(page, dialogue, roleIndex);
  for (const {replyLine} of buildDialogueTurns(dialogue.lines, roleIndex)) {
    if (replyLine) {
      await expect(page.getByText(replyLine.english)).toBeVisible();
      await (isRecorded
        ? recordReply(page)
        : getButton(page, 'Reveal').click());
    }
    await getButton(page, /^(Continue|Finish)$/).click();
  }
  await expect(page.getByText('You held a conversation!')).toBeVisible();
}
