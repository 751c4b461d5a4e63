import {findFamilyRecording} from './recordings';

/**
 * Something that the player can play.
 *
 * @typedef {object} AudioClip
 * @property {string} id
 * @property {string | null} speakerName Null for the learner's own recording.
 * @property {number} durationMs
 * @property {number[]} peaks
 * @property {import('./types').Utterance} [utterance] Set for course audio.
 * @property {string} [filePath] Set for a recording.
 */

/** @returns {AudioClip} */
export function createCourseClip(utterance) {
  return {
    id: utterance.audioKey,
    speakerName: utterance.audioSpeaker,
    durationMs: utterance.audioDurationMs,
    peaks: utterance.audioPeaks,
    utterance,
  };
}

/** @returns {AudioClip} */
export function createRecordingClip(recording) {
  return {
    id: recording.id,
    speakerName: recording.voiceName,
    durationMs: recording.durationMs,
    peaks: recording.peaks,
    filePath: recording.filePath,
  };
}

/** @param {AudioClip} clip */
export function isCourseClip(clip) {
  return clip.utterance !== undefined;
}

/** @param {AudioClip} clip */
export function isLearnerClip(clip) {
  return clip.speakerName === null;
}

/** Returns the family recording of `utterance` when there is one, else its course clip. */
export function selectReferenceClip(recordings, utterance) {
  const familyRecording = findFamilyRecording(recordings, utterance);
  return familyRecording
    ? createRecordingClip(familyRecording)
    : createCourseClip(utterance);
}
