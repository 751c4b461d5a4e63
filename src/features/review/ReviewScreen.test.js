import {act, screen} from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  openReview,
  pressControls,
  publishWithoutWord,
} from '../../../dev/testing/sessionSteps';

const UNDO = 'Undo last grade';
const ITEMS = [{wordId: 'tea'}, {wordId: 'coffee'}];

const gradeGood = () => pressControls('Reveal', 'Good, 1 day');

async function openReviewFromReminder() {
  const {adapters} = await renderApp({record: {doneLessonCount: 1}});
  await act(async () => adapters.notifications.emitTap());
}

test('undo restores the item and asks it again', async () => {
  const device = await openReview(ITEMS);
  const {reviewItems} = device.readRecord();
  await gradeGood();

  await pressControl(UNDO);

  expect(device.readRecord()).toMatchObject({reviewItems, recentLogs: []});
  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('undo during the feedback of a pick opens the options again', async () => {
  await openReview(ITEMS);

  await pressControls('Tea', UNDO);

  expect(screen.getByRole('button', {name: 'Tea'})).toBeEnabled();
});

test('only the last grade can be undone', async () => {
  await openReview(ITEMS);
  await gradeGood();

  await pressControls('Coffee', UNDO);

  expect(screen.getByRole('button', {name: UNDO})).toBeDisabled();
});

test('a grade that is undone from the summary and given again counts once', async () => {
  const device = await openReview([{wordId: 'tea'}]);
  await gradeGood();

  await pressControl(UNDO);
  await gradeGood();

  expect(Object.values(device.readRecord().dailyActivity)).toEqual([
    {reviewCount: 1, sessionCount: 1},
  ]);
});

test('"Continue" during the slow write of a pick is not lost', async () => {
  const {adapters} = await openReview(ITEMS);
  adapters.storage.setWriteDelay(800);

  await pressControls('Tea', 'Continue');

  expect(screen.getByText('2/2')).toBeOnTheScreen();
});

test('a review stays on an item while its grade cannot be stored', async () => {
  const {adapters} = await openReview(ITEMS);
  adapters.storage.setWriteError(new Error('disk is full'));

  await gradeGood();

  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('the summary shows the next due time', async () => {
  await openReview([{wordId: 'tea'}]);

  await gradeGood();

  expect(screen.getByText('Next review at 09:00 tomorrow')).toBeOnTheScreen();
});

test('leaving early keeps the grades and does not count for the streak', async () => {
  const device = await openReview(ITEMS);
  await gradeGood();

  await pressControl('Leave review');

  expect(device.readRecord().recentLogs).toHaveLength(1);
  expect(device.readRecord().settings.streakDays).toBe(0);
});

test('"Review more" starts a review of the items still due', async () => {
  await openReview([{wordId: 'tea'}, {wordId: 'tea', skill: 'produce'}]);
  await gradeGood();

  await pressControl('Review more');

  expect(screen.getByText('Say it in Egyptian')).toBeOnTheScreen();
});

test('an added word is presented before its first review', async () => {
  await openReview(ITEMS, {unpresentedWordIds: ['tea']});
  expect(screen.getByText('shāy')).toBeOnTheScreen();

  await pressControl('Continue');

  expect(screen.getByText('What does it mean?')).toBeOnTheScreen();
});

test('a content update does not alter a review in progress', async () => {
  const device = await openReview(ITEMS);
  await publishWithoutWord(device, 'coffee');

  await gradeGood();

  expect(screen.getByRole('button', {name: 'Coffee'})).toBeOnTheScreen();
});

test('a review with nothing due names the next due time', async () => {
  await openReviewFromReminder();

  expect(screen.getByText('Your next review is at 09:10.')).toBeOnTheScreen();
});

test('a review with nothing due starts when items fall due', async () => {
  await openReviewFromReminder();

  await advanceTime(10 * 60 * 1000);

  expect(screen.getByText('1/12')).toBeOnTheScreen();
});
