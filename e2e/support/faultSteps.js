/** Makes every later write of a file fail, as a full disk does. */
export function failFileWrites(page) {
  return page.evaluate(() => {
    const {fileSystem} = window.previewAdapters;
    fileSystem.writeText = () => Promise.reject(new Error('disk is full'));
  });
}

/** Makes every later playback fail. */
export function failPlayback(page) {
  return page.evaluate(() => {
    const {audioPlayer} = window.previewAdapters;
    audioPlayer.play = () => Promise.reject(new Error('decoder error'));
  });
}

/** Keeps the microphone of every later recording from opening. */
export function stallMicrophone(page) {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
}
