import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {resolveRepositoryPath} from '../../dev/paths';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_SETTLE_ATTEMPTS = 10;
const SETTLE_INTERVAL_MS = 150;

/** Retakes the screenshot until two match, so that a transition has ended. */
async function saveSettledScreenshot(page, filePath) {
  const takeScreenshot = () =>
    page.screenshot({path: filePath, animations: 'disabled'});
  await page.evaluate(() => document.fonts.ready);
  let previousImage = await takeScreenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await takeScreenshot();
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

async function listViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => ({id, html, failureSummary})),
  );
}

/**
 * Saves screenshots/<variant>/<name>.png. An accessibility violation fails the
 * test, after its remaining screens are captured.
 */
export async function captureScreen(page, variant, name) {
  await saveSettledScreenshot(
    page,
    resolveRepositoryPath('screenshots', variant, `${name}.png`),
  );
  expect
    .soft(await listViolations(page), `axe violations on "${name}"`)
    .toEqual([]);
}
