import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createFakeCourse} from '../../../dev/fakeApi/course';
import {buildManifest} from '../../../dev/fakeApi/manifestBuilders';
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

const ANIMATION_TIMEOUT_MS = 500;

async function openLatestLesson(direction) {
  await pressControl(/^Flashcards,/);
  await pressControl(direction, 'radio');
  await selectDeck('Latest lesson');
}

async function openDeck({direction = 'Listen to Meaning', settings} = {}) {
  const device = await renderApp({record: {doneLessonCount: 1, settings}});
  await openLatestLesson(direction);
  return device;
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(0);
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

async function dragCard({translationX, velocityX = 0, endState = State.END}) {
  await fireGesture('card-pan', [
    {state: State.BEGAN},
    {state: State.ACTIVE, translationX},
    {state: endState, translationX, velocityX},
  ]);
}

describe('a Listen to Meaning card', () => {
  test('plays its word when it appears', async () => {
    const device = await openDeck();

    expect(listPlayedWordIds(device)).toEqual(['hello']);
  });

  test('stays silent with autoplay off', async () => {
    const device = await openDeck({settings: {autoplay: false}});

    expect(listPlayedWordIds(device)).toEqual([]);
  });

  test('hides the meaning before the flip', async () => {
    await openDeck();

    expect(
      screen.queryByText('Hello', {includeHiddenElements: true}),
    ).not.toBeOnTheScreen();
  });

  test('shows the meaning after Flip', async () => {
    await openDeck();

    await pressControl('Flip');

    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  test('announces the meaning after Flip', async () => {
    await openDeck();

    await pressControl('Flip');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Hello',
    );
  });

  test('offers a retry when its clip fails', async () => {
    const {adapters} = await openDeck();
    adapters.audioPlayer.setPlayError(new Error('decoder error'));

    await pressControl('Play ahlan');

    expect(
      screen.getByRole('button', {name: 'Retry: Play ahlan'}),
    ).toBeOnTheScreen();
  });
});

describe('a Meaning to Say card', () => {
  const direction = 'Meaning to Say';

  test('plays nothing before the flip', async () => {
    const device = await openDeck({direction});

    expect(listPlayedWordIds(device)).toEqual([]);
  });

  test('has its answer in no text or label before the flip', async () => {
    await openDeck({direction, settings: {showArabicScript: true}});

    const answer = /ahlan|أهلاً/;
    const options = {includeHiddenElements: true};
    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.queryByText(answer, options)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(answer, options)).not.toBeOnTheScreen();
  });

  test('shows and plays its answer after the flip', async () => {
    const device = await openDeck({direction});

    await pressControl('Flip');

    expect(screen.getByText('ahlan')).toBeOnTheScreen();
    expect(listPlayedWordIds(device)).toEqual(['hello']);
  });

  test('does not play its answer after a flipped card', async () => {
    const device = await openDeck({direction});
    await pressControl('Flip');

    await pressControl('Next card');

    expect(listPlayedWordIds(device)).toEqual(['hello']);
  });
});

describe('a card with a family recording', () => {
  async function openRecordedCard(direction) {
    const device = await renderWithFamilyVoice();
    await openLatestLesson(direction);
    return device;
  }

  test('plays the recording and names its voice', async () => {
    const {adapters} = await openRecordedCard('Listen to Meaning');

    expect(adapters.audioPlayer.getPlaybacks().at(-1).uri).toMatch(/\.m4a$/);
    expect(screen.getByText('Teta’s voice')).toBeOnTheScreen();
  });

  test('plays the course clip on one tap', async () => {
    const device = await openRecordedCard('Listen to Meaning');

    await pressControl('Course voice');

    expect(listPlayedWordIds(device).at(-1)).toBe('hello');
  });

  test('names the voice beside a spoken answer', async () => {
    await openRecordedCard('Meaning to Say');

    await pressControl('Flip');

    expect(screen.getByText('Teta’s voice')).toBeOnTheScreen();
  });
});

describe('gestures', () => {
  test('a tap flips the card', async () => {
    await openDeck();

    await fireGesture('card-tap');

    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  test.each([
    ['a swipe to the left', '3/6', {translationX: -150}],
    ['a swipe to the right', '1/6', {translationX: 150}],
    ['a short flick', '3/6', {translationX: -30, velocityX: -900}],
    ['a short drag', '2/6', {translationX: -30}],
    ['a drag thrown back', '2/6', {translationX: -100, velocityX: 2000}],
    [
      'a cancelled drag',
      '2/6',
      {translationX: -150, endState: State.CANCELLED},
    ],
  ])('%s on card 2 ends on %s', async (_name, expectedCounter, drag) => {
    await openDeck();
    await pressControl('Next card');

    await dragCard(drag);

    expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
  });

  test('a swipe to the right on the first card keeps it', async () => {
    await openDeck();

    await dragCard({translationX: 150});

    expect(screen.getByText('ahlan')).toBeOnTheScreen();
  });
});

describe('a session', () => {
  test('Previous card is disabled on the first card', async () => {
    await openDeck();

    expect(screen.getByRole('button', {name: 'Previous card'})).toBeDisabled();
  });

  test('Previous card returns to the front of the earlier card', async () => {
    await openDeck();
    await pressControl('Flip');
    await pressControl('Next card');

    await pressControl('Previous card');

    expect(screen.getByText('ahlan')).toBeOnTheScreen();
    expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
  });

  test('finishing the deck leaves the record unchanged', async () => {
    const {readRecord} = await openDeck();
    const recordBefore = readRecord();

    await finishDeck('Next card');

    expect(screen.getByText('Deck complete!')).toBeOnTheScreen();
    expect(readRecord()).toEqual(recordBefore);
  });

  test('Go again returns to the first card', async () => {
    await openDeck();
    await finishDeck('Next card');

    await pressControl('Go again');

    expect(screen.getByText('1/6')).toBeOnTheScreen();
  });

  test('Switch direction restarts the deck from the meanings', async () => {
    await openDeck();
    await finishDeck('Next card');

    await pressControl('Switch direction');

    expect(screen.getByText('Say it in Egyptian')).toBeOnTheScreen();
  });

  test('a card plays offline', async () => {
    const device = await openDeck();
    await act(async () => device.setOffline(true));

    await pressControl('Next card');

    expect(listPlayedWordIds(device)).toEqual(['hello', 'good-morning']);
  });

  test('a content update does not alter the open deck', async () => {
    const {api} = await openDeck();
    const course = createFakeCourse();
    course.units[0].lessons[0].words.shift();

    api.publishManifest(buildManifest({...course, version: 2}));
    await advanceTime(1000);

    expect(screen.getByText('ahlan')).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByText('Saying hello · 5 words')).toBeOnTheScreen();
  });
});
