import {screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../../../dev/testing/renderApp';

async function openSoundGuide() {
  const device = await renderApp();
  await pressControl(/Sound guide/);
  return device;
}

test('a symbol opens its instructions', async () => {
  await openSoundGuide();

  await pressControl('3: 3 is a letter');

  expect(screen.getByText(/tighten the very bottom/)).toBeOnTheScreen();
});

test('an example from a locked lesson plays its clip', async () => {
  const {adapters, manifest} = await openSoundGuide();
  const {audioKey} = manifest.words.find(word => word.id === 'mint');
  await pressControl('3: 3 is a letter');

  await pressControl('Play ni3nā3');

  expect(adapters.audioPlayer.getPlaybacks().at(-1).uri).toContain(audioKey);
});

test('an uncached example offers a retry while offline', async () => {
  const device = await openSoundGuide();
  device.setOffline(true);
  await pressControl('3: 3 is a letter');

  await pressControl('Play ni3nā3');

  expect(
    screen.getByRole('button', {name: 'Retry: Play ni3nā3'}),
  ).toBeOnTheScreen();
});

test('a sound that the course lacks is not listed', async () => {
  await openSoundGuide();

  expect(screen.queryByRole('button', {name: /^zh:/})).toBeNull();
});
