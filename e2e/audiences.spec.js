import {createReviewItem, START_MS} from '../dev/testing/recordBuilders';
import {MINUTE_MS} from '../src/domain/time';
import {expect, test} from './support';
import {openDialogue, rolePlayDialogue} from './support/dialogueSteps';
import {recordFamilyVoice} from './support/familyVoiceSteps';
import {getButton} from './support/lessonSteps';
import {openPhrasebook, searchFor, showPhrase} from './support/wordSteps';

async function readWord(backend, wordId) {
  const {words} = await backend.readManifest();
  return words.find(word => word.id === wordId);
}

test('a learner with Egyptian roots reviews in a relative’s voice', async ({
  app,
  backend,
  page,
}) => {
  const dueItem = createReviewItem({wordId: 'good-morning'});
  await app.open({
    progress: {doneLessonCount: 1, reviewItems: [dueItem]},
    nowMs: START_MS + 11 * MINUTE_MS,
  });
  await recordFamilyVoice(page, await backend.readManifest(), {
    voiceName: 'Teta',
    recordedCount: 1,
  });
  await app.relaunch();

  await getButton(page, 'Review').click();

  await expect(page.getByText('Teta’s voice')).toBeVisible();
  await expect
    .poll(app.listPlayedPaths)
    .toEqual([expect.stringMatching(/^recordings\//)]);
});

test('a partner finds the reply to a set phrase and role-plays a dialogue', async ({
  app,
  backend,
  page,
}) => {
  const [unit] = (await backend.readManifest()).units;
  const phrase = await readWord(backend, 'you-light-up-the-place');
  const reply = await readWord(backend, phrase.replyWordId);
  await app.open({progress: {doneLessonCount: unit.lessonIds.length}});

  await openPhrasebook(page);
  await searchFor(page, 'nawwart');
  await expect(page.getByText(`Reply: ${reply.romanized}`)).toBeVisible();
  await getButton(page, 'Back').click();
  await openDialogue(page, unit);
  await rolePlayDialogue(page, unit.dialogue, {isRecorded: true});

  await expect(page.getByText('You held a conversation!')).toBeVisible();
});

test('a traveller downloads the course, goes offline and shows a phrase', async ({
  app,
  backend,
  page,
}) => {
  const phrase = await readWord(backend, 'i-am-lost');
  await app.open({progress: {}});
  await getButton(page, /^Course,/).click();
  await getButton(page, 'Download the whole course').click();
  await getButton(page, /^Download .* MB$/).click();
  await expect(page.getByText('Works offline')).toBeVisible({timeout: 90_000});
  await app.goOffline();
  await app.relaunch();

  await openPhrasebook(page);
  await searchFor(page, 'lost');
  await showPhrase(page, phrase.english);
  await getButton(page, `Play ${phrase.romanized}`).click();

  await expect(page.getByText(phrase.arabicScript)).toBeVisible();
  await expect.poll(app.listPlayedPaths).toEqual([`audio/${phrase.audioKey}`]);
});

test('a student of formal Arabic finds a word by its formal equivalent', async ({
  app,
  page,
}) => {
  await app.open({progress: {}});
  await openPhrasebook(page);

  await searchFor(page, 'ayna');

  const firstResult = page
    .getByRole('button')
    .filter({hasText: 'ayna'})
    .first();
  await expect(firstResult).toContainText('fēn?');
});
