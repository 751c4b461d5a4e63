import {test} from '../support';
import {getButton} from '../support/lessonSteps';

test('the sound guide', async ({app, page, captureScreen}) => {
  await app.open({progress: {}});
  await getButton(page, /^Sound guide/).click();
  await captureScreen('sound-guide');
  await getButton(page, /^s:/).scrollIntoViewIfNeeded();
  await captureScreen('sound-guide-end');
  await getButton(page, /^3:/).click();
  await captureScreen('sound-guide-detail');
});

test('a word’s tip and sounds', async ({app, page, captureScreen}) => {
  await app.open({progress: {}});
  await getButton(page, /^(Start|Continue) lesson/).click();
  await getButton(page, /more new sounds$/).scrollIntoViewIfNeeded();
  await captureScreen('sound-tip');
  await getButton(page, /^How to say/).click();
  await captureScreen('word-sounds');
});
