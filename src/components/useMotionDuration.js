import {useReducedMotion} from 'react-native-reanimated';

/** Returns `durationMs`, or 0 under Reduce Motion, which CSS animations do not follow by themselves. */
export default function useMotionDuration(durationMs) {
  return useReducedMotion() ? 0 : durationMs;
}
