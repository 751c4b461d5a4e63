import {StyleSheet, View} from 'react-native';

/**
 * Fills its parent, and stays mounted and laid out while it is transparent, so
 * that showing it costs only a change of opacity.
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {boolean} props.isActive Receives touches and the screen reader.
 *   Changing it is slower, so pass a deferred value.
 */
export default function Layer({isVisible, isActive, style, children}) {
  return (
    <View
      collapsable={false}
      aria-hidden={!isActive}
      // Blocks keyboard focus in a browser. A phone ignores it; see AppPressable.
      inert={!isActive}
      style={[
        StyleSheet.absoluteFill,
        !isVisible && styles.transparent,
        !isActive && styles.inactive,
        style,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  transparent: {opacity: 0},
  inactive: {pointerEvents: 'none'},
});
