import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  readRecordings,
  recordPrompt,
  skipPrompts,
  startRecordingSession,
  submitVoiceName,
} from '../../../dev/testing/familyVoiceSteps';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const PROMPT_COUNT = 8;

async function openLessonList() {
  const device = await renderApp({record: {doneLessonCount: 1}});
  await pressControl(/Family voices/);
  await submitVoiceName('Teta');
  return device;
}

async function openFirstPrompt() {
  const device = await renderApp({record: {doneLessonCount: 1}});
  await pressControl(/Family voices/);
  await startRecordingSession('Teta');
  return device;
}

describe('hand-over', () => {
  test('a locked lesson can be recorded', async () => {
    await openLessonList();

    await pressControl(/^Paying/);

    expect(screen.getByText('Pass the phone to Teta')).toBeOnTheScreen();
  });

  test('the microphone is requested before the relative starts', async () => {
    const {adapters} = await openLessonList();

    await pressControl(/^Saying hello/);

    expect(adapters.audioRecorder.getPromptCount()).toBe(1);
  });

  test('a denied microphone links to the system settings', async () => {
    const {adapters} = await openLessonList();
    adapters.audioRecorder.setPromptAnswer('denied');
    await pressControl(/^Saying hello/);

    await pressControl('Open phone settings');

    expect(adapters.systemSettings.getOpenCount()).toBe(1);
  });

  test('a microphone allowed in the settings continues the session', async () => {
    const {adapters} = await openLessonList();
    adapters.audioRecorder.setPromptAnswer('denied');
    await pressControl(/^Saying hello/);

    act(() => adapters.lifecycle.setForeground(false));
    adapters.audioRecorder.setPermission('granted');
    act(() => adapters.lifecycle.setForeground(true));
    await advanceTime(0);

    expect(screen.getByText('Pass the phone to Teta')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  test('a prompt shows its Arabic script', async () => {
    await openFirstPrompt();

    expect(screen.getByRole('heading', {name: 'أهلاً'})).toBeOnTheScreen();
  });

  test('a form says in Arabic whom it addresses', async () => {
    await openFirstPrompt();

    await skipPrompts(4);

    expect(screen.getByText('لما نكلّم واحدة ست')).toBeOnTheScreen();
  });

  test('the display stays on during the session only', async () => {
    const {adapters} = await openFirstPrompt();
    expect(adapters.keepAwake.isActive()).toBe(true);

    await pressControl('Close');

    expect(adapters.keepAwake.isActive()).toBe(false);
  });

  test('the cue to speak waits for the microphone’s first level', async () => {
    const {adapters} = await openFirstPrompt();
    adapters.audioRecorder.setStartupDelay(1000);
    await pressControl(/Record$/);
    expect(screen.getByText('One moment')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('Recording now')).toBeOnTheScreen();
  });

  test('a recording is stored under the name', async () => {
    const {adapters} = await openFirstPrompt();

    await recordPrompt();

    expect(await readRecordings(adapters)).toMatchObject([
      {voiceName: 'Teta', wordId: 'hello', romanized: 'ahlan'},
    ]);
  });

  test('a recording plays back, and again on "Listen"', async () => {
    const {adapters} = await openFirstPrompt();
    await recordPrompt();

    await pressControl(/Listen$/);

    const playback = {uri: expect.stringMatching(/\.m4a$/)};
    expect(adapters.audioPlayer.getPlaybacks()).toMatchObject([
      playback,
      playback,
    ]);
  });

  test('"Redo" replaces the recording', async () => {
    const {adapters} = await openFirstPrompt();
    await recordPrompt();
    const [firstRecording] = await readRecordings(adapters);

    await recordPrompt(/Redo$/);

    const recordings = await readRecordings(adapters);
    expect(recordings).toHaveLength(1);
    expect(recordings[0].id).not.toBe(firstRecording.id);
  });

  test('a call during "Redo" keeps the earlier recording', async () => {
    const {adapters} = await openFirstPrompt();
    await recordPrompt();
    const expectedRecordings = await readRecordings(adapters);
    await pressControl(/Redo$/);

    adapters.audioRecorder.interruptRecording();
    await advanceTime(0);

    expect(screen.getByText('Recorded')).toBeOnTheScreen();
    expect(await readRecordings(adapters)).toEqual(expectedRecordings);
  });

  test('a double tap on "Record" keeps recording', async () => {
    const {adapters} = await openFirstPrompt();

    fireEvent.press(screen.getByRole('button', {name: /Record$/}));
    await advanceTime(80);
    await pressControl(/Stop$/);

    expect(adapters.audioRecorder.isRecording()).toBe(true);
  });

  test('an empty recording is reported in Arabic', async () => {
    const {adapters} = await openFirstPrompt();
    adapters.audioRecorder.setFileBytes(0);

    await recordPrompt();

    expect(screen.getByText('ماتسجّلتش، نجرّب تاني')).toBeOnTheScreen();
  });

  test('a failed playback is reported', async () => {
    const {adapters} = await openFirstPrompt();
    adapters.audioPlayer.setPlayError(new Error('decoder error'));

    await recordPrompt();

    expect(screen.getByText('Couldn’t play. Try again.')).toBeOnTheScreen();
  });

  test('"Previous" returns to a skipped prompt', async () => {
    await openFirstPrompt();
    await skipPrompts(1);

    await pressControl(/Previous$/);

    expect(screen.getByRole('heading', {name: 'أهلاً'})).toBeOnTheScreen();
  });

  test('a closed session resumes at the first unrecorded prompt', async () => {
    await openFirstPrompt();
    await recordPrompt();
    await pressControl('Close');

    await pressControl(/^Saying hello/);
    await pressControl(/Start$/);

    expect(screen.getByText(`2/${PROMPT_COUNT}`)).toBeOnTheScreen();
  });
});

describe('ending', () => {
  async function recordLastPromptOnly() {
    await skipPrompts(PROMPT_COUNT - 1);
    await recordPrompt();
    await pressControl(/Finish$/);
  }

  test('it counts the recorded prompts', async () => {
    await openFirstPrompt();

    await recordLastPromptOnly();

    expect(screen.getByText(/^Teta recorded 1 of 8/)).toBeOnTheScreen();
  });

  test('it says so when every prompt was skipped', async () => {
    await openFirstPrompt();

    await skipPrompts(PROMPT_COUNT);

    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  });

  test('"Done" returns to the list of voices', async () => {
    await openFirstPrompt();
    await recordLastPromptOnly();

    await pressControl('Done');

    expect(screen.getByText('1 recording')).toBeOnTheScreen();
  });

  test('a session leaves the record unchanged', async () => {
    const device = await openFirstPrompt();
    const expectedRecord = device.readRecord();

    await recordLastPromptOnly();

    expect(device.readRecord()).toEqual(expectedRecord);
  });
});
