import {createReviewItem, START_MS} from '../../dev/testing/recordBuilders';
import {formatDatetime} from '../../src/domain/time';
import {expect, test} from '../support';
import {getButton} from '../support/lessonSteps';
import {waitForSpeech} from '../support/recordingSteps';
import {getGradeButton, gradeReviewItem} from '../support/reviewSteps';

const PRACTISED_FIELDS = {state: 'review', reps: 4, intervalDays: 3.2};

/** Opens a review of `itemIds`, such as `hello:produce`, in that order. */
async function openReview({app, page}, itemIds, recordOverrides) {
  const reviewItems = itemIds.map((itemId, index) => {
    const [wordId, skill] = itemId.split(':');
    const dueAt = formatDatetime(START_MS - itemIds.length + index);
    return createReviewItem({wordId, skill, dueAt, ...PRACTISED_FIELDS});
  });
  await app.open({progress: {reviewItems, ...recordOverrides}});
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Leave review')).toBeVisible();
}

test('review items', async ({app, page, captureScreen}) => {
  await openReview({app, page}, [
    'good-morning:recognize',
    'how-are-you:produce',
    'goodbye:produce',
  ]);
  await captureScreen('review-recognition');
  await getButton(page, 'Reveal').click();
  await captureScreen('review-recognition-revealed');
  await getGradeButton(page, 'Again').click();
  await getButton(page, 'Record').waitFor();
  await captureScreen('review-production');
  await getButton(page, 'Record').click();
  await waitForSpeech(page);
  await getButton(page, 'Reveal').click();
  await expect(getButton(page, 'Your take')).toBeVisible();
  await captureScreen('review-production-revealed');
  await getGradeButton(page, 'Good').click();
  await gradeReviewItem(page);
  await captureScreen('review-summary');
});

test('added word', async ({app, page, captureScreen}) => {
  await openReview({app, page}, ['goodbye:recognize', 'goodbye:produce'], {
    unpresentedWordIds: ['goodbye'],
  });
  await captureScreen('review-added-word');
  await getButton(page, 'Continue').click();
  await gradeReviewItem(page);
  await expect(getButton(page, 'Review more')).toBeVisible();
  await captureScreen('review-summary-more-due');
});

test('playback failure', async ({app, page, captureScreen}) => {
  await page.route('**/audio/*.mp3', route => route.abort());
  await openReview({app, page}, ['good-morning:recognize']);
  await expect(getButton(page, 'Retry: Play the word')).toBeVisible();
  await captureScreen('review-playback-failed');
});

test('nothing due', async ({app, page, captureScreen}) => {
  await app.open({progress: {doneLessonCount: 1}});
  await expect(getButton(page, 'Continue lesson')).toBeVisible();
  await page.evaluate(() => window.previewAdapters.notifications.emitTap());
  await expect(page.getByRole('heading', {name: 'Nothing due'})).toBeVisible();
  await captureScreen('review-nothing-due');
});
