import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openCourseMap(options) {
  const device = await renderApp(options);
  await pressControl(/^Course,/);
  return device;
}

async function startCourseDownload() {
  await pressControl('Download the whole course');
  await pressControl(/^Download [\d.]+ MB$/);
}

function listAudioRequestPaths(api) {
  return api.requests
    .map(request => request.path)
    .filter(path => path.startsWith('/audio/'));
}

test('only the first lesson is available on a fresh profile', async () => {
  await openCourseMap();

  expect(
    screen.getByRole('button', {name: 'Saying hello, Up next · downloaded'}),
  ).toBeEnabled();
  expect(
    screen.getByRole('button', {name: 'Being polite, Locked'}),
  ).toBeDisabled();
});

test('the unit of the next lesson starts expanded', async () => {
  await openCourseMap({record: {doneLessonCount: 2}});

  expect(screen.getByRole('button', {name: /^Unit 1/})).toBeCollapsed();
  expect(screen.getByRole('button', {name: /^Unit 2/})).toBeExpanded();
});

test('a dialogue is locked while its unit has an unfinished lesson', async () => {
  await openCourseMap({record: {doneLessonCount: 1}});

  expect(screen.getByRole('button', {name: /^At the door/})).toBeDisabled();
});

test('a dialogue opens once its unit is done', async () => {
  await openCourseMap({record: {doneLessonCount: 2}});

  await pressControl(/^Unit 1/);

  expect(screen.getByRole('button', {name: /^At the door/})).toBeEnabled();
});

test('the course download shows its size before it fetches anything', async () => {
  const {api} = await openCourseMap();
  const requestCount = api.requests.length;

  await pressControl('Download the whole course');

  expect(screen.getByText(/^Download [\d.]+ MB$/)).toBeOnTheScreen();
  expect(api.requests).toHaveLength(requestCount);
});

test('a finished course download says that the course works offline', async () => {
  await openCourseMap();

  await startCourseDownload();

  expect(screen.getByText('Works offline')).toBeOnTheScreen();
});

test('"Cancel" stops the course download from starting further requests', async () => {
  const {api} = await openCourseMap();
  api.setDelay(2000);
  await startCourseDownload();

  await pressControl('Cancel');
  const requestCount = api.requests.length;
  await advanceTime(10_000);

  expect(api.requests).toHaveLength(requestCount);
});

test('a cancelled course download continues without fetching a clip twice', async () => {
  const {api} = await openCourseMap();
  api.setDelay(2000);
  await startCourseDownload();
  await pressControl('Cancel');
  api.setDelay(0);

  await startCourseDownload();
  await advanceTime(2000);

  const paths = listAudioRequestPaths(api);
  expect(screen.getByText('Works offline')).toBeOnTheScreen();
  expect(new Set(paths).size).toBe(paths.length);
});

test('"Resume" finishes a course download that failed offline', async () => {
  const {api} = await openCourseMap();
  api.setOffline(true);
  await startCourseDownload();
  api.setOffline(false);

  await pressControl('Resume');

  expect(screen.getByText('Works offline')).toBeOnTheScreen();
});
