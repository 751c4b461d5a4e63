import {expect} from '@playwright/test';
import {listWordUtterances} from '../../src/domain/courseAudio';
import {getButton, getManifestLessonWords} from './lessonSteps';
import {waitForSpeech} from './recordingSteps';

/** Returns a button of the relative's screens by the English half of its label. */
export function getBilingualButton(page, englishLabel) {
  return getButton(page, new RegExp(`, ${englishLabel}$`));
}

/** Goes from Home to the hand-over screen. */
export async function openHandOver(page, {voiceName, lesson}) {
  await page.getByRole('button', {name: /^Family voices/}).click();
  await getButton(page, 'Add a voice').click();
  await page.getByLabel('Their name').fill(voiceName);
  await getButton(page, 'Continue').click();
  await selectLesson(page, lesson);
}

/** Selects `lesson` in the list of lessons to record. */
export async function selectLesson(page, lesson) {
  await getButton(page, /record/)
    .filter({has: page.getByText(lesson.title, {exact: true})})
    .click();
}

/** Records the current prompt, and waits until it is stored. */
export async function recordPrompt(page) {
  await getBilingualButton(page, 'Record').click();
  await waitForSpeech(page);
  await getBilingualButton(page, 'Stop').click();
  await expect(page.getByText('Recorded', {exact: true})).toBeVisible();
}

/** From the first prompt, records `recordedCount` prompts and skips the rest. */
export async function completePrompts(page, {promptCount, recordedCount}) {
  for (let index = 0; index < promptCount; index += 1) {
    await expect(page.getByText(`${index + 1}/${promptCount}`)).toBeVisible();
    if (index < recordedCount) {
      await recordPrompt(page);
    }
    await getBilingualButton(page, '(Next|Finish|Skip)').click();
  }
}

export function countLessonPrompts(manifest, lessonIndex) {
  return listWordUtterances(getManifestLessonWords(manifest, lessonIndex))
    .length;
}

/**
 * Goes from Home through a recording session, to the list of voices.
 *
 * @param {{voiceName: string, lessonIndex?: number, recordedCount?: number}} options
 *   `recordedCount` defaults to every form of every word.
 */
export async function recordFamilyVoice(
  page,
  manifest,
  {voiceName, lessonIndex = 0, recordedCount = Infinity},
) {
  const promptCount = countLessonPrompts(manifest, lessonIndex);
  await openHandOver(page, {voiceName, lesson: manifest.lessons[lessonIndex]});
  await getBilingualButton(page, 'Start').click();
  await completePrompts(page, {promptCount, recordedCount});
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Add a voice')).toBeVisible();
}
