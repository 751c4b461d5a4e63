import {Platform} from 'react-native';

import {
  device,
  NATIVE_DELAY_MS,
  resetDevice,
  resumeAudio,
  suspendAudio,
} from '../../dev/fakes/libraries/expoAudio/device';
import {createFakeLifecycle} from '../../dev/fakes/lifecycle';
import {createAudioPlayer} from './audioPlayer';
import {createAudioRecorder} from './audioRecorder';
import {createAudioSession} from './audioSession';

jest.mock('expo-audio', () => require('../../dev/fakes/libraries/expoAudio'));

/** The change of mode and the prepare call. */
const STARTUP_MS = 2 * NATIVE_DELAY_MS;

async function createAdapters() {
  const lifecycle = createFakeLifecycle();
  const audioSession = createAudioSession();
  const player = createAudioPlayer({audioSession, lifecycle});
  const deleteFile = jest.fn();
  const recorder = createAudioRecorder({
    audioSession,
    audioPlayer: player,
    lifecycle,
    deleteFile,
  });
  await jest.runAllTimersAsync();
  return {recorder, player, lifecycle, deleteFile};
}

/** Starts a recording, and returns a function that gives its result or its error. */
async function startRecording(
  recorder,
  {elapsedMs = STARTUP_MS + 1000, onLevel} = {},
) {
  const outcome = recorder
    .record({maxDurationMs: 5000, onLevel})
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return async () => {
    await jest.runAllTimersAsync();
    return outcome;
  };
}

const getNativeRecorder = () => [...device.recorders][0];
const emitRecorderError = () =>
  getNativeRecorder().finish({hasError: true, error: 'encoder died'});

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
});

test('stop resolves the file and its duration', async () => {
  const {recorder} = await createAdapters();
  const getOutcome = await startRecording(recorder);

  recorder.stop();

  expect(await getOutcome()).toMatchObject({
    uri: 'file:///cache/recording-1.m4a',
    durationMs: 1000,
  });
});

test('a recording stops at maxDurationMs', async () => {
  const {recorder} = await createAdapters();

  const getOutcome = await startRecording(recorder);

  expect(await getOutcome()).toMatchObject({durationMs: 5000});
});

test("the native recorder gets its platform's output format", async () => {
  const {recorder} = await createAdapters();

  await startRecording(recorder);

  expect(getNativeRecorder().options.outputFormat).toBe(
    Platform.select({ios: 'aac ', android: 'mpeg4'}),
  );
});

test.each([
  [-20, 0.1],
  [3, 1],
  [undefined, 0],
])(
  'metering of %p dBFS gives the level %p every 50 ms',
  async (metering, expectedLevel) => {
    const {recorder} = await createAdapters();
    device.metering = metering;
    const onLevel = jest.fn();
    const getOutcome = await startRecording(recorder, {onLevel});

    recorder.stop();
    const {levels} = await getOutcome();

    expect(levels).toEqual(Array(20).fill(expect.closeTo(expectedLevel)));
    expect(onLevel.mock.calls.flat()).toEqual(levels);
  },
);

test('record stops the active clip', async () => {
  const {recorder, player} = await createAdapters();
  const playback = player.play('a.mp3');
  await jest.advanceTimersByTimeAsync(100);

  await startRecording(recorder);

  expect(await playback).toBe('stopped');
});

test('a second record cancels the first and records to a new file', async () => {
  const {recorder} = await createAdapters();
  const getFirstOutcome = await startRecording(recorder);

  const getSecondOutcome = await startRecording(recorder);

  expect(await getFirstOutcome()).toBeNull();
  expect(await getSecondOutcome()).toMatchObject({
    uri: 'file:///cache/recording-2.m4a',
  });
});

test.each(['stop', 'cancel'])(
  '%s during prepare never starts the microphone',
  async methodName => {
    const {recorder} = await createAdapters();
    const getOutcome = await startRecording(recorder, {
      elapsedMs: STARTUP_MS - 1,
    });

    recorder[methodName]();

    expect(await getOutcome()).toBeNull();
    expect(device.microphoneStartCount).toBe(0);
  },
);

test('a 20 ms recording rejects on Android only', async () => {
  const {recorder} = await createAdapters();
  const getOutcome = await startRecording(recorder, {
    elapsedMs: STARTUP_MS + 20,
  });

  recorder.stop();

  expect((await getOutcome()) instanceof Error).toBe(Platform.OS === 'android');
});

test('record rejects on a recorder error', async () => {
  const {recorder} = await createAdapters();
  const getOutcome = await startRecording(recorder);

  emitRecorderError();

  expect((await getOutcome()).message).toContain('encoder died');
});

test('record rejects when the recorder never reports its end', async () => {
  const {recorder} = await createAdapters();
  const getOutcome = await startRecording(recorder);
  getNativeRecorder().finish = () => {};

  recorder.stop();

  expect((await getOutcome()).message).toContain(
    'did not finish within 3000 ms',
  );
});

test('a failed prepare rejects and restores playback mode', async () => {
  const {recorder} = await createAdapters();
  device.prepareError = new Error('microphone is busy');

  const getOutcome = await startRecording(recorder);

  expect(await getOutcome()).toBe(device.prepareError);
  expect(device.audioMode.allowsRecording).toBe(false);
});

test('a failure to restore playback mode keeps the recording', async () => {
  const {recorder} = await createAdapters();
  const getOutcome = await startRecording(recorder);
  device.audioModeErrors = [new Error('session is busy')];

  recorder.stop();

  expect(await getOutcome()).toMatchObject({durationMs: 1000});
});

test("record works before the app is active again after Android's permission prompt", async () => {
  const {recorder, lifecycle} = await createAdapters();
  lifecycle.setForeground(false);
  const getOutcome = await startRecording(recorder, {elapsedMs: 1});

  lifecycle.setForeground(true);

  expect(await getOutcome()).toMatchObject({durationMs: 5000});
});

const INTERRUPTIONS = [
  ['cancel', ({recorder}) => recorder.cancel()],
  ['a phone call', suspendAudio],
  [
    'a media services reset',
    () => getNativeRecorder().finish({mediaServicesDidReset: true}),
  ],
  [
    'leaving the foreground',
    ({lifecycle}) => {
      suspendAudio();
      lifecycle.setForeground(false);
      lifecycle.setForeground(true);
    },
  ],
];

describe.each(INTERRUPTIONS)('after %s', (_name, interruptRecording) => {
  test('record resolves null and deletes the partial file', async () => {
    const adapters = await createAdapters();
    const getOutcome = await startRecording(adapters.recorder);

    interruptRecording(adapters);

    expect(await getOutcome()).toBeNull();
    expect(adapters.deleteFile).toHaveBeenCalledWith(
      'file:///cache/recording-1.m4a',
    );
  });

  test('the microphone does not resume', async () => {
    const adapters = await createAdapters();
    const getOutcome = await startRecording(adapters.recorder);

    interruptRecording(adapters);
    await getOutcome();
    resumeAudio();

    expect(device.microphoneStartCount).toBe(1);
    expect(device.recorders.size).toBe(0);
  });
});

test.each([
  ['stop', ({recorder}) => recorder.stop()],
  ['a recorder error', emitRecorderError],
  ...INTERRUPTIONS,
])(
  'a clip played right after %s is in playback mode',
  async (_name, endRecording) => {
    const adapters = await createAdapters();
    await startRecording(adapters.recorder);

    endRecording(adapters);
    adapters.player.play('a.mp3');
    await jest.runAllTimersAsync();

    expect(device.playbacks).toMatchObject([
      {audioMode: {allowsRecording: false, playsInSilentMode: true}},
    ]);
  },
);
