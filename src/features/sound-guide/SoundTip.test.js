import {screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../../../dev/testing/renderApp';

/** Opens the Present card of "ahlan". */
async function openFirstWord() {
  await renderApp();
  await pressControl(/^(Start|Continue) lesson/);
}

test('the first Present card has a tip', async () => {
  await openFirstWord();

  expect(screen.getByText('Lean on the bold part')).toBeOnTheScreen();
});

test('the tip’s button explains the other new sounds', async () => {
  await openFirstWord();

  await pressControl('2 more new sounds');

  expect(screen.getByText('An h you can hear')).toBeOnTheScreen();
});

test('"?" lists only the sounds of the word', async () => {
  await openFirstWord();

  await pressControl('How to say ahlan');

  expect(screen.getByText('A short a')).toBeOnTheScreen();
  expect(screen.queryByText('3 is a letter')).toBeNull();
});

test('"See all sounds" opens the sound guide', async () => {
  await openFirstWord();
  await pressControl('How to say ahlan');

  await pressControl('See all sounds');

  expect(screen.getByRole('heading', {name: 'Sound guide'})).toBeOnTheScreen();
});
