import fc from 'fast-check';

import {createInflectedForm, createWord} from '../../dev/fakeApi';
import {
  getSoundIntroduction,
  listExampleWords,
  listSounds,
} from './pronunciation';
import {SOUNDS} from './sounds';

function createWords(...syllableTexts) {
  return syllableTexts.map((syllables, index) =>
    createWord({id: `word-${index}`, syllables}),
  );
}

const getIds = entries => entries.map(entry => entry.id);
const listSoundIds = syllables => getIds(listSounds(createWords(syllables)[0]));
const listTipIds = words =>
  words.map(word => getIds(getSoundIntroduction(words, word).tipSounds));

describe('listSounds', () => {
  test('follows reading order, with stress last', () => {
    expect(listSoundIds('SHUK.ran')).toEqual([
      'sh',
      'short-u',
      'r',
      'short-a',
      'stress',
    ]);
  });

  test('does not split a digraph into its letters', () => {
    expect(listSoundIds('GHĀSH')).toEqual(['gh', 'long-a', 'sh']);
  });

  test('reads an h after a hyphen as its own sound', () => {
    const soundIds = listSoundIds('FAK-ha');

    expect(soundIds).toContain('h');
    expect(soundIds).not.toContain('kh');
  });

  test.each(['SUK.kar', 'WISH.shi', 'is-sa.LĀM', 'ba’.’ĀL', 'NUṢṢ'])(
    'finds the doubled consonant of %s',
    syllables => {
      expect(listSoundIds(syllables)).toContain('doubled-consonant');
    },
  );

  test('gives a doubled consonant the symbol that the word has', () => {
    const sounds = listSounds(createWords('MAY.ya')[0]);

    expect(sounds.map(sound => sound.symbol)).toContain('yy');
  });

  test('omits stress for a word of one syllable', () => {
    expect(listSoundIds('FĒN?')).toEqual(['long-e']);
  });

  test.each([...'aeiouāēīōūḥṣḍṭẓ3’qgr', 'kh', 'gh', 'sh', 'zh', 'ay', 'aw'])(
    'explains the symbol %s',
    symbol => {
      const sounds = listSounds({romanized: symbol, stressRanges: []});

      expect(sounds.map(sound => sound.symbol)).toEqual([symbol]);
    },
  );
});

test('listExampleWords puts single words before phrases', () => {
  const words = createWords('ṣa.BĀḤ in-NŪR', 'ta.MĀM', 'fi.LŪS');
  const sound = SOUNDS.find(({id}) => id === 'long-u');

  expect(getIds(listExampleWords(words, sound))).toEqual(['word-2', 'word-0']);
});

describe('getSoundIntroduction', () => {
  test('gives no tip for a sound that has had one', () => {
    expect(listTipIds(createWords('FĒN', 'BĒT'))).toEqual([['long-e'], []]);
  });

  test('defers the second new sound to its next word', () => {
    const words = createWords('KHĒL', 'MĪN', 'BĒT');

    expect(listTipIds(words)).toEqual([['kh'], ['long-i'], ['long-e']]);
  });

  test('reports a deferred sound where it first occurs', () => {
    const words = createWords('KHĒL', 'BĒT');

    const {otherNewSounds} = getSoundIntroduction(words, words[0]);

    expect(getIds(otherNewSounds)).toEqual(['long-e']);
  });

  test('gives several tips when no later word has the sounds', () => {
    expect(listTipIds(createWords('KHĒL'))).toEqual([['kh', 'long-e']]);
  });

  test('covers a sound that only an inflected form has', () => {
    const inflectedForms = [createInflectedForm({syllables: 'BŪK'})];
    const word = createWord({id: 'word', syllables: 'BĪK', inflectedForms});

    expect(listTipIds([word])).toEqual([['long-i', 'long-u']]);
  });

  test('gives nothing for a word that an update removed', () => {
    const [removedWord, ...words] = createWords('KHĒL', 'BĒT');

    expect(getSoundIntroduction(words, removedWord)).toEqual({
      tipSounds: [],
      otherNewSounds: [],
    });
  });

  test('gives every sound of any course exactly one tip', () => {
    const syllables = fc
      .array(fc.constantFrom('ḥa', 'KHĒR', '3ay', 'ṣū', 'gi’', 'LAW', 'wu'), {
        minLength: 1,
        maxLength: 3,
      })
      .map(parts => parts.join('.'));

    fc.assert(
      fc.property(fc.array(syllables), syllableTexts => {
        const words = createWords(...syllableTexts);
        const courseSoundIds = new Set(getIds(words.flatMap(listSounds)));

        expect(listTipIds(words).flat().sort()).toEqual(
          [...courseSoundIds].sort(),
        );
      }),
      {seed: 1},
    );
  });
});
