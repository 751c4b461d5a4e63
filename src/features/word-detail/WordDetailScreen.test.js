import {act, fireEvent, screen} from '@testing-library/react-native';
import {createReviewItem, START_MS} from '../../../dev/testing/recordBuilders';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  getLastPlayedFileName,
  removeFirstUnit,
  searchFor,
} from '../../../dev/testing/wordSteps';
import {DAY_MS, formatDatetime, MINUTE_MS} from '../../domain/time';

function createScheduledItem(skill, intervalDays) {
  const dueAt = formatDatetime(START_MS + intervalDays * DAY_MS);
  return createReviewItem({
    wordId: 'hello',
    skill,
    reps: 2,
    intervalDays,
    dueAt,
  });
}

const SCHEDULED_RECORD = {
  reviewItems: [
    createScheduledItem('recognize', 3),
    createScheduledItem('produce', 1),
  ],
};

async function openWordDetail(rowName = /^ahlan/, record = {}) {
  const device = await renderApp({record: {doneLessonCount: 1, ...record}});
  await pressControl(/^Word list/);
  await pressControl(rowName);
  return device;
}

async function recordWord(label = 'Record yourself') {
  await pressControl(label);
  await pressControl('Stop recording');
}

function readHelloItems(device) {
  return device
    .readRecord()
    .reviewItems.filter(item => item.wordId === 'hello');
}

describe('word', () => {
  test('the context line is shown', async () => {
    await openWordDetail();

    expect(screen.getByText('It suits anyone, at any hour.')).toBeOnTheScreen();
  });

  test('selecting a form plays its clip', async () => {
    const device = await openWordDetail(/^izzayyak/);
    const word = device.manifest.words.find(({id}) => id === 'how-are-you');

    await pressControl('to a woman', 'radio');

    expect(getLastPlayedFileName(device)).toBe(word.inflectedForms[0].audioKey);
  });

  test('the set reply opens above its phrase', async () => {
    await openWordDetail(/^ṣabāḥ il-khēr/);

    await pressControl(/^ṣabāḥ in-nūr/);
    expect(screen.queryByText('The reply')).toBeNull();
    await pressControl('Back');

    expect(screen.getByText('The reply')).toBeOnTheScreen();
  });

  test('a double tap on the set reply opens it once', async () => {
    await openWordDetail(/^ṣabāḥ il-khēr/);
    const replyRow = screen.getByRole('button', {name: /^ṣabāḥ in-nūr/});

    await act(async () => {
      fireEvent.press(replyRow);
      fireEvent.press(replyRow);
    });
    await pressControl('Back');

    expect(screen.getByText('The reply')).toBeOnTheScreen();
  });

  test('the star is stored', async () => {
    const device = await openWordDetail();

    await pressControl('Star Hello', 'checkbox');

    expect(device.readRecord().starredWordIds).toEqual(['hello']);
  });

  test('a word that is not learned has no schedule and no reset', async () => {
    await renderApp();
    await pressControl(/Phrasebook/);
    await searchFor('money');

    await pressControl(/^filūs/);

    expect(screen.getByText('Coming in lesson 4')).toBeOnTheScreen();
    expect(screen.queryByText('Understanding')).toBeNull();
    expect(screen.queryByText('Reset this word')).toBeNull();
  });

  test('a word that an update removes says so', async () => {
    const device = await openWordDetail();

    await removeFirstUnit(device);

    expect(screen.getByText('No longer in the course')).toBeOnTheScreen();
  });
});

describe('schedule', () => {
  test('each skill shows its own next date', async () => {
    await openWordDetail(/^ahlan/, SCHEDULED_RECORD);

    expect(screen.getByText('Next review Sat 13 Mar')).toBeOnTheScreen();
    expect(screen.getByText('Next review tomorrow')).toBeOnTheScreen();
  });

  test('a review later today shows its time', async () => {
    await openWordDetail();

    expect(screen.getAllByText('Next review today at 09:10')).toHaveLength(2);
  });

  test('an item that falls due on screen shows "Due now"', async () => {
    await openWordDetail();

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getAllByText('Due now')).toHaveLength(2);
  });

  test('a confirmed reset returns both items to new', async () => {
    const device = await openWordDetail(/^ahlan/, SCHEDULED_RECORD);

    await pressControl('Reset this word');
    await pressControl('Reset');

    expect(readHelloItems(device)).toMatchObject([{reps: 0}, {reps: 0}]);
  });

  test('a cancelled reset changes no item', async () => {
    const device = await openWordDetail(/^ahlan/, SCHEDULED_RECORD);

    await pressControl('Reset this word');
    await pressControl('Cancel');

    expect(readHelloItems(device)).toEqual(SCHEDULED_RECORD.reviewItems);
  });

  test('the word list shows the strength after a reset', async () => {
    await openWordDetail(/^ahlan/, SCHEDULED_RECORD);
    await pressControl('Reset this word');
    await pressControl('Reset');

    await pressControl('Back');

    expect(screen.getByRole('button', {name: 'ahlan'})).toHaveTextContent(
      /new$/,
    );
  });
});

describe('recording', () => {
  test('a new recording plays back at once', async () => {
    const device = await openWordDetail();

    await recordWord();

    expect(getLastPlayedFileName(device)).toMatch(/\.m4a$/);
  });

  test('"Record again" replaces the recording', async () => {
    const device = await openWordDetail();
    await recordWord();
    const firstFileName = getLastPlayedFileName(device);

    await recordWord('Record again');
    await pressControl('Play your take');

    expect(getLastPlayedFileName(device)).not.toBe(firstFileName);
  });

  test('an empty file keeps the earlier recording', async () => {
    const device = await openWordDetail();
    await recordWord();
    const firstFileName = getLastPlayedFileName(device);
    device.adapters.audioRecorder.setFileBytes(0);

    await recordWord('Record again');
    await pressControl('Play your take');

    expect(screen.getByText(/Try again/)).toBeOnTheScreen();
    expect(getLastPlayedFileName(device)).toBe(firstFileName);
  });

  test('an interrupted recording stores nothing', async () => {
    const {adapters} = await openWordDetail();
    await pressControl('Record yourself');

    await act(async () => adapters.audioRecorder.interruptRecording());

    expect(screen.getByText('Record yourself')).toBeOnTheScreen();
  });

  test('leaving the screen cancels the recording', async () => {
    const {adapters} = await openWordDetail();
    await pressControl('Record yourself');

    await pressControl('Back');

    expect(adapters.audioRecorder.isRecording()).toBe(false);
  });

  test('a confirmed deletion removes the recording', async () => {
    await openWordDetail();
    await recordWord();

    await pressControl('Delete your recording');
    await pressControl('Delete');

    expect(screen.queryByLabelText('Play your take')).toBeNull();
  });

  test('a failed deletion is reported and keeps the recording', async () => {
    const {adapters} = await openWordDetail();
    await recordWord();
    adapters.fileSystem.setWriteError(new Error('disk is full'));

    await pressControl('Delete your recording');
    await pressControl('Delete');

    expect(
      screen.getByText('Couldn’t delete your recording'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Play your take')).toBeOnTheScreen();
  });

  test('a denied microphone links to the system settings', async () => {
    const {adapters} = await openWordDetail();
    adapters.audioRecorder.setPromptAnswer('denied');
    await pressControl('Record yourself');

    await pressControl('Open phone settings');

    expect(adapters.systemSettings.getOpenCount()).toBe(1);
  });
});
