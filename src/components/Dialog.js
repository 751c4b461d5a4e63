import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii, spacing, tones, useTheme} from '../config/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';
import Overlay from './Overlay';

/**
 * A question with its actions and a cancel button.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {string} [props.text]
 * @param {string} [props.icon]
 * @param {import('../config/theme').Tone} [props.tone] Colors the icon's tile.
 * @param {React.ReactNode} [props.actions] Buttons, above the cancel button.
 * @param {() => void} props.onClose
 * @param {React.ReactNode} [props.children] Shown between text and actions.
 */
export default function Dialog({
  visible,
  title,
  text,
  icon,
  tone = 'info',
  actions,
  onClose,
  children,
}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    marginTop: insets.top + spacing.md,
    marginBottom: insets.bottom + spacing.md,
  };

  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <View style={[styles.frame, insetStyle]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, {backgroundColor: colors.surface}]}
          contentContainerStyle={styles.content}>
          {icon && <IconTile icon={icon} fill={tones[tone].accent} size={56} />}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {text && <AppText>{text}</AppText>}
          {children}
          <View style={styles.actions}>
            {actions}
            <Button kind="secondary" label="Cancel" onPress={onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.panel,
  },
  content: {gap: spacing.md, padding: 24},
  actions: {gap: spacing.md, marginTop: spacing.sm},
});
