import {createContext, useContext} from 'react';

/**
 * True from a step's preload until its activation. While it is true, the step
 * must not play audio, make an announcement or start a timer.
 */
const PreloadContext = createContext(false);

export function useIsPreloaded() {
  return useContext(PreloadContext);
}

export default PreloadContext;
