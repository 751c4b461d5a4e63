import {screen} from '@testing-library/react-native';

import {selectDeck} from '../../../dev/testing/deckSteps';
import {pressControl, renderApp} from '../../../dev/testing/renderApp';

async function openPicker(record) {
  await renderApp({record});
  await pressControl(/^Flashcards,/);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  'All my words, 16 words',
  'Latest lesson, Ordering tea · 5 words',
  'Greetings, 11 words',
  'At the café, 5 words',
])('after three lessons the picker lists "%s"', async name => {
  await openPicker({doneLessonCount: 3});

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test('there is no starred deck without a star', async () => {
  await openPicker({doneLessonCount: 1});

  expect(screen.queryByText('Starred phrases')).not.toBeOnTheScreen();
});

test('starred phrases are a deck', async () => {
  await openPicker({starredWordIds: ['money']});

  await selectDeck('Starred phrases');

  expect(screen.getByText('filūs')).toBeOnTheScreen();
});

test.each(['All my words', 'Latest lesson', 'Greetings'])(
  'the empty deck "%s" says how to fill it',
  async deckTitle => {
    await openPicker({});

    await selectDeck(deckTitle);

    expect(
      screen.getByRole('heading', {name: 'Finish a lesson to fill this deck'}),
    ).toBeOnTheScreen();
  },
);

test('an empty deck leads to the course map', async () => {
  await openPicker({});
  await selectDeck('All my words');

  await pressControl('Go to the course');

  expect(screen.getByRole('heading', {name: 'Course'})).toBeOnTheScreen();
});

test('Shuffle changes the order of the cards', async () => {
  await openPicker({doneLessonCount: 1});
  await pressControl('Shuffle', 'switch');
  let randomNumber = 1;
  jest.spyOn(Math, 'random').mockImplementation(() => (randomNumber *= 0.99));

  await selectDeck('Latest lesson');

  expect(screen.getByText('salām')).toBeOnTheScreen();
});

test('the picker leads to hands-free mode', async () => {
  await openPicker({});

  await pressControl('Practise hands-free');

  expect(screen.getByRole('heading', {name: 'Hands-free'})).toBeOnTheScreen();
});
