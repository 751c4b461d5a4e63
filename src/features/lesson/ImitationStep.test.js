import {act, screen} from '@testing-library/react-native';

import {advanceTime, pressControl} from '../../../dev/testing/renderApp';
import {
  openLesson,
  pressControls,
  pressTwice,
} from '../../../dev/testing/sessionSteps';

const listPlayedUris = ({adapters}) =>
  adapters.audioPlayer.getPlaybacks().map(playback => playback.uri);

test('the microphone is not requested before the first "Say it"', async () => {
  const {adapters} = await openLesson('hello');
  expect(adapters.audioRecorder.getPromptCount()).toBe(0);

  await pressControl('Say it');

  expect(adapters.audioRecorder.getPromptCount()).toBe(1);
});

test('the cue to speak waits until the microphone has opened', async () => {
  const {adapters} = await openLesson('hello');
  adapters.audioRecorder.setStartupDelay(1000);
  await pressControl('Say it');
  expect(screen.getByText('One moment…')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'I’ve said it'})).toBeDisabled();

  await advanceTime(1000);

  expect(screen.getByText('Recording. Say it now')).toBeOnTheScreen();
});

test('a recording plays, followed by the reference clip', async () => {
  const device = await openLesson('hello');

  await pressControls('Say it', 'I’ve said it');

  expect(listPlayedUris(device).slice(-2)).toEqual([
    expect.stringMatching(/\.m4a$/),
    expect.stringContaining(device.manifest.words[0].audioKey),
  ]);
});

test('a recording stops after 5 seconds', async () => {
  await openLesson('hello');
  await pressControl('Say it');

  await advanceTime(5000);

  expect(screen.getByText('5.0 s')).toBeOnTheScreen();
});

test('"Say it" tapped twice does not stop the recording', async () => {
  const {adapters} = await openLesson('hello');

  await pressTwice('Say it', 'I’ve said it');

  expect(adapters.audioRecorder.isRecording()).toBe(true);
});

test('a 0-byte recording asks to try again, and the earlier one still plays', async () => {
  const device = await openLesson('hello');
  await pressControls('Say it', 'I’ve said it');
  const earlierUri = listPlayedUris(device).at(-2);
  device.adapters.audioRecorder.setFileBytes(0);

  await pressControls('Try again', 'I’ve said it', 'Play your take');

  expect(screen.getByRole('alert')).toHaveTextContent(/Try again/);
  expect(listPlayedUris(device).at(-1)).toBe(earlierUri);
});

test('a call during a recording offers to record again', async () => {
  const {adapters} = await openLesson('hello');
  await pressControl('Say it');

  await act(async () => adapters.audioRecorder.interruptRecording());

  expect(screen.getByRole('button', {name: 'Say it'})).toBeOnTheScreen();
});

test('leaving the lesson cancels a recording', async () => {
  const {adapters} = await openLesson('hello');

  await pressControls('Say it', 'Leave lesson');

  expect(adapters.audioRecorder.isRecording()).toBe(false);
});

test('"Sounds right" signals success', async () => {
  const {adapters} = await openLesson('hello');

  await pressControls('Say it', 'I’ve said it', 'Sounds right');

  expect(adapters.haptics.getSignals()).toEqual(['success']);
});

test('a denied microphone shows the no-recording prompt', async () => {
  const {adapters} = await openLesson('hello');
  adapters.audioRecorder.setPromptAnswer('denied');

  await pressControl('Say it');

  expect(screen.getByText('Say it aloud, then reveal')).toBeOnTheScreen();
});

test('"Can’t speak now" skips "Say it" for the following words', async () => {
  await openLesson('hello');
  await pressControls('Say it', 'Can’t speak now');
  await pressControls('Hello', 'Continue', 'Reveal', 'Got it');

  await pressControl('Continue');

  expect(screen.getByText('What does it mean?')).toBeOnTheScreen();
});

test('the form selected on the Present card is the one to say', async () => {
  await openLesson('how-are-you');
  await pressControl('to a woman', 'radio');

  await pressControl('Say it');

  expect(screen.getByText('izzayyik?')).toBeOnTheScreen();
});
