import {createContext, useContext} from 'react';

/** True in a step from its early mount until its activation. Meanwhile it must not play, announce or time anything. */
const PreloadContext = createContext(false);

export function useIsPreloaded() {
  return useContext(PreloadContext);
}

export default PreloadContext;
