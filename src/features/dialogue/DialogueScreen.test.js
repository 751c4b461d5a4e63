import {fireEvent, screen} from '@testing-library/react-native';

import {buildManifest, createFakeCourse} from '../../../dev/fakeApi';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {joinClitics} from '../../components/romanizedLayout';

const FIRST_REPLY = joinClitics('ṣabāḥ in-nūr!');

async function openUnit({settings} = {}) {
  const device = await renderApp({record: {doneLessonCount: 2, settings}});
  await pressControl(/^Course,/);
  await pressControl(/^Unit 1/);
  return {...device, lines: device.manifest.units[0].dialogue.lines};
}

async function openDialogue(options) {
  const device = await openUnit(options);
  await pressControl(/^At the door/);
  return device;
}

async function startRolePlay(roleName, options) {
  const device = await openDialogue(options);
  await pressControl('Take a role');
  await pressControl(`Speak as ${roleName}`);
  return device;
}

async function recordReply(startLabel = 'Record') {
  await pressControl(startLabel);
  await pressControl('Stop recording');
}

async function finishAsHost() {
  for (const label of ['Continue', 'Continue', 'Finish']) {
    await pressControl('Reveal');
    await pressControl(label);
  }
}

function listPlayedFiles({adapters}) {
  return adapters.audioPlayer
    .getPlaybacks()
    .map(({uri}) => uri.split('/').at(-1));
}

describe('download', () => {
  /** Returns a device that has the course but none of its audio. */
  async function openUncachedUnit() {
    const device = await openUnit();
    await device.adapters.fileSystem.removeDirectory('audio');
    return device;
  }

  test('offline without the audio, the dialogue does not start', async () => {
    const device = await openUncachedUnit();
    device.api.setOffline(true);

    await pressControl(/^At the door/);

    expect(
      screen.getByText('Download this dialogue when online'),
    ).toBeOnTheScreen();
  });

  test('a server error is not reported as being offline', async () => {
    const device = await openUncachedUnit();
    device.api.setRefusal('internal_error');

    await pressControl(/^At the door/);

    expect(screen.getByText('This dialogue didn’t download')).toBeOnTheScreen();
  });

  test('"Try again" opens the dialogue once the server answers', async () => {
    const device = await openUncachedUnit();
    device.api.setOffline(true);
    await pressControl(/^At the door/);
    device.api.setOffline(false);

    await pressControl('Try again');

    expect(screen.getByRole('button', {name: 'Listen'})).toBeOnTheScreen();
  });

  test('a slow download shows its progress', async () => {
    const device = await openUncachedUnit();
    device.api.setOffline(true);
    await pressControl(/^At the door/);
    device.api.setOffline(false);
    device.api.setDelay(2000);

    await pressControl('Try again');

    expect(screen.getByText('Getting the audio')).toBeOnTheScreen();
  });
});

describe('transcript', () => {
  test('"Listen" plays every line in order, offline too', async () => {
    const device = await openDialogue();
    device.api.setOffline(true);

    await pressControl('Listen');

    expect(listPlayedFiles(device)).toEqual(
      device.lines.map(line => line.audioKey),
    );
  });

  test('"Stop" ends the playback', async () => {
    const {adapters} = await openDialogue();
    adapters.audioPlayer.setAutoFinish(false);
    await pressControl('Listen');

    await pressControl('Stop');

    expect(adapters.audioPlayer.getActiveUri()).toBeNull();
  });

  test('a line that fails to play offers a retry', async () => {
    const {adapters} = await openDialogue();
    adapters.audioPlayer.setPlayError(new Error('decoder error'));

    await pressControl('Listen');

    expect(
      screen.getByRole('button', {name: 'Retry: Play ṣabāḥ il-khēr!'}),
    ).toBeOnTheScreen();
  });

  test('a press on a line shows the English of that line alone', async () => {
    await openDialogue();

    fireEvent.press(screen.getByText(FIRST_REPLY));

    expect(screen.getByText('Good morning to you too!')).toBeOnTheScreen();
    expect(screen.queryByText('Good morning!')).toBeNull();
  });

  test('a content update does not change the open dialogue', async () => {
    const {api} = await openDialogue();
    const course = createFakeCourse();
    course.units[0].dialogue = null;

    api.publishManifest(buildManifest({...course, version: 2}));
    await advanceTime(1000);

    expect(screen.getByText(FIRST_REPLY)).toBeOnTheScreen();
  });
});

describe('role-play', () => {
  test('a turn plays the other role’s line', async () => {
    const device = await startRolePlay('Host');

    expect(listPlayedFiles(device)).toEqual([device.lines[0].audioKey]);
  });

  test('a turn is silent when autoplay is off', async () => {
    const device = await startRolePlay('Host', {settings: {autoplay: false}});

    expect(listPlayedFiles(device)).toEqual([]);
  });

  test('the reply is prompted in English only', async () => {
    await startRolePlay('Host');

    expect(screen.getByText('Good morning to you too!')).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_REPLY)).toBeNull();
  });

  test('"Reveal" shows and plays the reply', async () => {
    const device = await startRolePlay('Host');

    await pressControl('Reveal');

    expect(screen.getByText(FIRST_REPLY)).toBeOnTheScreen();
    expect(listPlayedFiles(device).at(-1)).toBe(device.lines[1].audioKey);
  });

  test('a double tap on "Reveal" stays on the line', async () => {
    await startRolePlay('Host');

    fireEvent.press(screen.getByRole('button', {name: 'Reveal'}));
    await advanceTime(80);
    await pressControl('Continue');

    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });

  test('a recording plays back, followed by the reference', async () => {
    const device = await startRolePlay('Host');

    await recordReply();

    expect(listPlayedFiles(device).slice(-2)).toEqual([
      expect.stringMatching(/\.m4a$/),
      device.lines[1].audioKey,
    ]);
  });

  test('"Reveal" before the microphone has opened cancels the recording', async () => {
    const {adapters} = await startRolePlay('Host');
    adapters.audioRecorder.setStartupDelay(2000);
    await pressControl('Record');

    await pressControl('Reveal');

    expect(adapters.audioRecorder.isRecording()).toBe(false);
    expect(screen.getByText(FIRST_REPLY)).toBeOnTheScreen();
  });

  test('a call during "Try again" returns to the earlier recording', async () => {
    const {adapters} = await startRolePlay('Host');
    await recordReply();
    await pressControl('Try again');

    adapters.audioRecorder.interruptRecording();
    await advanceTime(0);

    expect(
      screen.getByRole('button', {name: 'Play your take'}),
    ).toBeOnTheScreen();
  });

  test('only the latest recording is kept, and it belongs to no word', async () => {
    const {adapters} = await startRolePlay('Host');
    await recordReply();

    await recordReply('Try again');

    const index = await adapters.fileSystem.readText('recordings/index.json');
    expect(JSON.parse(index).recordings).toMatchObject([
      {wordId: null, voiceName: null, romanized: 'ṣabāḥ in-nūr!'},
    ]);
  });

  test('an empty recording is reported', async () => {
    const {adapters} = await startRolePlay('Host');
    adapters.audioRecorder.setFileBytes(0);

    await recordReply();

    expect(screen.getByText(/didn’t record/)).toBeOnTheScreen();
  });

  test('a recording failure is not carried to the next line', async () => {
    const {adapters} = await startRolePlay('Host');
    adapters.audioRecorder.setFileBytes(0);
    await recordReply();
    await pressControl('Reveal');

    await pressControl('Continue');

    expect(screen.queryByText(/didn’t record/)).toBeNull();
  });

  test('a denied microphone leaves the prompt to say it aloud', async () => {
    const {adapters} = await startRolePlay('Host');
    adapters.audioRecorder.setPromptAnswer('denied');

    await pressControl('Record');

    expect(screen.getByText('Say it aloud, then reveal')).toBeOnTheScreen();
  });

  test('the other role’s closing line is heard before the ending', async () => {
    const device = await startRolePlay('Neighbour');

    for (let turnIndex = 0; turnIndex < 3; turnIndex += 1) {
      await pressControl('Reveal');
      await pressControl('Continue');
    }

    expect(listPlayedFiles(device).at(-1)).toBe(device.lines[5].audioKey);
    expect(screen.getByRole('button', {name: 'Finish'})).toBeOnTheScreen();
  });

  test('"Swap roles" on the ending starts the other role', async () => {
    await startRolePlay('Host');
    await finishAsHost();

    await pressControl('Swap roles');

    expect(screen.getByText('Your role: Neighbour')).toBeOnTheScreen();
  });

  test('a finished role-play leaves the record unchanged', async () => {
    const device = await startRolePlay('Host');
    const expectedRecord = device.readRecord();

    await finishAsHost();

    expect(screen.getByText('You held a conversation!')).toBeOnTheScreen();
    expect(device.readRecord()).toEqual(expectedRecord);
  });
});
