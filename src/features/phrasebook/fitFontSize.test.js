import {fitFontSize} from './fitFontSize';

test('fitFontSize limits a long word by the width', () => {
  expect(
    fitFontSize({wordWidths: [4], lineHeightRatio: 2, width: 300, height: 600}),
  ).toBe(72);
});

test('fitFontSize limits a short word by the height', () => {
  expect(
    fitFontSize({wordWidths: [1], lineHeightRatio: 2, width: 300, height: 200}),
  ).toBe(100);
});

test('fitFontSize wraps a phrase when that gives a larger size', () => {
  expect(
    fitFontSize({
      wordWidths: [2, 2, 2],
      lineHeightRatio: 2,
      width: 300,
      height: 600,
    }),
  ).toBe(100);
});

test('fitFontSize returns the minimum for an empty frame', () => {
  expect(
    fitFontSize({wordWidths: [2], lineHeightRatio: 2, width: 0, height: 0}),
  ).toBe(16);
});
