import {START_MS} from '../dev/testing/recordBuilders';
import {MINUTE_MS} from '../src/domain/time';
import {expect, test} from './support';
import {getButton} from './support/lessonSteps';
import {finishReview} from './support/reviewSteps';
import {openWordDetail, openWordList} from './support/wordSteps';

const SPEAKER = 'Studio voice';

function removeWord(lesson, wordId) {
  const index = lesson.words.findIndex(word => word.id === wordId);
  return lesson.words.splice(index, 1)[0];
}

/** Unit 1 without its third lesson and without "so-so": 13 words in two lessons. */
function createFirstVersion([unit]) {
  removeWord(unit.lessons[1], 'so-so');
  unit.lessons.splice(2, 1);
  return [unit];
}

/** Adds "so-so", removes "perfect" and "great", moves "and-you", and inserts a lesson. */
function createSecondVersion([unit]) {
  const [first, second, inserted, ...laterLessons] = unit.lessons;
  removeWord(second, 'perfect');
  removeWord(second, 'great');
  first.words.push(removeWord(second, 'and-you'));
  return [{...unit, lessons: [first, inserted, second, ...laterLessons]}];
}

/** Reviews 20 of 26 items, then publishes the second version to the open app. */
async function publishAfterReview({app, page, startIsolatedBackend}) {
  const backend = await startIsolatedBackend({editUnits: createFirstVersion});
  await app.open({
    backend,
    progress: {doneLessonCount: 2, settings: {speakerForm: 'man'}},
    nowMs: START_MS + 11 * MINUTE_MS,
  });
  await finishReview(page);
  const previousRecord = await app.readRecord();
  await backend.publishCourse(createSecondVersion, {
    clipId: 'goodbye',
    speaker: SPEAKER,
  });
  await expect(getButton(page, 'Course, 2 of 5')).toBeVisible();
  await expect
    .poll(async () => (await app.readRecord()).unpresentedWordIds)
    .toEqual(['so-so']);
  return {backend, previousRecord};
}

test('a publish that adds, removes, moves and re-records words keeps the history', async ({
  app,
  page,
  startIsolatedBackend,
}) => {
  const {previousRecord} = await publishAfterReview({
    app,
    page,
    startIsolatedBackend,
  });

  const record = await app.readRecord();
  expect(record.recentLogs).toEqual(previousRecord.recentLogs);
  expect(record.lessonProgress).toEqual(previousRecord.lessonProgress);
  expect(record.reviewItems).toEqual([
    ...previousRecord.reviewItems,
    expect.objectContaining({id: 'so-so:recognize'}),
    expect.objectContaining({id: 'so-so:produce'}),
  ]);
});

test('after such a publish, Home counts only the words of the new course', async ({
  app,
  page,
  startIsolatedBackend,
}) => {
  await publishAfterReview({app, page, startIsolatedBackend});

  await app.advanceClock(2 * 24 * 60 * MINUTE_MS);

  await expect(getButton(page, 'Word list, 12 words')).toBeVisible();
  await expect(page.getByText('24 due')).toBeVisible();
  await expect(page.getByText(/^Lesson 2 · 8 words/)).toBeVisible();
});

test('after such a publish, the re-recorded clip plays offline', async ({
  app,
  page,
  startIsolatedBackend,
}) => {
  const {backend} = await publishAfterReview({app, page, startIsolatedBackend});
  const {words} = await backend.readManifest();
  const word = words.find(({id}) => id === 'goodbye');
  await app.goOffline();
  await app.relaunch();
  await openWordList(page);
  await openWordDetail(page, word.romanized);

  await getButton(page, `Play ${word.romanized}`).click();

  expect(word.audioSpeaker).toBe(SPEAKER);
  await expect.poll(app.listPlayedPaths).toContain(`audio/${word.audioKey}`);
});
