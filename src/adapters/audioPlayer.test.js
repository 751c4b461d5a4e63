import {CLIP_DURATION_MS} from '../../dev/fakes/libraries/expoAudio/AudioPlayer';
import {
  device,
  resetDevice,
  resumeAudio,
  suspendAudio,
} from '../../dev/fakes/libraries/expoAudio/device';
import {createFakeLifecycle} from '../../dev/fakes/lifecycle';
import {createAudioPlayer} from './audioPlayer';
import {createAudioSession} from './audioSession';

jest.mock('expo-audio', () => require('../../dev/fakes/libraries/expoAudio'));

function createPlayer() {
  const lifecycle = createFakeLifecycle();
  const player = createAudioPlayer({
    audioSession: createAudioSession(),
    lifecycle,
  });
  return {player, lifecycle};
}

/** Runs every timer, then returns the result or the error of `playback`. */
async function runToEnd(playback) {
  const outcome = playback.catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

const waitUntilPlaying = () => jest.advanceTimersByTimeAsync(100);
const getPlayedUris = () => device.playbacks.map(playback => playback.uri);

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
});

test('play resolves "finished" at the end of the clip', async () => {
  const {player} = createPlayer();

  expect(await runToEnd(player.play('a.mp3'))).toBe('finished');
});

test('play applies the rate to each clip', async () => {
  const {player} = createPlayer();

  await runToEnd(player.play('a.mp3', {rate: 0.75}));
  await runToEnd(player.play('b.mp3', {rate: 0.75}));

  expect(device.playbacks.map(playback => playback.rate)).toEqual([0.75, 0.75]);
});

test('the first clip is audible with the silent switch on', async () => {
  const {player} = createPlayer();

  await runToEnd(player.play('a.mp3'));

  expect(device.playbacks[0].audioMode.playsInSilentMode).toBe(true);
});

test('play retries an audio mode that failed at startup', async () => {
  device.audioModeErrors = [new Error('session is busy')];
  const {player} = createPlayer();

  await runToEnd(player.play('a.mp3'));

  expect(device.playbacks[0].audioMode.playsInSilentMode).toBe(true);
});

test('100 clips use one player', async () => {
  const {player} = createPlayer();

  for (let index = 0; index < 100; index += 1) {
    await runToEnd(player.play(`${index}.mp3`));
  }

  expect(device.playbacks).toHaveLength(100);
  expect(device.createdPlayerCount).toBe(1);
});

test('100 failed clips leave no player', async () => {
  const {player} = createPlayer();

  for (let index = 0; index < 100; index += 1) {
    await runToEnd(player.play('corrupt.mp3'));
  }

  expect(device.players.size).toBe(0);
});

test('two plays in one tick play only the second clip', async () => {
  const {player} = createPlayer();

  const outcomes = await runToEnd(
    Promise.all([player.play('a.mp3'), player.play('b.mp3')]),
  );

  expect(outcomes).toEqual(['stopped', 'finished']);
  expect(getPlayedUris()).toEqual(['b.mp3']);
});

test('a late finish event of the previous clip does not end the next clip', async () => {
  const {player} = createPlayer();
  player.play('a.mp3');
  await waitUntilPlaying();
  const [nativePlayer] = device.players;
  nativePlayer.emitStatus({playing: true});
  nativePlayer.emitStatus({playing: false, didJustFinish: true});
  const onEnd = jest.fn();

  player.play('b.mp3').then(onEnd);
  await jest.advanceTimersByTimeAsync(CLIP_DURATION_MS / 2);

  expect(onEnd).not.toHaveBeenCalled();
  expect(getPlayedUris()).toEqual(['a.mp3', 'b.mp3']);
});

test('stop pauses the clip and resolves "stopped"', async () => {
  const {player} = createPlayer();
  const playback = player.play('a.mp3');
  await waitUntilPlaying();

  player.stop();

  expect(await playback).toBe('stopped');
  expect([...device.players][0].playing).toBe(false);
});

test('a clip that is stopped while it loads never plays', async () => {
  const {player} = createPlayer();
  await jest.runAllTimersAsync();
  const playback = player.play('a.mp3');
  await jest.advanceTimersByTimeAsync(1);

  player.stop();
  await runToEnd(playback);

  expect(getPlayedUris()).toEqual([]);
});

test.each([
  ['corrupt.mp3', 'failed to play: Source error'],
  ['stalled.mp3', 'did not start within 5000 ms'],
])('play rejects for %s', async (uri, expectedMessage) => {
  const {player} = createPlayer();

  const error = await runToEnd(player.play(uri));

  expect(error.message).toContain(expectedMessage);
});

test('a clip plays after a failed one', async () => {
  const {player} = createPlayer();
  await runToEnd(player.play('corrupt.mp3'));

  expect(await runToEnd(player.play('a.mp3'))).toBe('finished');
});

test('play rejects during a phone call', async () => {
  const {player} = createPlayer();
  device.isCallActive = true;

  const error = await runToEnd(player.play('a.mp3'));

  expect(error.message).toBe('Session activation failed');
});

test('a phone call interrupts the clip, which does not resume', async () => {
  const {player} = createPlayer();
  const playback = player.play('a.mp3');
  await waitUntilPlaying();

  suspendAudio();
  const outcome = await runToEnd(playback);
  resumeAudio();

  expect(outcome).toBe('interrupted');
  expect(getPlayedUris()).toEqual(['a.mp3']);
});

test('leaving the foreground interrupts the clip, which does not resume', async () => {
  const {player, lifecycle} = createPlayer();
  const playback = player.play('a.mp3');
  await waitUntilPlaying();

  suspendAudio();
  lifecycle.setForeground(false);
  resumeAudio();

  expect(await playback).toBe('interrupted');
  expect(getPlayedUris()).toEqual(['a.mp3']);
});

test('play in the background plays nothing', async () => {
  const {player, lifecycle} = createPlayer();
  lifecycle.setForeground(false);

  expect(await runToEnd(player.play('a.mp3'))).toBe('interrupted');
  expect(getPlayedUris()).toEqual([]);
});

test('a clip plays after the app returns to the foreground', async () => {
  const {player, lifecycle} = createPlayer();
  await runToEnd(player.play('a.mp3'));
  lifecycle.setForeground(false);
  lifecycle.setForeground(true);

  expect(await runToEnd(player.play('b.mp3'))).toBe('finished');
});
