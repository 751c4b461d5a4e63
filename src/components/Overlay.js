import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {useTheme} from '../config/theme';
import SurfaceContext from './SurfaceContext';

/**
 * The modal layer of Dialog and Sheet: a backdrop, and content that stays above
 * the keyboard.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.label The accessible name.
 * @param {() => void} props.onClose Called on a backdrop press, Android's back
 *   button and VoiceOver's escape gesture.
 */
export default function Overlay({visible, label, onClose, children}) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, {backgroundColor: colors.backdrop}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
        <SurfaceContext value="surface">{children}</SurfaceContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1},
  backdrop: {
    position: 'absolute',
    inset: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
