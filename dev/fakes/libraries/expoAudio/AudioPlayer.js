import {device, NATIVE_DELAY_MS} from './device';
import {SharedObject} from './SharedObject';

export const CLIP_DURATION_MS = 1000;

/** A URI with "corrupt" fails to load, and one with "stalled" never loads. */
export class AudioPlayer extends SharedObject {
  constructor(options) {
    super(device.players);
    device.createdPlayerCount += 1;
    this.options = options;
    this.playing = false;
  }

  emitStatus(fields) {
    this.emit({
      isLoaded: true,
      playing: this.playing,
      didJustFinish: false,
      error: null,
      ...fields,
    });
  }

  replace({uri}) {
    this.assertNotReleased();
    clearTimeout(this.loadTimer);
    this.uri = uri;
    this.rate = 1;
    if (!uri.includes('stalled')) {
      const fields = uri.includes('corrupt')
        ? {isLoaded: false, error: 'Source error'}
        : {};
      this.loadTimer = setTimeout(
        () => this.emitStatus(fields),
        NATIVE_DELAY_MS,
      );
    }
  }

  setPlaybackRate(rate) {
    this.rate = rate;
  }

  play() {
    this.assertNotReleased();
    if (device.isCallActive) {
      throw new Error('Session activation failed');
    }
    this.playing = true;
    device.playbacks.push({
      uri: this.uri,
      rate: this.rate,
      audioMode: device.audioMode,
    });
    this.emitStatus();
    this.finishTimer = setTimeout(() => {
      this.playing = false;
      this.emitStatus({didJustFinish: true});
    }, CLIP_DURATION_MS);
  }

  /** Leaves `wasPlaying` set, as both native modules do. */
  pause() {
    this.assertNotReleased();
    this.playing = false;
    clearTimeout(this.finishTimer);
  }

  /** Frees nothing: only `release` does. */
  remove() {}

  suspend() {
    this.wasPlaying = this.playing;
    this.pause();
  }

  resume() {
    if (this.wasPlaying) {
      this.play();
    }
  }
}
