import {
  createTestDevice,
  flushTasks,
  launchStore,
} from '../../dev/testing/testDevice';
import {createCourseClip} from '../domain/audioClip';
import {listLessonUtterances} from '../domain/courseAudio';

function playWord(getState, wordId) {
  const clip = createCourseClip(getState().course.wordsById.get(wordId));
  return getState().playClips([clip], 'owner');
}

function listRequestPathsSince(api, requestIndex) {
  return api.requests.slice(requestIndex).map(request => request.path);
}

describe.each(['truncated', 'html'])('a %s audio response', corruption => {
  async function launchWithCorruptClip() {
    const device = createTestDevice();
    const {audioKey} = device.manifest.words.find(
      word => word.id === 'goodbye',
    );
    device.api.setAudioCorruption(audioKey, corruption);
    return {device, audioKey, getState: await launchStore(device)};
  }

  test('is not cached', async () => {
    const {device, audioKey} = await launchWithCorruptClip();

    expect(device.adapters.fileSystem.getSize(`audio/${audioKey}`)).toBeNull();
  });

  test('is the only clip that a retry fetches', async () => {
    const {device, audioKey, getState} = await launchWithCorruptClip();
    device.api.setAudioCorruption(audioKey, null);
    const requestIndex = device.api.requests.length;

    await getState().prefetchAudio();

    expect(listRequestPathsSince(device.api, requestIndex)).toEqual([
      `/audio/${audioKey}`,
    ]);
  });
});

test('a cached clip plays offline after the app directory has moved', async () => {
  const device = createTestDevice();
  await launchStore(device);
  device.adapters.fileSystem.moveRootDirectory();
  device.setOffline(true);
  const getState = await launchStore(device);

  expect(await playWord(getState, 'hello')).toBe('finished');
});

test('a starred word of a locked lesson plays offline', async () => {
  const device = createTestDevice();
  const getState = await launchStore(device);
  await getState().toggleStar('money');
  await flushTasks();
  device.setOffline(true);

  expect(await playWord(getState, 'money')).toBe('finished');
});

test('a cached file that the system deleted is fetched again', async () => {
  const device = createTestDevice();
  const getState = await launchStore(device);
  const {audioKey} = device.manifest.words[0];
  await device.adapters.fileSystem.removeFile(`audio/${audioKey}`);
  const requestIndex = device.api.requests.length;

  await playWord(getState, 'hello');

  expect(listRequestPathsSince(device.api, requestIndex)).toEqual([
    `/audio/${audioKey}`,
  ]);
});

test('completing a lesson prefetches the next one', async () => {
  const device = createTestDevice();
  const getState = await launchStore(device);
  const {course} = getState();

  await getState().completeLesson(course.lessons[0]);
  await flushTasks();

  const expectedKeys = listLessonUtterances(course, course.lessons[1]).map(
    ({audioKey}) => audioKey,
  );
  expect([...getState().cachedAudioKeys]).toEqual(
    expect.arrayContaining(expectedKeys),
  );
});

test('an uncached clip reports a failed playback offline', async () => {
  const device = createTestDevice();
  const getState = await launchStore(device);
  device.setOffline(true);

  await playWord(getState, 'tea');

  expect(getState().playback.status).toBe('failed');
});

test('a clip that is stopped while it downloads does not start', async () => {
  const device = createTestDevice();
  const getState = await launchStore(device);
  device.api.setDelay(1000);

  playWord(getState, 'tea');
  getState().stopPlayback('owner');
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.adapters.audioPlayer.getPlaybacks()).toEqual([]);
});

test('stopPlayback leaves the playback of another owner running', async () => {
  const device = createTestDevice();
  const getState = await launchStore(device);
  device.adapters.audioPlayer.setAutoFinish(false);
  playWord(getState, 'hello');
  await flushTasks();

  getState().stopPlayback('another owner');

  expect(device.adapters.audioPlayer.getActiveUri()).not.toBeNull();
});

test('a course clip plays at the rate in the settings', async () => {
  const device = createTestDevice({record: {settings: {playbackRate: 0.75}}});
  const getState = await launchStore(device);

  await playWord(getState, 'hello');

  expect(device.adapters.audioPlayer.getPlaybacks()).toMatchObject([
    {rate: 0.75},
  ]);
});
