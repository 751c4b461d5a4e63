import {act, screen} from '@testing-library/react-native';

import {
  finishDeck,
  listPlayedWordIds,
  renderWithFamilyVoice,
  selectDeck,
} from '../../../dev/testing/deckSteps';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {computeRepeatDurationMs, GAP_DURATION_MS} from '../../domain/handsFree';
import {MINUTE_MS} from '../../domain/time';
import {joinClitics} from '../../components/romanizedLayout';

/** From Home, starts Lesson 1's deck. Each clip plays until the test ends it. */
async function startDeck(device) {
  device.adapters.audioPlayer.setAutoFinish(false);
  await pressControl(/^Hands-free,/);
  await selectDeck('Latest lesson');
  return device;
}

async function startPlayer(record = {doneLessonCount: 1}) {
  return startDeck(await renderApp({record}));
}

async function finishClip({adapters}) {
  await act(async () => adapters.audioPlayer.finishPlayback());
}

async function setForeground({adapters}, isForeground) {
  await act(async () => adapters.lifecycle.setForeground(isForeground));
}

function getFirstRepeatDurationMs({manifest}) {
  return computeRepeatDurationMs(manifest.words[0].audioDurationMs, 1);
}

async function startPlayerWithFailure() {
  const device = await startPlayer();
  device.adapters.audioPlayer.setPlayError(new Error('decoder error'));
  await pressControl('Skip word');
  device.adapters.audioPlayer.setPlayError(null);
  return device;
}

describe('the sequence', () => {
  test('starts by playing the first word, also with autoplay off', async () => {
    const device = await startPlayer({
      doneLessonCount: 1,
      settings: {autoplay: false},
    });

    expect(listPlayedWordIds(device)).toEqual(['hello']);
  });

  test('stays silent while the learner repeats the word', async () => {
    const device = await startPlayer();
    await finishClip(device);

    await advanceTime(getFirstRepeatDurationMs(device) - 1);

    expect(screen.getByText('Your turn')).toBeOnTheScreen();
    expect(listPlayedWordIds(device)).toEqual(['hello']);
  });

  test('plays the word again, then moves on', async () => {
    const device = await startPlayer();

    await finishClip(device);
    await advanceTime(getFirstRepeatDurationMs(device));
    await finishClip(device);
    await advanceTime(GAP_DURATION_MS);

    expect(listPlayedWordIds(device)).toEqual([
      'hello',
      'hello',
      'good-morning',
    ]);
  });

  test('ends with the record unchanged', async () => {
    const {readRecord} = await startPlayer();
    const recordBefore = readRecord();

    await finishDeck('Skip word');

    expect(screen.getByText('Deck complete!')).toBeOnTheScreen();
    expect(readRecord()).toEqual(recordBefore);
  });

  test('starts over with Go again', async () => {
    const device = await startPlayer();
    await finishDeck('Skip word');

    await pressControl('Go again');

    expect(listPlayedWordIds(device).at(-1)).toBe('hello');
  });

  test('is replaced by the empty state for an empty deck', async () => {
    await startPlayer({});

    expect(
      screen.getByRole('heading', {name: 'Finish a lesson to fill this deck'}),
    ).toBeOnTheScreen();
  });
});

describe('the controls', () => {
  test.each(['Pause', 'Close'])('%s stops the clip', async name => {
    const {adapters} = await startPlayer();

    await pressControl(name);

    expect(adapters.audioPlayer.getActiveUri()).toBeNull();
  });

  test('Pause cancels the second playback', async () => {
    const device = await startPlayer();
    await finishClip(device);

    await pressControl('Pause');
    await advanceTime(MINUTE_MS);

    expect(listPlayedWordIds(device)).toEqual(['hello']);
  });

  test('Resume returns to the start of the word', async () => {
    const device = await startPlayer();
    await finishClip(device);
    await pressControl('Pause');

    await pressControl('Resume');

    expect(screen.getByText('Listen')).toBeOnTheScreen();
    expect(listPlayedWordIds(device)).toEqual(['hello', 'hello']);
  });

  test('Skip word plays the next word', async () => {
    const device = await startPlayer();

    await pressControl('Skip word');

    expect(listPlayedWordIds(device)).toEqual(['hello', 'good-morning']);
  });

  test('Previous word plays the earlier word', async () => {
    const device = await startPlayer();
    await pressControl('Skip word');

    await pressControl('Previous word');

    expect(listPlayedWordIds(device).at(-1)).toBe('hello');
  });

  test('Skip word keeps a paused session paused', async () => {
    const device = await startPlayer();
    await pressControl('Pause');

    await pressControl('Skip word');

    expect(screen.getByText('2/6')).toBeOnTheScreen();
    expect(listPlayedWordIds(device)).toEqual(['hello']);
  });
});

describe('an automatic pause', () => {
  test('follows an interruption', async () => {
    const {adapters} = await startPlayer();

    await act(async () => adapters.audioPlayer.interruptPlayback());

    expect(screen.getByRole('button', {name: 'Resume'})).toBeOnTheScreen();
  });

  test('follows backgrounding between clips, and outlasts it', async () => {
    const device = await startPlayer();
    await finishClip(device);

    await setForeground(device, false);
    await setForeground(device, true);
    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('button', {name: 'Resume'})).toBeOnTheScreen();
    expect(listPlayedWordIds(device)).toEqual(['hello']);
  });

  test('follows a failed clip, whose text stays visible', async () => {
    await startPlayerWithFailure();

    expect(screen.getByText('Couldn’t play')).toBeOnTheScreen();
    expect(screen.getByText(joinClitics('ṣabāḥ il-khēr'))).toBeOnTheScreen();
  });

  test.each([
    ['Retry', 'good-morning'],
    ['Skip word', 'good-morning-reply'],
  ])('after a failed clip ends with %s', async (name, expectedWordId) => {
    const device = await startPlayerWithFailure();

    await pressControl(name);

    expect(listPlayedWordIds(device)).toEqual(['hello', expectedWordId]);
  });
});

describe('Course voice, on a word with a family recording', () => {
  test('pauses without reporting an interruption', async () => {
    await startDeck(await renderWithFamilyVoice());

    await pressControl('Course voice');

    expect(screen.getByRole('button', {name: 'Resume'})).toBeOnTheScreen();
    expect(screen.queryByText(/interrupted/)).not.toBeOnTheScreen();
  });

  test('is not cut off by the second playback', async () => {
    const device = await startDeck(await renderWithFamilyVoice());
    await finishClip(device);

    await pressControl('Course voice');
    await advanceTime(MINUTE_MS);

    expect(device.adapters.audioPlayer.getActiveUri()).toContain(
      device.manifest.words[0].audioKey,
    );
  });
});

describe('the screen', () => {
  test('stays awake while the session runs', async () => {
    const {adapters} = await startPlayer();

    expect(adapters.keepAwake.isActive()).toBe(true);
  });

  test.each([
    ['a pause', () => pressControl('Pause')],
    ['closing', () => pressControl('Close')],
    ['the last word', () => finishDeck('Skip word')],
    ['backgrounding', device => setForeground(device, false)],
  ])('may sleep after %s', async (_name, stopSession) => {
    const device = await startPlayer();

    await stopSession(device);

    expect(device.adapters.keepAwake.isActive()).toBe(false);
  });
});
