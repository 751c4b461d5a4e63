import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer} from 'react';
import {MINUTE_MS} from '../domain/time';
import {useAppStore} from './AppContext';

/**
 * Returns the time of this render. While its screen is visible, the component
 * renders again at the start of each minute.
 */
export default function useCurrentTime() {
  const nowMs = Date.now();
  useRenderAt(nowMs - (nowMs % MINUTE_MS) + MINUTE_MS);
  return nowMs;
}

/** Renders again at `timeMs`, unless it is null, and whenever the screen becomes visible. */
export function useRenderAt(timeMs) {
  const isFocused = useIsFocused();
  const isForeground = useAppStore(state => state.isForeground);
  const [, render] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    if (!isFocused || !isForeground || timeMs === null) {
      return undefined;
    }
    // A longer delay could overflow the timer's 32 bits, and fire at once.
    const timer = setTimeout(render, Math.min(timeMs - Date.now(), MINUTE_MS));
    return () => clearTimeout(timer);
  });
}
