import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {columnLayout, radii, spacing, useTheme} from '../config/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

/**
 * A scrolling sheet at the bottom of the screen, with a title and a close button.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {() => void} props.onClose
 */
export default function Sheet({visible, title, onClose, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <View style={[styles.frame, {marginTop: insets.top + spacing.xxl}]}>
        <View style={[styles.sheet, {backgroundColor: colors.surface}]}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: insets.bottom + spacing.xl},
            ]}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    ...columnLayout,
    flexShrink: 1,
    paddingHorizontal: 0,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  title: {flex: 1},
  content: {gap: spacing.md, paddingHorizontal: spacing.xl},
});
