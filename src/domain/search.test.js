import fc from 'fast-check';

import {
  createFakeManifest,
  createInflectedForm,
  createWord,
} from '../../dev/fakeApi';
import {searchWords} from './search';

const PROPERTY_OPTIONS = {seed: 20_270_110, numRuns: 300};

const WORDS = [
  ...createFakeManifest().words,
  ...[
    ['want', '3āyiz', 'I want'],
    ['god-willing', 'in shā’ allāh', 'God willing', 'إن شاء الله'],
    ['thank-god', 'il-ḥamdu lillāh', 'Fine, thank God'],
    ['farewell', 'ma3a s-salāma', 'Goodbye'],
    ['my-dear', 'ḥabībi', 'My dear'],
    ['good', 'kwayyis', 'Good, well'],
    ['work', 'shughl', 'Work'],
    ['house', 'bēt', 'House'],
    ['cold', 'bard', 'A cold'],
    ['hospital', 'mustashfa', 'Hospital', 'مستشفى'],
    ['confused', 'mish fāhim', "I don't understand"],
    ['fruit', 'fak-ha', 'Fruit'],
  ].map(([id, syllables, english, arabicScript]) =>
    createWord({id, syllables, english, arabicScript}),
  ),
];

const searchIds = (query, words = WORDS) =>
  searchWords(words, query).map(({id}) => id);

describe('searchWords matches', () => {
  describe.each([
    [
      'any case and surrounding space',
      {'SABAH ': 'good-morning', ' Tamam': 'fine'},
    ],
    [
      'chat digits',
      {
        saba7: 'good-morning',
        '2ahwa': 'coffee',
        'sabah el 5eer': 'good-morning',
        "sho3'l": 'work',
        delwa2ty: 'now',
      },
    ],
    [
      'any apostrophe or none',
      {'’ahwa': 'coffee', "'ahwa": 'coffee', ahwa: 'coffee', dilwati: 'now'},
    ],
    ['q or k for the glottal stop', {dilwaqti: 'now', kahwa: 'coffee'}],
    [
      'ع as 3, a vowel or nothing',
      {
        ma3lesh: 'never-mind',
        maalesh: 'never-mind',
        malesh: 'never-mind',
        ayez: 'want',
      },
    ],
    [
      'single or doubled letters',
      {izayak: 'how-are-you', tammaam: 'fine', shshukran: 'thank-you'},
    ],
    [
      'any vowel choice',
      {
        shokran: 'thank-you',
        fein: 'where',
        feen: 'where',
        feloos: 'money',
        flous: 'money',
        bait: 'house',
        kwais: 'good',
        aiwa: 'yes',
        'mosh fahem': 'confused',
      },
    ],
    [
      'any spaces and hyphens',
      {
        inshallah: 'god-willing',
        'insha allah': 'god-willing',
        'be kam': 'how-much',
        fakha: 'fruit',
      },
    ],
    [
      'any spelling of the article',
      {
        'sabah el nour': 'good-morning-reply',
        'sabah ennour': 'good-morning-reply',
        alhamdulillah: 'thank-god',
        'maa el salama': 'farewell',
        hesab: 'the-bill',
      },
    ],
    ['an added particle', {'ya habibi': 'my-dear', 'el shay': 'tea'}],
    ['a near spelling', {ahlen: 'hello', aywah: 'yes', mostashfah: 'hospital'}],
    [
      'an unfinished word',
      {shok: 'thank-you', cof: 'coffee', مستش: 'hospital'},
    ],
    [
      'English',
      {
        'how much': 'how-much',
        'dont understand': 'confused',
        'i understand': 'confused',
        thanks: 'thank-you',
      },
    ],
    [
      'inflected forms',
      {
        ezayek: 'how-are-you',
        ezayoko: 'how-are-you',
        asfa: 'sorry',
        إزيكو: 'how-are-you',
      },
    ],
    [
      'the formal equivalent',
      {
        'kayfa haluk': 'how-are-you',
        kayfa: 'how-are-you',
        ayna: 'where',
        nuqood: 'money',
      },
    ],
    [
      'Arabic script with any diacritics',
      {قَهْوَة: 'coffee', شكرا: 'thank-you', تمـــام: 'fine'},
    ],
    [
      'alef, ya and ta marbuta variants',
      {
        ازيك: 'how-are-you',
        اسف: 'sorry',
        مستشفي: 'hospital',
        دلوقتى: 'now',
        قهوه: 'coffee',
      },
    ],
    [
      'Arabic script without spaces or the article',
      {انشاءالله: 'god-willing', حساب: 'the-bill'},
    ],
  ])('%s', (_, expectedIdByQuery) => {
    test.each(Object.entries(expectedIdByQuery))(
      '"%s" ranks %s first',
      (query, expectedId) => {
        expect(searchIds(query)[0]).toBe(expectedId);
      },
    );
  });
});

describe('searchWords ranking', () => {
  test('orders a whole text, a leading word, an inner word, then a prefix', () => {
    const words = ['Teacher', 'Mint tea', 'Tea with milk', 'Tea'].map(english =>
      createWord({id: english, syllables: 'kilma'}),
    );

    expect(searchIds('tea', words)).toEqual([
      'Tea',
      'Tea with milk',
      'Mint tea',
      'Teacher',
    ]);
  });

  test('ranks the typed spelling above a similar sound', () => {
    const words = [
      createWord({id: 'where', syllables: 'fēn'}),
      createWord({id: 'fine', syllables: 'fīn'}),
    ];

    expect(searchIds('fin', words)).toEqual(['fine', 'where']);
  });

  test('keeps the input order among equal matches', () => {
    expect(searchIds('sabah')).toEqual(['good-morning', 'good-morning-reply']);
  });
});

describe('searchWords precision', () => {
  test('does not read an English word of the course as the start of a sound', () => {
    expect(searchIds('no')).toEqual(['no', 'now']);
  });

  test('omits phrases whose formal equivalent only contains a query with a closer match', () => {
    const words = [
      createWord({id: 'no', syllables: 'la’'}),
      createWord({
        id: 'unknown',
        syllables: 'ma3rafsh',
        formalEquivalent: 'lā a3rif',
      }),
    ];

    expect(searchIds('la', words)).toEqual(['no']);
  });

  test('does not match across two forms of a word', () => {
    const inflectedForms = [createInflectedForm({syllables: 'inti'})];

    expect(
      searchIds('inta inti', [
        createWord({id: 'you', syllables: 'inta', inflectedForms}),
      ]),
    ).toEqual([]);
  });

  test.each([
    '(',
    '\\',
    '.*',
    '?',
    '😀',
    'bread',
    'kran',
    'computer',
    '3ahlan',
    'a'.repeat(101),
  ])('"%s" matches nothing', query => {
    expect(searchIds(query)).toEqual([]);
  });

  test.each(['', '  \n'])('%j returns the words unchanged', query => {
    expect(searchWords(WORDS, query)).toBe(WORDS);
  });
});

describe('searchWords properties', () => {
  const wordArbitrary = fc.constantFrom(...WORDS);
  const SPELLINGS_BY_LETTER = {
    ā: ['a', 'aa'],
    ē: ['e', 'ee', 'ei'],
    ī: ['i', 'ee'],
    ū: ['u', 'oo', 'ou'],
    i: ['i', 'e'],
    u: ['u', 'o'],
    ḥ: ['h', '7'],
    3: ['3', "'", ''],
    '’': ['2', "'", ''],
    '-': ['-', ' ', ''],
  };

  function createSpellingArbitrary(romanized) {
    const letterArbitraries = [...romanized].map(letter =>
      fc.constantFrom(
        ...(SPELLINGS_BY_LETTER[letter] ?? [letter, letter.toUpperCase()]),
      ),
    );
    return fc.tuple(...letterArbitraries).map(letters => letters.join(''));
  }

  test('any query returns distinct words of the input', () => {
    const queryArbitrary = fc.oneof(fc.string(), fc.string({unit: 'binary'}));

    fc.assert(
      fc.property(queryArbitrary, query => {
        const results = searchWords(WORDS, query);

        expect(WORDS.filter(word => results.includes(word))).toHaveLength(
          results.length,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('any learner spelling finds its word', () => {
    const caseArbitrary = wordArbitrary.chain(word =>
      fc.tuple(fc.constant(word.id), createSpellingArbitrary(word.romanized)),
    );

    fc.assert(
      fc.property(caseArbitrary, ([id, spelling]) => {
        expect(searchIds(spelling)).toContain(id);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a word stays in the results while its text is typed', () => {
    const fieldArbitrary = fc.constantFrom(
      'romanized',
      'english',
      'arabicScript',
    );

    fc.assert(
      fc.property(
        wordArbitrary,
        fieldArbitrary,
        fc.integer({min: 1, max: 20}),
        (word, field, length) => {
          expect(searchIds(word[field].slice(0, length))).toContain(word.id);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('the exact romanization ranks its word first', () => {
    fc.assert(
      fc.property(wordArbitrary, word => {
        expect(searchIds(word.romanized)[0]).toBe(word.id);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
