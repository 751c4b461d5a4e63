import {screen} from '@testing-library/react-native';

import {createReviewItem, START_MS} from '../../../dev/testing/recordBuilders';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {DAY_MS, formatDatetime, MINUTE_MS} from '../../domain/time';

const ACTIVE_DAY = {reviewCount: 5, sessionCount: 1};
const TWO_MONTHS_OF_ACTIVITY = {
  '2027-02-27': ACTIVE_DAY,
  '2027-03-02': ACTIVE_DAY,
  '2027-03-09': ACTIVE_DAY,
};

async function openProgress(record, nowMs) {
  const device = await renderApp({record, nowMs});
  await pressControl(/See your progress/);
  return device;
}

/** Each argument holds the fields that differ from a new item of "tea". */
function createTeaItems(recognitionFields, productionFields) {
  return [
    createReviewItem(recognitionFields),
    createReviewItem({skill: 'produce', ...productionFields}),
  ];
}

function getChart(name) {
  return screen.getByRole('img', {name});
}

test('before the first lesson, Progress leads to the course', async () => {
  await openProgress({});
  expect(screen.getByText('Watch your Arabic grow')).toBeOnTheScreen();

  await pressControl('Go to the course');

  expect(screen.getByRole('heading', {name: 'Course'})).toBeOnTheScreen();
});

test('the two skills are counted separately', async () => {
  await openProgress({
    reviewItems: createTeaItems({reps: 5, intervalDays: 30}, {reps: 1}),
  });

  expect(
    getChart('Understanding: 1 known, 0 learning, 0 new'),
  ).toBeOnTheScreen();
  expect(getChart('Speaking: 0 known, 1 learning, 0 new')).toBeOnTheScreen();
});

test('the skills explain when a word is known', async () => {
  await openProgress({doneLessonCount: 1});

  expect(screen.getByText(/reviews are 21 days apart/)).toBeOnTheScreen();
});

test('the forecast names each day and its count', async () => {
  const dueAt = formatDatetime(START_MS + 2 * DAY_MS);

  await openProgress({reviewItems: createTeaItems({dueAt})});

  expect(getChart('Today: 1 review')).toBeOnTheScreen();
  expect(getChart('Thursday: 0 reviews')).toBeOnTheScreen();
  expect(getChart('Friday: 1 review')).toBeOnTheScreen();
});

test('the forecast separates what is due now from the rest of today', async () => {
  await openProgress({
    reviewItems: createTeaItems(
      {dueAt: formatDatetime(START_MS)},
      {dueAt: formatDatetime(START_MS + 30 * MINUTE_MS)},
    ),
  });

  expect(screen.getByText('1 due now, 1 later today')).toBeOnTheScreen();
});

test('the forecast says when nothing is due for a week', async () => {
  const dueAt = formatDatetime(START_MS + 30 * DAY_MS);

  await openProgress({reviewItems: createTeaItems({dueAt}, {dueAt})});

  expect(screen.getByText('Nothing due this week')).toBeOnTheScreen();
});

test('the forecast moves on at midnight', async () => {
  const dueAt = formatDatetime(START_MS + DAY_MS);
  await openProgress(
    {reviewItems: createTeaItems({dueAt}, {dueAt})},
    new Date(2027, 2, 10, 23, 59).getTime(),
  );

  await advanceTime(MINUTE_MS);

  expect(getChart('Today: 2 reviews')).toBeOnTheScreen();
});

describe('the calendar', () => {
  const record = {doneLessonCount: 1, dailyActivity: TWO_MONTHS_OF_ACTIVITY};

  test('opens on the current month', async () => {
    await openProgress(record);

    expect(getChart('Active days in March: 2, 9')).toBeOnTheScreen();
    expect(screen.getByText('2 active days · 10 reviews')).toBeOnTheScreen();
  });

  test('does not go past the current month', async () => {
    await openProgress(record);

    expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
  });

  test('goes back as far as the first active month', async () => {
    await openProgress(record);

    await pressControl('Previous month');

    expect(getChart('Active days in February: 27')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Previous month'})).toBeDisabled();
  });
});

describe('the most missed words', () => {
  test('offer no practice before the first lapse', async () => {
    await openProgress({doneLessonCount: 1});

    expect(screen.getByText('No missed words')).toBeOnTheScreen();
    expect(screen.queryByText('Practise missed words')).not.toBeOnTheScreen();
  });

  test('show the lapses of both skills', async () => {
    await openProgress({reviewItems: createTeaItems({lapses: 1}, {lapses: 2})});

    expect(screen.getByText('Missed 3 times')).toBeOnTheScreen();
  });

  test('open as a deck in the direction of the weaker skill', async () => {
    await openProgress({reviewItems: createTeaItems({}, {lapses: 2})});

    await pressControl('Practise missed words');

    expect(screen.getByText('Say it in Egyptian')).toBeOnTheScreen();
    expect(screen.getByText('Tea')).toBeOnTheScreen();
  });
});

test('the review total includes log segments without reading them', async () => {
  const {adapters} = await renderApp({
    record: {doneLessonCount: 1, logSegments: [{name: 'old', logCount: 1500}]},
  });
  const readText = jest.spyOn(adapters.fileSystem, 'readText');

  await pressControl(/See your progress/);

  expect(screen.getByText('1,500')).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});
