import {getLessonWords} from './course';
import {listWordForms} from './wordForms';

/**
 * @typedef {import('./types').Recording} Recording
 *
 * @typedef {object} FamilyVoice
 * @property {string} name
 * @property {Recording[]} recordings Oldest first.
 *
 * @typedef {object} RecordingPrompt
 * @property {import('./types').Word} word
 * @property {import('./wordForms').WordForm} form
 */

export const MAX_VOICE_NAME_LENGTH = 24;

/** @returns {FamilyVoice[]} In order of name. */
export function listFamilyVoices(recordings) {
  const names = new Set(recordings.map(recording => recording.voiceName));
  return [...names]
    .filter(name => name !== null)
    .sort((first, second) => first.localeCompare(second))
    .map(name => ({name, recordings: listVoiceRecordings(recordings, name)}));
}

export function listVoiceRecordings(recordings, voiceName) {
  return recordings.filter(recording => recording.voiceName === voiceName);
}

/** Returns the recording of `utterance` by `voiceName`, or null. */
export function findVoiceRecording(recordings, voiceName, utterance) {
  return (
    recordings.find(
      recording =>
        recording.voiceName === voiceName &&
        recording.romanized === utterance.romanized,
    ) ?? null
  );
}

/**
 * Returns the name to store for `typedName`: that of an existing voice when
 * they differ only in case or spacing, and '' when it is blank.
 */
export function resolveVoiceName(recordings, typedName) {
  const name = typedName.normalize().replace(/\s+/g, ' ').trim();
  const existingVoice = listFamilyVoices(recordings).find(
    voice => voice.name.toLowerCase() === name.toLowerCase(),
  );
  return existingVoice?.name ?? name;
}

/** @returns {RecordingPrompt[]} Each form of each word of `lesson`. */
export function listRecordingPrompts(course, lesson) {
  return getLessonWords(course, lesson).flatMap(word =>
    listWordForms(word).map(form => ({word, form})),
  );
}

/** Returns how many of `prompts` have a recording by `voiceName`. */
export function countRecordedPrompts(recordings, voiceName, prompts) {
  return prompts.filter(({form}) =>
    findVoiceRecording(recordings, voiceName, form.utterance),
  ).length;
}

/** Returns the index of the first prompt that `voiceName` has not recorded, or 0. */
export function findResumeIndex(recordings, voiceName, prompts) {
  const index = prompts.findIndex(
    ({form}) => !findVoiceRecording(recordings, voiceName, form.utterance),
  );
  return Math.max(index, 0);
}
