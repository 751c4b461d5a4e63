import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {columnLayout, spacing, tones, useTheme} from '../config/theme';

/**
 * The actions at the bottom of a Screen. They scroll if large text would make
 * them cover the body.
 * @param {object} props
 * @param {import('../config/theme').Tone} [props.tone] Makes it a tinted sheet.
 */
export default function ScreenFooter({tone, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[
        styles.footer,
        tone && styles.sheet,
        tone && {backgroundColor: colors[tones[tone].background]},
      ]}
      contentContainerStyle={[
        styles.content,
        tone && styles.sheetContent,
        {paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.lg)},
      ]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: {flexGrow: 0, flexShrink: 0, maxHeight: '55%'},
  sheet: {borderTopLeftRadius: 28, borderTopRightRadius: 28},
  content: {...columnLayout, gap: spacing.md, paddingTop: spacing.sm},
  sheetContent: {paddingTop: spacing.xl},
});
