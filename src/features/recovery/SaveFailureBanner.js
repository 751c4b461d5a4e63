import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Notice from '../../components/Notice';
import {columnLayout, sizes, spacing, useTheme} from '../../config/theme';
import {useAppStore} from '../../store/AppContext';

/** Shown below the header, over any screen, while a write of the record keeps failing. */
export default function SaveFailureBanner() {
  const isSaveFailing = useAppStore(state => state.isSaveFailing);
  const insets = useSafeAreaInsets();
  const {shadows} = useTheme();
  if (!isSaveFailing) {
    return null;
  }
  const top = insets.top + sizes.control + spacing.xl;
  return (
    <View style={[styles.frame, {top}]}>
      <Notice
        tone="error"
        icon="content-save-alert-outline"
        title="Couldn’t save your progress"
        text="Your phone may be full. Free up some space and Bolbol will save it by itself."
        style={shadows.overlay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...columnLayout, position: 'absolute', pointerEvents: 'none'},
});
