import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsPreloaded} from '../store/PreloadContext';

/** The system's double-tap timeout on Android. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Ignores touches just after it mounts and after `phase` changes, so that the
 * second tap of a double tap cannot reach a control that has just appeared.
 * @param {object} props
 * @param {string} [props.phase] Identifies the set of controls on display.
 */
export default function TapGuard({phase = 'initial', style, children}) {
  const [settledPhase, setSettledPhase] = useState(null);
  const isPreloaded = useIsPreloaded();

  useEffect(() => {
    if (isPreloaded) {
      return;
    }
    const timer = setTimeout(
      () => setSettledPhase(phase),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [phase, isPreloaded]);

  return (
    <View
      collapsable={false}
      style={[style, settledPhase !== phase && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blocked: {pointerEvents: 'none'},
});
