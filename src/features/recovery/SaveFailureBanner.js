import {StyleSheet, View} from 'react-native';

import Notice from '../../components/Notice';
import {useMessageTop} from '../../components/Screen';
import {columnLayout, useTheme} from '../../config/theme';
import {useAppStore} from '../../store/AppContext';

/** Shown below the header, over any screen, while a write of the record keeps failing. */
export default function SaveFailureBanner() {
  const isSaveFailing = useAppStore(state => state.isSaveFailing);
  const top = useMessageTop();
  const {shadows} = useTheme();
  if (!isSaveFailing) {
    return null;
  }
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
