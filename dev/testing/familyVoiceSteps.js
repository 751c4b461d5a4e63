import {fireEvent, screen} from '@testing-library/react-native';

import {createRecordingLibrary} from '../../src/services/recordingLibrary';
import {pressControl} from './renderApp';

/** From Family voices, names a voice and opens the lesson list. */
export async function submitVoiceName(name) {
  await pressControl('Add a voice');
  fireEvent.changeText(screen.getByLabelText('Their name'), name);
  await pressControl('Continue');
}

/** From Family voices, opens the first prompt of "Saying hello". */
export async function startRecordingSession(name) {
  await submitVoiceName(name);
  await pressControl(/^Saying hello/);
  await pressControl(/Start$/);
}

export async function recordPrompt(startLabel = /Record$/) {
  await pressControl(startLabel);
  await pressControl(/Stop$/);
}

/** From a prompt, skips `promptCount` prompts. */
export async function skipPrompts(promptCount) {
  for (let index = 0; index < promptCount; index += 1) {
    await pressControl(/Skip$/);
  }
}

/** Returns the recordings of the stored index. */
export async function readRecordings({fileSystem}) {
  const index = await fileSystem.readText('recordings/index.json');
  return JSON.parse(index).recordings;
}

/**
 * Stores a recording in a fake `fileSystem`, before the app launches.
 * @param {{wordId: string, romanized: string, voiceName: string}} subject
 */
export async function storeFamilyRecording(fileSystem, subject) {
  const uri = 'file:///cache/family.m4a';
  fileSystem.addExternalFile(uri, new Uint8Array(100));
  await createRecordingLibrary({fileSystem}).saveRecording(
    {uri, durationMs: 800, levels: [0.2, 0.8, 0.2]},
    subject,
  );
}
