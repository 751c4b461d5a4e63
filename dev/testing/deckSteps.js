import {screen} from '@testing-library/react-native';

import {recordPrompt, startRecordingSession} from './familyVoiceSteps';
import {pressControl, relaunchApp, renderApp} from './renderApp';

/** Launches to Home with Lesson 1 done and its first word recorded by "Teta". Returns the device. */
export async function renderWithFamilyVoice() {
  const device = await renderApp({record: {doneLessonCount: 1}});
  await pressControl(/Family voices/);
  await startRecordingSession('Teta');
  await recordPrompt();
  await relaunchApp(device);
  return device;
}

/** On a deck picker, presses the deck titled `deckTitle`. */
export async function selectDeck(deckTitle) {
  await pressControl(new RegExp(`^${deckTitle},`));
}

/** Returns the ids of the words whose course clip has started on `device`, oldest first. */
export function listPlayedWordIds({adapters, manifest}) {
  return adapters.audioPlayer
    .getPlaybacks()
    .map(
      ({uri}) => manifest.words.find(word => uri.endsWith(word.audioKey))?.id,
    );
}

/** Presses the control named `name` until the deck ends. */
export async function finishDeck(name) {
  while (screen.queryByRole('button', {name})) {
    await pressControl(name);
  }
}
