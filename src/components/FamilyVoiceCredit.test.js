import {screen} from '@testing-library/react-native';

import {createFakeFileSystem} from '../../dev/fakes/fileSystem';
import {storeFamilyRecording} from '../../dev/testing/familyVoiceSteps';
import {pressControl} from '../../dev/testing/renderApp';
import {
  openLesson,
  openReview,
  pressControls,
} from '../../dev/testing/sessionSteps';

const ROMANIZED_BY_WORD_ID = {hello: 'ahlan', goodbye: 'salām', sorry: 'āsif'};
const TO_LISTENING = ['Say it', 'Can’t speak now'];
const TO_ANSWER = [...TO_LISTENING, 'Bye', 'Continue', 'Reveal'];

/** Returns the options of `renderApp` for a phone on which Teta has recorded `wordId`. */
async function createVoiceOptions(wordId) {
  const fileSystem = createFakeFileSystem();
  await storeFamilyRecording(fileSystem, {
    wordId,
    romanized: ROMANIZED_BY_WORD_ID[wordId],
    voiceName: 'Teta',
  });
  return {adapters: {fileSystem}};
}

async function expectCredit({adapters, manifest}, wordId) {
  expect(screen.getByText(/^Teta/)).toBeOnTheScreen();
  await pressControl('Course voice');
  const {audioKey} = manifest.words.find(word => word.id === wordId);
  expect(adapters.audioPlayer.getPlaybacks().at(-1).uri).toContain(audioKey);
}

describe('a family voice is named, and the course clip is one tap away', () => {
  test.each([
    ['the Present card', 'hello', []],
    ['the speaker form question', 'sorry', []],
    ['the comparison', 'hello', ['Say it', 'I’ve said it']],
    ['the listening check', 'hello', TO_LISTENING],
    ['the speaking check', 'goodbye', TO_ANSWER],
    ['Lesson complete', 'goodbye', [...TO_ANSWER, 'Got it']],
  ])('on %s', async (_, wordId, controlNames) => {
    const device = await openLesson(wordId, await createVoiceOptions(wordId));

    await pressControls(...controlNames);

    await expectCredit(device, wordId);
  });

  test('on "Say it" without a microphone', async () => {
    const device = await openLesson('hello', await createVoiceOptions('hello'));
    device.adapters.audioRecorder.setPromptAnswer('denied');

    await pressControls('Say it', 'Reveal');

    await expectCredit(device, 'hello');
  });

  test.each([
    ['a revealed meaning', ['Reveal']],
    ['the review summary', ['Reveal', /^Again/]],
  ])('on %s', async (_, controlNames) => {
    const options = await createVoiceOptions('hello');
    const device = await openReview([{wordId: 'hello'}], {}, options);

    await pressControls(...controlNames);

    await expectCredit(device, 'hello');
  });
});

test('without a family recording there is no "Course voice" button', async () => {
  await openLesson('hello');

  await pressControls('Say it', 'I’ve said it');

  expect(screen.queryByRole('button', {name: 'Course voice'})).toBeNull();
});
