import {resampleLevels} from './resampleLevels';

/** @typedef {import('./types').Recording} Recording */

export const MAXIMUM_RECORDING_MS = 5000;

const PEAK_COUNT = 24;

/** Returns the learner's latest recording of a word, or null. */
export function findOwnRecording(recordings, wordId) {
  return (
    recordings.find(
      recording => recording.voiceName === null && recording.wordId === wordId,
    ) ?? null
  );
}

/**
 * Returns the latest family recording of `utterance`, or null. It matches by
 * text, so a word that a content update rewrites falls back to the course clip.
 */
export function findFamilyRecording(recordings, utterance) {
  return (
    recordings.findLast(
      recording =>
        recording.voiceName !== null &&
        recording.romanized === utterance.romanized,
    ) ?? null
  );
}

/**
 * Appends `newRecording` and omits the one it replaces: the learner keeps one
 * for each word, and a family voice one for each form.
 *
 * @param {Recording[]} recordings
 * @param {Recording} newRecording
 * @returns {Recording[]}
 */
export function addRecording(recordings, newRecording) {
  const keyName = newRecording.voiceName === null ? 'wordId' : 'romanized';
  const isReplaced = recording =>
    recording.voiceName === newRecording.voiceName &&
    recording[keyName] === newRecording[keyName];
  return [
    ...recordings.filter(recording => !isReplaced(recording)),
    newRecording,
  ];
}

/** Reduces recorder levels to at most 24 integers, of which the loudest is 100. */
export function computePeaks(levels) {
  const peakCount = Math.min(levels.length, PEAK_COUNT);
  return resampleLevels(levels, peakCount).map(level =>
    Math.round(100 * level),
  );
}
