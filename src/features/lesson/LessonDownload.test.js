import {act, screen} from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const OFFLINE_TITLE = 'Download this lesson when online';

/** Launches the app, then deletes the first word's clip, as the system may. */
async function renderWithUncachedClip() {
  const device = await renderApp();
  const {audioKey} = device.manifest.words[0];
  await device.adapters.fileSystem.removeFile(`audio/${audioKey}`);
  return device;
}

const setOffline = (device, isOffline) =>
  act(async () => device.setOffline(isOffline));

test('a cached lesson starts offline', async () => {
  const device = await renderApp();
  await setOffline(device, true);

  await pressControl('Continue lesson');

  expect(screen.getByText('ahlan')).toBeOnTheScreen();
});

test('an uncached lesson does not start offline', async () => {
  const device = await renderWithUncachedClip();
  await setOffline(device, true);

  await pressControl('Continue lesson');

  expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test('the lesson starts when the connection returns', async () => {
  const device = await renderWithUncachedClip();
  await setOffline(device, true);
  await pressControl('Continue lesson');

  await setOffline(device, false);
  await advanceTime(0);

  expect(screen.getByText('ahlan')).toBeOnTheScreen();
});

test('"Try again" shows the progress of the new attempt', async () => {
  const {api} = await renderWithUncachedClip();
  api.setRefusal('unavailable');
  await pressControl('Continue lesson');
  api.setRefusal(null);
  api.setDelay(2000);

  await pressControl('Try again');

  expect(
    screen.getByRole('progressbar', {name: 'Download progress'}),
  ).toBeOnTheScreen();
});
