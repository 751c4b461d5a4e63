import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {advanceTime, pressControl} from '../../../dev/testing/renderApp';
import {
  openReview,
  pressControls,
  pressTwice,
  renderWithDueItems,
} from '../../../dev/testing/sessionSteps';

const HOUR_MS = 60 * 60 * 1000;
const GOOD = 'Good, 1 day';
const ITEMS = [{wordId: 'tea'}, {wordId: 'coffee'}];

const listGrades = device =>
  device.readRecord().recentLogs.map(log => log.grade);

test('a correct pick is stored as Good before "Continue"', async () => {
  const device = await openReview(ITEMS);

  await pressControl('Tea');

  expect(listGrades(device)).toEqual(['good']);
});

test('a wrong pick is Again', async () => {
  const device = await openReview(ITEMS);

  await pressControl(
    ['Coffee', 'Water'].find(name => screen.queryByRole('button', {name})),
  );

  expect(listGrades(device)).toEqual(['again']);
});

test('each grade button shows its interval', async () => {
  await openReview([{wordId: 'tea', reps: 2, intervalDays: 10}]);

  await pressControl('Reveal');

  const buttons = screen.getAllByRole('button', {name: /, \d+ (min|days)$/});
  expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
    'Again, 10 min',
    'Hard, 12 days',
    'Good, 25 days',
    'Easy, 33 days',
  ]);
});

test('elapsedMs is the real duration when the clock is set back', async () => {
  const device = await openReview(ITEMS);
  await advanceTime(3000);
  jest.setSystemTime(Date.now() - HOUR_MS);

  await pressControl('Tea');

  // 500 ms passed after the press that opened the review.
  expect(device.readRecord().recentLogs[0].elapsedMs).toBe(3500);
});

test('Good tapped twice during a slow write grades one item', async () => {
  const device = await openReview(ITEMS);
  await pressControl('Reveal');
  device.adapters.storage.setWriteDelay(500);

  await pressTwice(GOOD);
  await advanceTime(2000);

  expect(listGrades(device)).toEqual(['good']);
  expect(screen.getByRole('button', {name: 'Coffee'})).toBeEnabled();
});

test('Good tapped twice on the last item during a slow write stores one log', async () => {
  const device = await openReview([{wordId: 'tea'}]);
  await pressControl('Reveal');
  device.adapters.storage.setWriteDelay(500);

  await pressTwice(GOOD);
  await advanceTime(2000);

  expect(listGrades(device)).toEqual(['good']);
});

test('the second tap on Good does not reveal the next item', async () => {
  await openReview(ITEMS);
  await pressControl('Reveal');

  await pressTwice(GOOD, 'Reveal');

  expect(screen.getByText('What does it mean?')).toBeOnTheScreen();
});

test.each(['recognize', 'produce'])(
  'Reveal tapped twice gives a %s item no grade',
  async skill => {
    const device = await openReview([{wordId: 'tea', skill}]);

    await pressTwice('Reveal', GOOD);

    expect(listGrades(device)).toEqual([]);
  },
);

test('a playback failure shows the romanization and a retry button', async () => {
  const {adapters} = await renderWithDueItems(ITEMS);
  adapters.audioPlayer.setPlayError(new Error('decoder failed'));

  await pressControl('Review');

  expect(screen.getByText('shāy')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Retry: Play the word'}),
  ).toBeOnTheScreen();
});

test.each([
  [0, 'to a man', 'izzayyak?'],
  [1, 'to a woman', 'izzayyik?'],
])('production after %i reps asks for "%s"', async (reps, person, answer) => {
  await openReview([{wordId: 'how-are-you', skill: 'produce', reps}]);

  await pressControl('Reveal');

  expect(screen.getByText(person)).toBeOnTheScreen();
  expect(screen.getByText(answer)).toBeOnTheScreen();
});

test('Reveal during a recording keeps the recording', async () => {
  await openReview([{wordId: 'tea', skill: 'produce'}]);

  await pressControls('Record', 'Reveal');

  expect(screen.getByRole('button', {name: 'Your take'})).toBeOnTheScreen();
});

test('Reveal before the microphone has opened cancels the recording', async () => {
  const {adapters} = await openReview([{wordId: 'tea', skill: 'produce'}]);
  adapters.audioRecorder.setStartupDelay(2000);

  await pressControls('Record', 'Reveal');

  expect(adapters.audioRecorder.isRecording()).toBe(false);
  expect(screen.queryByRole('button', {name: 'Your take'})).toBeNull();
});

test('Record tapped twice keeps recording', async () => {
  const {adapters} = await openReview([{wordId: 'tea', skill: 'produce'}]);

  await pressTwice('Record', 'Stop recording');

  expect(adapters.audioRecorder.isRecording()).toBe(true);
});

describe('the preloaded next question', () => {
  test('is hidden from a screen reader', async () => {
    await openReview([{wordId: 'tea'}, {wordId: 'coffee', skill: 'produce'}]);

    expect(screen.queryByText('Say it in Egyptian')).toBeNull();
    expect(
      screen.getByText('Say it in Egyptian', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  test('takes no keyboard focus', async () => {
    await openReview(ITEMS);

    const buttons = screen.getAllByLabelText('Reveal', {
      includeHiddenElements: true,
    });

    expect(buttons.map(button => button.props.tabIndex)).toEqual([
      undefined,
      -1,
    ]);
  });

  test('is not announced', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await openReview([{wordId: 'tea'}, {wordId: 'coffee', skill: 'produce'}]);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['What does it mean?'],
    ]);
  });

  test('plays only once it is shown', async () => {
    const {adapters} = await openReview(ITEMS);
    expect(adapters.audioPlayer.getPlaybacks()).toHaveLength(1);

    await pressControls('Reveal', GOOD);

    expect(adapters.audioPlayer.getPlaybacks()).toHaveLength(2);
  });

  test('is timed from when it is shown', async () => {
    const device = await openReview(ITEMS);
    await advanceTime(3000);

    await pressControls('Reveal', GOOD, 'Coffee');

    expect(device.readRecord().recentLogs[1].elapsedMs).toBe(500);
  });
});
