import {expect} from '@playwright/test';
import {waitForSpeech} from './recordingSteps';

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

/** Returns the words of the lesson at `lessonIndex`, in lesson order. */
export function getManifestLessonWords(manifest, lessonIndex) {
  return manifest.lessons[lessonIndex].wordIds.map(wordId =>
    manifest.words.find(word => word.id === wordId),
  );
}

/** Answers the one-time question if it precedes the Present card. */
async function skipSpeakerFormQuestion(page) {
  const answerButton = getButton(page, 'Speak as a man');
  const speedSwitch = page.getByRole('switch', {name: 'Slow speed'});
  await expect(answerButton.or(speedSwitch)).toBeVisible();
  if (await answerButton.isVisible()) {
    await answerButton.click();
  }
}

/** Goes from a Present card to the two waveforms, with a real recording. */
export async function recordImitation(page) {
  await getButton(page, 'Say it').click();
  await waitForSpeech(page);
  await getButton(page, 'I’ve said it').click();
  await expect(getButton(page, 'Play your take')).toBeVisible();
}

/** Each goes from a Present card to the word's listening check. */
const SPEAKING_STEPS = {
  async recorded(page) {
    await recordImitation(page);
    await getButton(page, 'Sounds right').click();
  },
  async denied(page) {
    await getButton(page, 'Say it').click();
    await expect(page.getByText('Say it aloud, then reveal')).toBeVisible();
    await getButton(page, 'Reveal').click();
    await getButton(page, 'Sounds right').click();
  },
  async silent(page) {
    const sayButton = getButton(page, 'Say it');
    const continueButton = getButton(page, 'Continue');
    await expect(sayButton.or(continueButton)).toBeVisible();
    if (await continueButton.isVisible()) {
      await continueButton.click();
      return;
    }
    await sayButton.click();
    await getButton(page, 'Can’t speak now').click();
  },
};

/**
 * Advances `word` from its Present card through both checks, correctly.
 *
 * @param {keyof typeof SPEAKING_STEPS} [speakingMode] `denied` needs a denied microphone.
 */
export async function finishLessonWord(page, word, speakingMode = 'silent') {
  await skipSpeakerFormQuestion(page);
  await SPEAKING_STEPS[speakingMode](page);
  await getButton(page, word.english).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Reveal').click();
  await getButton(page, 'Got it').click();
}

/** Advances the open lesson through `words`, as far as Lesson complete. */
export async function finishLessonWords(page, words, speakingMode) {
  for (const word of words) {
    await finishLessonWord(page, word, speakingMode);
  }
  await expect(page.getByRole('heading', {name: 'mabrūk!'})).toBeVisible();
}

/**
 * Completes Home's next lesson and returns to Home.
 *
 * @param {object[]} words From `getManifestLessonWords`.
 * @param {keyof typeof SPEAKING_STEPS} [speakingMode]
 */
export async function finishNextLesson(page, words, speakingMode) {
  await getButton(page, 'Continue lesson').click();
  await finishLessonWords(page, words, speakingMode);
  await getButton(page, 'Done').click();
}
