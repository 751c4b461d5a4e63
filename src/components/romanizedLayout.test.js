import {getFittedFontSize, joinClitics, splitByStress} from './romanizedLayout';

test('joinClitics puts a word joiner after each hyphen', () => {
  expect(joinClitics('ṣabāḥ il-khēr wi-l-full')).toBe(
    'ṣabāḥ il-\u2060khēr wi-\u2060l-\u2060full',
  );
});

describe('splitByStress', () => {
  test('marks each range and keeps the text between them', () => {
    const segments = splitByStress({
      romanized: 'shāy bi-ni3nā3',
      stressRanges: [
        {start: 0, end: 4},
        {start: 11, end: 14},
      ],
    });

    expect(segments).toEqual([
      {text: 'shāy', isStressed: true},
      {text: ' bi-ni3', isStressed: false},
      {text: 'nā3', isStressed: true},
    ]);
  });

  test('returns one unstressed segment when there is no range', () => {
    const segments = splitByStress({romanized: 'wi', stressRanges: []});

    expect(segments).toEqual([{text: 'wi', isStressed: false}]);
  });
});

describe('getFittedFontSize', () => {
  test.each([
    ['keeps maxFontSize for a short word', 'izzayyak?', 46, 46],
    ['steps down to keep a phrase on one line', 'shāy bi-ni3nā3', 46, 38],
    [
      'steps down when whole words need a third line',
      'il-mustashfa wi-l-agzakhāna fēn?',
      46,
      28,
    ],
    ['stops at the smallest step', 'mumkin '.repeat(20), 46, 20],
    ['never exceeds maxFontSize', 'shāy', 16, 16],
  ])('%s', (_, text, maxFontSize, expectedSize) => {
    const fontSize = getFittedFontSize({text, maxFontSize, lineWidth: 310});

    expect(fontSize).toBe(expectedSize);
  });
});
