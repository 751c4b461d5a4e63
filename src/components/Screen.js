import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {columnLayout, sizes, spacing, useTheme} from '../config/theme';
import ScreenFooter from './ScreenFooter';

/** Returns the top of a message that floats over a screen, clear of the header's buttons. */
export function useMessageTop() {
  return useSafeAreaInsets().top + spacing.md + sizes.control + spacing.sm;
}

/**
 * The frame of a screen: safe areas, a fixed header, a body and a fixed footer
 * that stays above the keyboard.
 * @param {object} props
 * @param {React.ReactNode} [props.header]
 * @param {React.ReactNode} [props.footer]
 * @param {'scroll' | 'fixed' | 'list'} [props.body] `list` adds no padding, for
 *   a virtualized list styled with useListContentStyle.
 * @param {React.Ref<ScrollView>} [props.scrollRef]
 */
export default function Screen({
  header,
  footer,
  body = 'scroll',
  scrollRef,
  children,
}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const paddedStyle = [
    styles.content,
    {paddingBottom: footer ? spacing.sm : insets.bottom + spacing.lg},
  ];

  return (
    <KeyboardAvoidingView
      role="main"
      // Edge-to-edge Android does not resize the window, so it pads like iOS.
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already adds.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top + spacing.md,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {header && <View style={styles.header}>{header}</View>}
      {body === 'scroll' ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={paddedStyle}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, body === 'fixed' && paddedStyle]}>
          {children}
        </View>
      )}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {...columnLayout, gap: spacing.md, paddingBottom: spacing.md},
  content: {...columnLayout, flexGrow: 1, gap: spacing.section, paddingTop: 2},
});
