import {createContext, useContext} from 'react';

/** True in a step that is mounted ahead of its turn. It must not play, announce or time anything. */
const PreloadContext = createContext(false);

export function useIsPreloaded() {
  return useContext(PreloadContext);
}

export default PreloadContext;
