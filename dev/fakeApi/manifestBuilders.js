import {createAudioFields} from './audio';

/** @typedef {import('../../src/gen/api').components['schemas']} Schemas */

const STRESSED_SYLLABLE_PATTERN =
  /[\p{Lu}3’]*\p{Lu}[\p{Lu}3’]*(?=[-.\s?!,]|$)/gu;

/** Derives the utterance fields from the course source notation, such as `iz.ZAY.yak?`. */
function createUtterance(audioSeed, syllables, arabicScript) {
  const stressRanges = Array.from(
    syllables.matchAll(STRESSED_SYLLABLE_PATTERN),
    match => {
      const start = syllables.slice(0, match.index).replaceAll('.', '').length;
      return {start, end: start + match[0].length};
    },
  );
  return {
    romanized: syllables.replaceAll('.', '').toLowerCase(),
    arabicScript,
    stressRanges,
    ...createAudioFields(`${audioSeed} ${syllables}`),
  };
}

/**
 * @param {Partial<Schemas['Word']> & {id: string, syllables?: string}} fields Only `id` is required.
 * @returns {Schemas['Word']}
 */
export function createWord({
  id,
  syllables = id,
  arabicScript = 'كلمة',
  ...overrides
}) {
  return {
    id,
    lessonId: 'lesson',
    english: id,
    context: null,
    formalEquivalent: null,
    replyWordId: null,
    inflectedForms: [],
    ...createUtterance(id, syllables, arabicScript),
    ...overrides,
  };
}

/** @returns {Schemas['InflectedForm']} */
export function createInflectedForm({
  dependsOn = 'listener',
  person = 'woman',
  syllables,
  arabicScript = 'كلمة',
}) {
  return {
    dependsOn,
    person,
    ...createUtterance(person, syllables, arabicScript),
  };
}

/**
 * @param {object} fields
 * @param {[string, string, string][]} fields.lines Syllables, Arabic script and English. The two
 *   roles alternate.
 * @returns {Schemas['Dialogue']}
 */
export function createDialogue({id, title, situation, roles, lines}) {
  return {
    id,
    title,
    situation,
    roles,
    lines: lines.map(([syllables, arabicScript, english], index) => {
      const lineId = `${id}-${index + 1}`;
      return {
        id: lineId,
        roleIndex: index % 2,
        english,
        ...createUtterance(lineId, syllables, arabicScript),
      };
    }),
  };
}

/**
 * Flattens a course, `[{id, lessons: [{id, words}]}]`, and derives its orders and references.
 * Any other field of a unit or lesson is optional.
 *
 * @param {{units: object[], version?: number}} course
 * @returns {Schemas['Manifest']}
 */
export function buildManifest({units, version = 1}) {
  const manifest = {version, units: [], lessons: [], words: []};
  for (const {lessons, ...unit} of units) {
    manifest.units.push({
      order: manifest.units.length + 1,
      title: unit.id,
      icon: 'hand-wave',
      lessonIds: lessons.map(({id}) => id),
      dialogue: null,
      ...unit,
    });
    for (const {words, ...lesson} of lessons) {
      manifest.lessons.push({
        unitId: unit.id,
        order: manifest.lessons.length + 1,
        title: lesson.id,
        situation: 'You meet someone.',
        outcome: 'say something new',
        wordIds: words.map(({id}) => id),
        version: 1,
        ...lesson,
      });
      manifest.words.push(
        ...words.map(word => ({...word, lessonId: lesson.id})),
      );
    }
  }
  return manifest;
}
