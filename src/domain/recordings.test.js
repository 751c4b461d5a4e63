import {addRecording, computePeaks, findFamilyRecording} from './recordings';

function createRecording(overrides) {
  return {
    wordId: 'how-are-you',
    romanized: 'izzayyak?',
    voiceName: null,
    ...overrides,
  };
}

test('addRecording keeps one learner recording for a word, whatever its form', () => {
  const newRecording = createRecording({romanized: 'izzayyik?'});

  expect(addRecording([createRecording()], newRecording)).toEqual([
    newRecording,
  ]);
});

test('addRecording keeps a family recording for each form', () => {
  const recordings = [
    createRecording({voiceName: 'Mum'}),
    createRecording({voiceName: 'Mum', romanized: 'izzayyik?'}),
  ];

  expect(addRecording([recordings[0]], recordings[1])).toEqual(recordings);
});

test('findFamilyRecording returns the latest of two voices', () => {
  const recordings = ['Mum', 'Dad', null].map(voiceName =>
    createRecording({voiceName}),
  );

  expect(
    findFamilyRecording(recordings, {romanized: 'izzayyak?'}).voiceName,
  ).toBe('Dad');
});

test('computePeaks scales to the loudest level', () => {
  expect(computePeaks([0.1, 0.2, 0.05])).toEqual([50, 100, 25]);
});

test('computePeaks reduces 100 levels to 24', () => {
  expect(computePeaks(Array(100).fill(0.5))).toHaveLength(24);
});

test('computePeaks returns zeros for silence', () => {
  expect(computePeaks([0, 0])).toEqual([0, 0]);
});
