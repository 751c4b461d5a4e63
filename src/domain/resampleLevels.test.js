import {resampleLevels} from './resampleLevels';

test('resampleLevels scales levels to their own maximum', () => {
  expect(resampleLevels([10, 20, 40], 3)).toEqual([0.25, 0.5, 1]);
});

test('resampleLevels keeps the peaks when there are more levels than bars', () => {
  expect(resampleLevels([0, 4, 0, 1, 0, 2], 2)).toEqual([1, 0.5]);
});

test('resampleLevels repeats levels when there are fewer levels than bars', () => {
  expect(resampleLevels([1, 2], 4)).toEqual([0.5, 0.5, 1, 1]);
});

test.each([[[]], [[0, 0, 0]]])(
  'resampleLevels returns zeros for %j',
  levels => {
    expect(resampleLevels(levels, 2)).toEqual([0, 0]);
  },
);

test('resampleLevels scales levels below minimumPeakLevel to that level', () => {
  expect(resampleLevels([1, 2], 2, 8)).toEqual([0.125, 0.25]);
});
