import {screen} from '@testing-library/react-native';

import {pressControl, relaunchApp} from '../../../dev/testing/renderApp';
import {
  openLesson,
  pressControls,
  publishWithoutWord,
} from '../../../dev/testing/sessionSteps';
import {joinClitics} from '../../components/romanizedLayout';

const skipToCheck = () => pressControls('Say it', 'Can’t speak now');

async function finishWord(english, selfCheckLabel = 'Got it') {
  await skipToCheck();
  await pressControls(english, 'Continue', 'Reveal', selfCheckLabel);
}

test('the Present card plays its word', async () => {
  const {adapters, manifest} = await openLesson('hello');

  expect(adapters.audioPlayer.getPlaybacks()).toMatchObject([
    {uri: expect.stringContaining(manifest.words[0].audioKey)},
  ]);
});

test('the Present card is silent when autoplay is off', async () => {
  const {adapters} = await openLesson('hello', {
    record: {settings: {autoplay: false}},
  });

  expect(adapters.audioPlayer.getPlaybacks()).toEqual([]);
});

test('the chosen speaker form is stored and presented', async () => {
  const device = await openLesson('sorry');

  await pressControl('Speak as a woman');

  expect(device.readRecord().settings.speakerForm).toBe('woman');
  expect(screen.getByText('asfa')).toBeOnTheScreen();
});

test('hearing the other speaker form does not replace the learner’s own', async () => {
  await openLesson('sorry', {record: {settings: {speakerForm: 'woman'}}});
  await pressControl('said by a man', 'radio');

  await pressControl('Say it');

  expect(screen.getByText('asfa')).toBeOnTheScreen();
});

test('a listening check names the word in no text or label', async () => {
  await openLesson('hello');

  await skipToCheck();

  expect(screen.queryByText(/ahlan/)).toBeNull();
  expect(screen.queryByLabelText(/ahlan/)).toBeNull();
});

test('a missed check comes back once, and does not block completion', async () => {
  await openLesson('goodbye');
  await finishWord('Bye', 'Not yet');
  expect(screen.getByText('One more try')).toBeOnTheScreen();

  await pressControls('Reveal', 'Not yet');

  expect(screen.getByRole('heading', {name: 'mabrūk!'})).toBeOnTheScreen();
});

test('"Not sure" counts as a missed check', async () => {
  const device = await openLesson('hello');
  await skipToCheck();

  await pressControls('Not sure', 'Continue', 'Reveal', 'Got it');

  expect(device.readRecord().lessonCheckpoints[0].missedChecks).toEqual([
    {wordId: 'hello', skill: 'recognize'},
  ]);
});

test('a lesson resumes at the same word after a relaunch', async () => {
  const device = await openLesson('hello');
  await finishWord('Hello');

  await relaunchApp(device);
  await pressControl('Continue lesson');

  expect(screen.getByText(joinClitics('ṣabāḥ il-khēr'))).toBeOnTheScreen();
});

test('completion creates ungraded items and no log', async () => {
  const device = await openLesson('goodbye');

  await finishWord('Bye');

  const {reviewItems, recentLogs} = device.readRecord();
  expect(reviewItems.map(item => item.state)).toEqual(Array(12).fill('new'));
  expect(recentLogs).toEqual([]);
});

test('Lesson complete names the outcome and the first review', async () => {
  await openLesson('goodbye');

  await finishWord('Bye');

  expect(screen.getByText(/you can greet a friend/)).toBeOnTheScreen();
  expect(screen.getByText('10 min')).toBeOnTheScreen();
});

test('the display stays on until the lesson is complete', async () => {
  const {adapters} = await openLesson('goodbye');
  expect(adapters.keepAwake.isActive()).toBe(true);

  await finishWord('Bye');

  expect(adapters.keepAwake.isActive()).toBe(false);
});

test('the last lesson of a unit leads to its dialogue', async () => {
  await openLesson('no');
  await finishWord('No');

  await pressControl('Try the unit’s dialogue');

  expect(screen.getByText('At the door')).toBeOnTheScreen();
});

test('a content update does not alter a lesson in progress', async () => {
  const device = await openLesson('fine');
  await publishWithoutWord(device, 'goodbye');

  await finishWord('Fine');

  expect(screen.getByText('salām')).toBeOnTheScreen();
});
