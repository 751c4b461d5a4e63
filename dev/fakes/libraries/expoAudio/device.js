/** The delay of a native operation, such as a load or a change of mode. */
export const NATIVE_DELAY_MS = 10;

/** The state of the simulated phone, which a test arranges and inspects. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    audioMode: null,
    /** Errors that the next calls of `setAudioModeAsync` reject with; null succeeds. */
    audioModeErrors: [],
    isCallActive: false,
    /** The players and recorders that have not been released. */
    players: new Set(),
    recorders: new Set(),
    createdPlayerCount: 0,
    createdRecorderCount: 0,
    microphoneStartCount: 0,
    /** `{uri, rate, audioMode}` for each clip that started. */
    playbacks: [],
    /** The recorder's metering in dBFS. */
    metering: -20,
    prepareError: null,
  });
}

export const waitForNativeCall = () =>
  new Promise(resolve => setTimeout(resolve, NATIVE_DELAY_MS));

/** Pauses players and recorders without an event, as the background or a call does. */
export function suspendAudio() {
  [...device.players, ...device.recorders].forEach(object => object.suspend());
}

/** Resumes whatever `suspendAudio` paused and is not yet released. */
export function resumeAudio() {
  [...device.players, ...device.recorders].forEach(object => object.resume());
}
