import {createCourse} from '../src/domain/course';
import {listCourseUtterances} from '../src/domain/courseAudio';
import {expect, test} from './support';

// About -20 dBFS. A normalized clip peaks far above it.
const MINIMUM_PEAK = 0.1;

/** Runs in the page. Decodes each clip and returns its highest absolute sample. */
async function measurePeaks(urls) {
  const audioContext = new OfflineAudioContext(1, 1, 22_050);
  const results = [];
  for (const url of urls) {
    const response = await fetch(url);
    const buffer = await audioContext.decodeAudioData(
      await response.arrayBuffer(),
    );
    const peak = buffer
      .getChannelData(0)
      .reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
    results.push({url, peak});
  }
  return results;
}

test('every clip in the manifest is served and is not silent', async ({
  app,
  backend,
  page,
}) => {
  const utterances = listCourseUtterances(
    createCourse(await backend.readManifest()),
  );
  await app.open();

  const results = await page.evaluate(
    measurePeaks,
    utterances.map(({audioKey}) => `${backend.apiUrl}/audio/${audioKey}`),
  );

  expect(results.length).toBeGreaterThan(400);
  expect(results.filter(({peak}) => peak < MINIMUM_PEAK)).toEqual([]);
});
