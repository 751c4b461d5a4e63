import {screen} from '@testing-library/react-native';

import {createFakeTokenStore} from '../../../dev/fakes';
import {
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/renderApp';

const WELCOME_TITLE = 'Speak the Arabic that Egyptians speak';

test('"Start learning" opens Home with 0 due and the first lesson', async () => {
  await renderApp({record: null});

  await pressControl('Start learning');

  expect(screen.getByText('0 due')).toBeOnTheScreen();
  expect(screen.getByText('Saying hello')).toBeOnTheScreen();
});

test('a relaunch after "Start learning" skips Welcome', async () => {
  const device = await renderApp({record: null});
  await pressControl('Start learning');

  await relaunchApp(device);

  expect(screen.getByText('0 due')).toBeOnTheScreen();
  expect(screen.queryByText(WELCOME_TITLE)).toBeNull();
});

test('a token that outlived a reinstall is deleted', async () => {
  const tokenStore = createFakeTokenStore('token-of-the-previous-install');

  await renderApp({record: null, adapters: {tokenStore}});

  expect(screen.getByText(WELCOME_TITLE)).toBeOnTheScreen();
  expect(await tokenStore.getToken()).toBeNull();
});
