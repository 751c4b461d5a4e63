import {Platform} from 'react-native';

import {device, waitForNativeCall} from './device';
import {SharedObject} from './SharedObject';

const ANDROID_MIN_DURATION_MS = 100;

export class AudioRecorder extends SharedObject {
  constructor(options) {
    super(device.recorders);
    device.createdRecorderCount += 1;
    this.options = options;
    this.isRecording = false;
    this.uri = '';
  }

  async prepareToRecordAsync({extension}) {
    await waitForNativeCall();
    this.assertNotReleased();
    if (device.prepareError || this.uri) {
      throw (
        device.prepareError ??
        new Error('AudioRecorder has already been prepared')
      );
    }
    this.uri = `file:///cache/recording-${device.createdRecorderCount}${extension}`;
  }

  record() {
    this.assertNotReleased();
    if (!device.audioMode?.allowsRecording) {
      throw new Error('Recording not allowed');
    }
    device.microphoneStartCount += 1;
    this.isRecording = true;
    this.startedAtMs = Date.now();
  }

  getStatus() {
    this.assertNotReleased();
    return {
      durationMillis: this.isRecording ? Date.now() - this.startedAtMs : 0,
      metering: this.options.isMeteringEnabled ? device.metering : undefined,
    };
  }

  async stop() {
    const isTooShort =
      Platform.OS === 'android' &&
      this.getStatus().durationMillis < ANDROID_MIN_DURATION_MS;
    await waitForNativeCall();
    if (this.isRecording || this.isPaused) {
      this.finish(
        isTooShort ? {hasError: true, error: 'stop failed.'} : {url: this.uri},
      );
    }
  }

  /** Ends the recording with a status event that has `fields`. */
  finish(fields) {
    this.isRecording = false;
    this.isPaused = false;
    this.emit({
      isFinished: true,
      hasError: false,
      error: null,
      url: null,
      ...fields,
    });
  }

  suspend() {
    this.isPaused = this.isRecording;
    this.isRecording = false;
  }

  resume() {
    if (this.isPaused) {
      this.record();
    }
  }
}
