import {StyleSheet, View} from 'react-native';
import Toast from 'react-native-toast-message';

import {columnLayout, useTheme} from '../config/theme';
import Button from './Button';
import Notice from './Notice';
import {useMessageTop} from './Screen';

const VISIBILITY_MS = 4000;
const RETRY_VISIBILITY_MS = 10000;

/**
 * Shows a short message in the mounted AppToast.
 * @param {object} toast
 * @param {'success' | 'error' | 'info'} [toast.tone]
 * @param {string} toast.title
 * @param {string} [toast.text]
 * @param {() => void} [toast.onRetry] Adds a "Retry" button.
 */
export function showToast({tone = 'success', title, text, onRetry}) {
  Toast.show({
    type: tone,
    text1: title,
    text2: text,
    visibilityTime: onRetry ? RETRY_VISIBILITY_MS : VISIBILITY_MS,
    props: {onRetry},
  });
}

/** The host of toasts. Mount it once, after the navigator. */
export default function AppToast() {
  const {shadows} = useTheme();
  const top = useMessageTop();

  function renderToast({isVisible, type, text1, text2, props, hide}) {
    // The library keeps a hidden toast mounted, where screen readers find it.
    if (!isVisible) {
      return null;
    }

    function handleRetry() {
      hide();
      props.onRetry();
    }

    return (
      <View style={styles.frame}>
        <Notice
          announced
          tone={type}
          title={text1}
          text={text2}
          style={shadows.overlay}
          actions={
            props.onRetry && (
              <Button
                compact
                kind="secondary"
                icon="refresh"
                label="Retry"
                onPress={handleRetry}
              />
            )
          }
        />
      </View>
    );
  }

  return (
    <Toast
      topOffset={top}
      config={{success: renderToast, error: renderToast, info: renderToast}}
    />
  );
}

const styles = StyleSheet.create({
  frame: columnLayout,
});
