// Three synthetic MP3 clips, in base64 so that Jest and the browser load them alike.
import clips from './clips.json';
import {hashText} from './hash';

const ID3_TAG_BYTES = 128;

function selectClip(audioKey) {
  return clips[parseInt(audioKey.slice(0, 8), 16) % clips.length];
}

/** Returns a playable MP3 file. A trailing ID3v1 tag holds `audioKey`, so no two are equal. */
export function getAudioBytes(audioKey) {
  const tag = `TAG${audioKey}`.padEnd(ID3_TAG_BYTES, '\0');
  const binaryText = atob(selectClip(audioKey).base64) + tag;
  return Uint8Array.from(binaryText, character => character.charCodeAt(0));
}

/** Returns the audio fields of an utterance. Each `seed` gives its own `audioKey`. */
export function createAudioFields(seed) {
  const audioKey = `${hashText(seed)}.mp3`;
  const {durationMs, peaks} = selectClip(audioKey);
  return {
    audioKey,
    audioDurationMs: durationMs,
    audioBytes: getAudioBytes(audioKey).length,
    audioPeaks: [...peaks],
    audioSpeaker: 'Placeholder voice',
  };
}
