import {HEAVY_SOUNDS, PLAIN_CONSONANTS, THROAT_SOUNDS} from './consonants';
import {PROSODY_MARKS} from './prosody';
import {VOWELS} from './vowels';

/**
 * A symbol of the romanization that an English reader would misread.
 *
 * @typedef {object} Sound
 * @property {string} id
 * @property {string} symbol
 * @property {RegExp | null} pattern Matches it in `romanized`; null for stress,
 *   which is given by `stressRanges`.
 * @property {string} cue Two or three words that accompany the symbol.
 * @property {string} title
 * @property {string} tip One line.
 * @property {string} instructions
 */

/** @type {{title: string, sounds: Sound[]}[]} In order of tip priority. */
export const SOUND_GROUPS = [
  {title: 'From the throat', sounds: THROAT_SOUNDS},
  {title: 'Rhythm', sounds: PROSODY_MARKS},
  {title: 'Heavy letters', sounds: HEAVY_SOUNDS},
  {title: 'Vowels', sounds: VOWELS},
  {title: 'Familiar letters', sounds: PLAIN_CONSONANTS},
];

export const SOUNDS = SOUND_GROUPS.flatMap(group => group.sounds);
