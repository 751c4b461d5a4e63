import {
  buildManifest,
  createAudioFields,
  createFakeCourse,
  createWord,
} from '../../dev/fakeApi';
import {START_MS} from '../../dev/testing/recordBuilders';
import {
  createTestDevice,
  flushTasks,
  launchStore,
} from '../../dev/testing/testDevice';
import {listActiveItems} from '../domain/course';
import {DAY_MS, formatDatetime, MINUTE_MS} from '../domain/time';

async function launchAfterFirstLesson() {
  const device = createTestDevice({record: {doneLessonCount: 1}});
  return {device, getState: await launchStore(device)};
}

/** `editLessons` mutates the first unit's lessons. */
function createUpdate(editLessons, version = 2) {
  const {units} = createFakeCourse();
  editLessons(units[0].lessons);
  return buildManifest({units, version});
}

async function publishUpdate(device, editLessons, version) {
  device.api.publishManifest(createUpdate(editLessons, version));
  await flushTasks();
}

const addWord = ([lesson]) => lesson.words.push(createWord({id: 'added'}));
const removeHello = ([lesson]) => lesson.words.shift();
const rerecordHello = ([lesson]) =>
  Object.assign(lesson.words[0], createAudioFields('second recording'));

test('a word added to a done lesson gets two items, due in 10 minutes', async () => {
  const {device} = await launchAfterFirstLesson();
  jest.setSystemTime(START_MS + DAY_MS);

  await publishUpdate(device, addWord);

  const dueAt = formatDatetime(START_MS + DAY_MS + 10 * MINUTE_MS);
  expect(device.readRecord().reviewItems.slice(12)).toMatchObject([
    {id: 'added:recognize', dueAt},
    {id: 'added:produce', dueAt},
  ]);
});

test('a word added to a done lesson is marked as not yet presented', async () => {
  const {device} = await launchAfterFirstLesson();

  await publishUpdate(device, addWord);

  expect(device.readRecord().unpresentedWordIds).toEqual(['added']);
});

test('a word added to an unfinished lesson gets no item', async () => {
  const {device} = await launchAfterFirstLesson();

  await publishUpdate(device, lessons => addWord(lessons.slice(1)));

  expect(device.readRecord().reviewItems).toHaveLength(12);
});

test('a word added while its lesson is open enters review as not yet presented', async () => {
  const device = createTestDevice();
  const getState = await launchStore(device);
  const [openLesson] = getState().course.lessons;
  await publishUpdate(device, addWord);

  await getState().completeLesson(openLesson);

  expect(device.readRecord().unpresentedWordIds).toEqual(['added']);
});

test('a removed word keeps its items but leaves the active ones', async () => {
  const {device, getState} = await launchAfterFirstLesson();

  await publishUpdate(device, removeHello);

  const {course, record} = getState();
  expect(record.reviewItems).toHaveLength(12);
  expect(listActiveItems(course, record.reviewItems)).toHaveLength(10);
});

test('a removed and re-added word keeps its schedule', async () => {
  const {device, getState} = await launchAfterFirstLesson();
  await getState().gradeItem('hello:recognize', 'good', 1000);
  const {reviewItems} = device.readRecord();

  await publishUpdate(device, removeHello);
  await publishUpdate(device, () => {}, 3);

  expect(device.readRecord().reviewItems).toEqual(reviewItems);
});

test('an update waits until its re-recorded clip has been fetched', async () => {
  const {device, getState} = await launchAfterFirstLesson();
  const {audioKey} = createAudioFields('second recording');
  device.api.setAudioCorruption(audioKey, 'truncated');

  await publishUpdate(device, rerecordHello);

  expect(getState().course.version).toBe(1);
});

test('a replaced clip is kept until the next launch', async () => {
  const {device} = await launchAfterFirstLesson();
  const oldPath = `audio/${device.manifest.words[0].audioKey}`;
  await publishUpdate(device, rerecordHello);
  expect(device.adapters.fileSystem.listPaths()).toContain(oldPath);

  await launchStore(device);

  expect(device.adapters.fileSystem.listPaths()).not.toContain(oldPath);
});

test('a fully downloaded course also downloads an inserted lesson', async () => {
  const device = createTestDevice();
  const getState = await launchStore(device);
  await getState().downloadCourse();
  const word = createWord({id: 'added'});

  await publishUpdate(device, lessons =>
    lessons.push({id: 'inserted', words: [word]}),
  );

  expect(getState().cachedAudioKeys).toContain(word.audioKey);
});

test.each([
  ['a missing word', manifest => manifest.words.pop()],
  ['a path in audioKey', manifest => (manifest.words[0].audioKey = '../logs')],
  ['no units', manifest => (manifest.units = [])],
])('a manifest with %s leaves the cached one in place', async (_, corrupt) => {
  const {device} = await launchAfterFirstLesson();
  const manifest = createUpdate(() => {});
  corrupt(manifest);
  device.api.publishManifest(manifest);
  await flushTasks();
  device.setOffline(true);

  const getState = await launchStore(device);

  expect(getState().course.version).toBe(1);
});

test('the manifest socket is closed in the background', async () => {
  const {device} = await launchAfterFirstLesson();

  device.adapters.lifecycle.setForeground(false);
  await flushTasks();

  expect(device.api.getOpenSocketCount()).toBe(0);
});

test('an update arrives on the next open without a socket', async () => {
  const device = createTestDevice();
  device.adapters.transport.WebSocket = class UnreachableSocket {
    addEventListener() {}
    close() {}
  };
  const getState = await launchStore(device);
  device.adapters.lifecycle.setForeground(false);
  await publishUpdate(device, addWord);

  device.adapters.lifecycle.setForeground(true);
  await flushTasks();

  expect(getState().course.version).toBe(2);
});
