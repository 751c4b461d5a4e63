import {fireEvent, screen} from '@testing-library/react-native';
import {buildManifest, createWord} from '../../../dev/fakeApi';
import {createReviewItem} from '../../../dev/testing/recordBuilders';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  getLastPlayedFileName,
  listRowWords,
  removeFirstUnit,
  searchFor,
} from '../../../dev/testing/wordSteps';

async function openWordList(record, options) {
  const device = await renderApp({record, ...options});
  await pressControl(/^Word list/);
  return device;
}

/** Returns the items of a word whose two skills have the same interval. */
function createGradedItems(wordId, intervalDays) {
  return ['recognize', 'produce'].map(skill =>
    createReviewItem({wordId, skill, reps: 4, intervalDays}),
  );
}

const MIXED_STRENGTH_RECORD = {
  doneLessonCount: 1,
  reviewItems: [
    ...createGradedItems('hello', 21),
    ...createGradedItems('fine', 3),
  ],
};

describe('without a done lesson', () => {
  test('the list shows the empty state', async () => {
    await openWordList({});

    expect(screen.getByText('No words yet')).toBeOnTheScreen();
  });

  test('the empty state opens the Phrasebook', async () => {
    await openWordList({});

    await pressControl('Browse the Phrasebook');

    expect(screen.getByText('Situations')).toBeOnTheScreen();
  });
});

describe('groups', () => {
  test('the latest lesson is first', async () => {
    await openWordList({doneLessonCount: 2});

    const [firstTitle, secondTitle] = screen.getAllByText(/^Lesson \d · /);
    expect(firstTitle).toHaveTextContent('Lesson 2 · Being polite');
    expect(secondTitle).toHaveTextContent('Lesson 1 · Saying hello');
  });

  test('words are in lesson order', async () => {
    await openWordList({doneLessonCount: 1});

    expect(listRowWords()).toEqual([
      'ahlan',
      'ṣabāḥ il-khēr',
      'ṣabāḥ in-nūr',
      'izzayyak?',
      'tamām',
      'salām',
    ]);
  });

  test('a content update removes its words from the open list', async () => {
    const device = await openWordList({doneLessonCount: 3});

    await removeFirstUnit(device);

    expect(listRowWords()).toEqual([
      'shāy',
      '’ahwa',
      'mayya',
      'sukkar',
      'ni3nā3',
    ]);
  });
});

describe('rows', () => {
  test('a row shows its strength', async () => {
    await openWordList(MIXED_STRENGTH_RECORD);

    expect(screen.getByRole('button', {name: 'ahlan'})).toHaveTextContent(
      /known$/,
    );
  });

  test('a row shows the speaker’s own form', async () => {
    await openWordList({doneLessonCount: 2, settings: {speakerForm: 'woman'}});

    expect(listRowWords()).toContain('asfa');
  });

  test('a play button plays its word', async () => {
    const device = await openWordList({doneLessonCount: 1});

    await pressControl('Play ahlan');

    expect(getLastPlayedFileName(device)).toBe(
      device.manifest.words[0].audioKey,
    );
  });

  test('a failed play offers a retry', async () => {
    const device = await openWordList({doneLessonCount: 1});
    device.adapters.audioPlayer.setPlayError(new Error('decoder failed'));

    await pressControl('Play ahlan');

    expect(
      screen.getByRole('button', {name: 'Retry: Play ahlan'}),
    ).toBeOnTheScreen();
  });
});

describe('a 300-row list', () => {
  function openLongWordList() {
    const lessons = Array.from({length: 50}, (_, lessonIndex) => ({
      id: `lesson-${lessonIndex}`,
      words: [0, 1, 2, 3, 4, 5].map(wordIndex =>
        createWord({id: `word-${lessonIndex}-${wordIndex}`}),
      ),
    }));
    const manifest = buildManifest({units: [{id: 'unit', lessons}]});
    return openWordList({doneLessonCount: 50}, {manifest});
  }

  test('only the first rows are mounted', async () => {
    await openLongWordList();

    expect(screen.getByText('300 words')).toBeOnTheScreen();
    expect(listRowWords().length).toBeLessThan(30);
  });

  test('"More results" adds the next page of matches', async () => {
    await openLongWordList();
    await searchFor('word');
    expect(listRowWords()).toHaveLength(20);

    await pressControl('More results');

    expect(listRowWords()).toHaveLength(40);
  });

  test('rows own no player: each plays on the app’s one player', async () => {
    const {adapters} = await openLongWordList();
    adapters.audioPlayer.setAutoFinish(false);

    await pressControl('Play word-49-0');
    await pressControl('Play word-49-1');

    const playbacks = adapters.audioPlayer.getPlaybacks();
    expect(playbacks).toHaveLength(2);
    expect(adapters.audioPlayer.getActiveUri()).toBe(playbacks[1].uri);
  });
});

describe('strength filter', () => {
  test.each([
    ['Known', ['ahlan']],
    ['Learning', ['tamām']],
    ['New', ['ṣabāḥ il-khēr', 'ṣabāḥ in-nūr', 'izzayyak?', 'salām']],
  ])('%s keeps only its words', async (label, expectedWords) => {
    await openWordList(MIXED_STRENGTH_RECORD);

    await pressControl(label, 'radio');

    expect(listRowWords()).toEqual(expectedWords);
  });

  test('a filter without words explains itself', async () => {
    await openWordList({doneLessonCount: 1});

    await pressControl('Known', 'radio');

    expect(screen.getByText('No known words yet')).toBeOnTheScreen();
  });

  test('"Show all my words" reveals a match that the filter hid', async () => {
    await openWordList(MIXED_STRENGTH_RECORD);
    await pressControl('Known', 'radio');
    await searchFor('bye');

    await pressControl('Show all my words');

    expect(listRowWords()).toEqual(['salām']);
  });
});

describe('search', () => {
  test.each([
    ['SABAH ', 'ṣabāḥ il-khēr'],
    ['saba7', 'ṣabāḥ il-khēr'],
    ['2ahwa', '’ahwa'],
    ['’ahwa', '’ahwa'],
    ['ahwa', '’ahwa'],
    ['ma3lesh', 'ma3lish'],
    ['malesh', 'ma3lish'],
    ['sugar', 'sukkar'],
  ])('"%s" finds %s', async (query, expectedWord) => {
    await openWordList({doneLessonCount: 3});

    await searchFor(query);

    expect(listRowWords()[0]).toBe(expectedWord);
  });

  test('"(" shows the no-match state', async () => {
    await openWordList({doneLessonCount: 1});

    await searchFor('(');

    expect(screen.getByText('Not in your words')).toBeOnTheScreen();
  });

  test('"Clear search" restores the groups', async () => {
    await openWordList({doneLessonCount: 1});
    await searchFor('hello');

    await pressControl('Clear search');

    expect(screen.getByText('Lesson 1 · Saying hello')).toBeOnTheScreen();
  });

  test('no match offers the Phrasebook with the same query', async () => {
    await openWordList({doneLessonCount: 1});
    await searchFor('money');

    await pressControl('Search the Phrasebook');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('money');
    expect(listRowWords()).toEqual(['filūs']);
  });
});

test('a search leaves the list mounted, and hidden from a screen reader', async () => {
  await openWordList({doneLessonCount: 1});

  await searchFor('hello');

  expect(screen.queryByText(/^Lesson 1/)).toBeNull();
  expect(
    screen.getByText(/^Lesson 1/, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('focusing the search field changes no row', async () => {
  await openWordList({doneLessonCount: 1});
  const rowWords = listRowWords();

  fireEvent(screen.getByRole('searchbox'), 'focus');
  await advanceTime(100);

  expect(listRowWords()).toEqual(rowWords);
});
