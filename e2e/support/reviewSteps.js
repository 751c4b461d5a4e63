import {expect} from '@playwright/test';
import {getButton} from './lessonSteps';

/** @typedef {'Again' | 'Hard' | 'Good' | 'Easy'} GradeLabel */

/** @param {GradeLabel} gradeLabel */
export function getGradeButton(page, gradeLabel) {
  return page.getByRole('button', {name: new RegExp(`^${gradeLabel}, \\d`)});
}

/** Reveals and grades the current item, and waits for the next one. Poll the record for its log. */
export async function gradeReviewItem(page, gradeLabel = 'Good') {
  await getButton(page, 'Reveal').click();
  await getGradeButton(page, gradeLabel).click();
  await expect(getGradeButton(page, gradeLabel)).toBeHidden();
}

/** Grades every remaining item of the open review, as far as its summary. */
export async function gradeRemainingItems(page, gradeLabel) {
  const summaryHeading = page.getByRole('heading', {name: 'Review complete'});
  for (;;) {
    await expect(summaryHeading.or(getButton(page, 'Reveal'))).toBeVisible();
    if (await summaryHeading.isVisible()) {
      return;
    }
    await gradeReviewItem(page, gradeLabel);
  }
}

/** Completes one review from Home and returns to Home. */
export async function finishReview(page, gradeLabel) {
  await getButton(page, 'Review').click();
  await gradeRemainingItems(page, gradeLabel);
  await getButton(page, 'Done').click();
}
