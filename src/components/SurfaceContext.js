import {createContext, useContext} from 'react';

/** The color name of the nearest container's background. */
const SurfaceContext = createContext('background');

/** Returns the color name that sets a neutral control off from its container. */
export function useControlColorName() {
  return useContext(SurfaceContext) === 'surface' ? 'surfaceMuted' : 'surface';
}

export default SurfaceContext;
