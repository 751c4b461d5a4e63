import {createCourse} from '../src/domain/course';
import {listCourseUtterances} from '../src/domain/courseAudio';
import {
  getSoundIntroduction,
  listCourseSoundGroups,
  listSounds,
} from '../src/domain/pronunciation';
import {expect, test} from './support';

/** Punctuation, and the consonants that an English reader says correctly. */
const SELF_EXPLANATORY_CHARACTERS = ' ?!,bdfjklmnptvwyz';

test('every sound of the published course has one tip', async ({backend}) => {
  const course = createCourse(await backend.readManifest());
  const expectedIds = listCourseSoundGroups(course)
    .flatMap(group => group.sounds)
    .map(sound => sound.id);

  const tipIds = course.words
    .flatMap(word => getSoundIntroduction(course.words, word).tipSounds)
    .map(sound => sound.id);

  expect(tipIds.sort()).toEqual(expectedIds.sort());
});

test('the guide explains every unfamiliar character of the published course', async ({
  backend,
}) => {
  const course = createCourse(await backend.readManifest());
  const characters = new Set(
    listCourseUtterances(course).flatMap(({romanized}) => [...romanized]),
  );

  const unexplainedCharacters = [...characters].filter(
    character =>
      !SELF_EXPLANATORY_CHARACTERS.includes(character) &&
      listSounds({romanized: character, stressRanges: []}).length === 0,
  );

  expect(unexplainedCharacters).toEqual([]);
});
