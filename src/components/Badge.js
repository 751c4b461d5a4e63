import {StyleSheet, View} from 'react-native';

import {radii, spacing, tones, useTheme} from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';

/**
 * A short status in a tinted pill.
 * @param {object} props
 * @param {string} props.label
 * @param {import('../config/theme').Tone} [props.tone]
 * @param {string} [props.icon]
 */
export default function Badge({label, tone = 'info', icon, style}) {
  const {colors} = useTheme();
  const {background, text} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText
        variant="label"
        color={text}
        maxFontSizeMultiplier={1.5}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
