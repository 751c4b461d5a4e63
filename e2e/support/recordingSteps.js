import {expect} from '@playwright/test';

const SPEECH_DURATION_MS = 500;

/** Waits until the microphone has opened, then for the length of a short word. */
export async function waitForSpeech(page) {
  const stopButton = page.getByRole('button', {
    name: /^Stop recording$|, Stop$/,
  });
  await expect(stopButton).toBeEnabled();
  await page.waitForTimeout(SPEECH_DURATION_MS);
}
