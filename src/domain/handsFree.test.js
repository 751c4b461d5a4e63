import {computeRepeatDurationMs, reduceHandsFreeState} from './handsFree';

test.each([
  [1000, 1, 2700],
  [3000, 1, 5700],
  [3000, 0.75, 7200],
])(
  'a clip of %i ms at rate %d leaves %i ms to repeat it',
  (clipDurationMs, playbackRate, expectedMs) => {
    expect(computeRepeatDurationMs(clipDurationMs, playbackRate)).toBe(
      expectedMs,
    );
  },
);

test('a second pause keeps the first reason', () => {
  const state = {cardIndex: 2, step: 'listen', pauseReason: 'requested'};

  expect(
    reduceHandsFreeState(state, {type: 'pause', reason: 'interrupted'}),
  ).toEqual(state);
});

test('a skip back stops at the first card', () => {
  const state = {cardIndex: 0, step: 'listen', pauseReason: null};

  expect(reduceHandsFreeState(state, {type: 'skip', offset: -1})).toEqual(
    state,
  );
});
