// A fake of expo-audio for the adapter tests, written from the library's iOS and
// Android source. It needs fake timers, and `resetDevice()` before each test.
import {AudioPlayer} from './AudioPlayer';
import {AudioRecorder} from './AudioRecorder';
import {device, waitForNativeCall} from './device';

export const AudioModule = {AudioRecorder};

export const RecordingPresets = {
  HIGH_QUALITY: {
    extension: '.m4a',
    android: {outputFormat: 'mpeg4'},
    ios: {outputFormat: 'aac '},
  },
};

export const createAudioPlayer = (_source, options) => new AudioPlayer(options);

/** Does not merge: an omitted field is false. */
export async function setAudioModeAsync(mode) {
  await waitForNativeCall();
  const error = device.audioModeErrors.shift();
  if (error) {
    throw error;
  }
  device.audioMode = {
    allowsRecording: false,
    playsInSilentMode: false,
    ...mode,
  };
}
