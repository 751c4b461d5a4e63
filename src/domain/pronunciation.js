import {listCourseUtterances, listWordUtterances} from './courseAudio';
import {SOUND_GROUPS, SOUNDS} from './sounds';

/**
 * @typedef {import('./sounds').Sound} Sound
 * @typedef {import('./types').Word} Word
 */

const MAX_EXAMPLE_COUNT = 3;
const MAX_SYMBOL_LENGTH = 3;

/**
 * Returns the sounds of `utterance` in reading order, with stress last. The
 * `symbol` of each is as the utterance writes it, such as "yy".
 *
 * @param {import('./types').Utterance} utterance
 * @returns {Sound[]}
 */
export function listSounds(utterance) {
  return SOUNDS.map(sound => findOccurrence(utterance, sound))
    .filter(occurrence => occurrence !== null)
    .sort((first, second) => first.offset - second.offset)
    .map(occurrence => occurrence.sound);
}

/** Returns the sound groups, limited to the sounds that occur in `course`. */
export function listCourseSoundGroups(course) {
  const utterances = listCourseUtterances(course);
  return SOUND_GROUPS.map(group => ({
    ...group,
    sounds: group.sounds.filter(sound => hasSound(utterances, sound)),
  })).filter(group => group.sounds.length > 0);
}

/** Returns the first course words that have `sound`, single words before phrases. */
export function listExampleWords(words, sound) {
  const isPhrase = word => word.romanized.includes(' ');
  return words
    .filter(word => hasSound([word], sound))
    .sort((first, second) => isPhrase(first) - isPhrase(second))
    .slice(0, MAX_EXAMPLE_COUNT);
}

/**
 * Returns what the Present card of `word` introduces.
 *
 * A card has one tip, for the first sound by priority that has had none; the
 * others get theirs on later words. It has more only for sounds that occur in
 * no later word, so every sound of the course gets exactly one tip.
 *
 * @param {Word[]} words The whole course, in order.
 * @param {Word} word
 * @returns {{tipSounds: Sound[], otherNewSounds: Sound[]}} `otherNewSounds`
 *   first occur in `word`, and have their tip on a later one.
 */
export function getSoundIntroduction(words, word) {
  const wordIndex = words.findIndex(({id}) => id === word.id);
  if (wordIndex === -1) {
    return {tipSounds: [], otherNewSounds: []};
  }
  const tipIndexes = assignTipIndexes(words);
  const hasTipHere = sound => tipIndexes.get(sound.id) === wordIndex;
  const isNewHere = sound =>
    words.findIndex(candidate => hasSound([candidate], sound)) === wordIndex;
  return {
    tipSounds: SOUNDS.filter(hasTipHere).map(
      sound => findOccurrence(word, sound)?.sound ?? sound,
    ),
    otherNewSounds: listSounds(word).filter(
      sound => !hasTipHere(sound) && isNewHere(sound),
    ),
  };
}

/** @returns {Map<string, number>} The index in `words` of each sound's tip, by sound id. */
function assignTipIndexes(words) {
  const lastIndexes = new Map(
    SOUNDS.map(sound => [
      sound,
      words.findLastIndex(word => hasSound(listWordUtterances([word]), sound)),
    ]),
  );
  const tipIndexes = new Map();
  words.forEach((word, wordIndex) => {
    const pendingSounds = SOUNDS.filter(
      sound => !tipIndexes.has(sound.id) && lastIndexes.get(sound) >= wordIndex,
    );
    const finalSounds = pendingSounds.filter(
      sound => lastIndexes.get(sound) === wordIndex,
    );
    const tipSounds =
      finalSounds.length > 0
        ? finalSounds
        : pendingSounds.filter(sound => hasSound([word], sound)).slice(0, 1);
    tipSounds.forEach(sound => tipIndexes.set(sound.id, wordIndex));
  });
  return tipIndexes;
}

function hasSound(utterances, sound) {
  return utterances.some(
    utterance => findOccurrence(utterance, sound) !== null,
  );
}

/** @returns {{sound: Sound, offset: number} | null} */
function findOccurrence({romanized, stressRanges}, sound) {
  if (sound.pattern === null) {
    const hasUnstressedVowel = countVowels(romanized) > stressRanges.length;
    return stressRanges.length > 0 && hasUnstressedVowel
      ? {sound, offset: romanized.length}
      : null;
  }
  const match = sound.pattern.exec(romanized);
  if (match === null) {
    return null;
  }
  const symbol = match[0].length <= MAX_SYMBOL_LENGTH ? match[0] : sound.symbol;
  return {sound: {...sound, symbol}, offset: match.index};
}

function countVowels(romanized) {
  return romanized.match(/[aeiouāēīōū]/g)?.length ?? 0;
}
