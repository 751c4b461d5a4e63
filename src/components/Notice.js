import {StyleSheet, View} from 'react-native';

import {radii, spacing, tones, useTheme} from '../config/theme';
import AppText from './AppText';
import {useIsLargeText} from './FontScaleContext';
import IconTile from './IconTile';
import SurfaceContext from './SurfaceContext';
import useAnnouncement from './useAnnouncement';

/**
 * A tinted message with a tile.
 * @param {object} props
 * @param {import('../config/theme').Tone} [props.tone]
 * @param {string} [props.icon] Defaults to the tone's.
 * @param {string} [props.glyph] Shown in place of the icon.
 * @param {string} [props.title]
 * @param {string} [props.text]
 * @param {React.ReactNode} [props.actions] Compact buttons.
 * @param {boolean} [props.announced] Defaults to true for the error tone.
 */
export default function Notice({
  tone = 'hint',
  icon = tones[tone].icon,
  glyph,
  title,
  text,
  actions,
  announced = tone === 'error',
  style,
}) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {background, accent, text: titleColor} = tones[tone];
  useAnnouncement(announced && [title, text].filter(Boolean).join('. '));

  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}, style]}>
      <View style={[styles.message, isLargeText && styles.stacked]}>
        <IconTile icon={glyph ? undefined : icon} glyph={glyph} fill={accent} />
        <View
          accessible
          role={announced ? 'alert' : undefined}
          style={styles.texts}>
          {title && (
            <AppText variant="bodyStrong" color={titleColor}>
              {title}
            </AppText>
          )}
          {text && (
            <AppText variant="caption" color="text">
              {text}
            </AppText>
          )}
        </View>
      </View>
      {actions && (
        <View style={styles.actions}>
          <SurfaceContext value={background}>{actions}</SurfaceContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stacked: {width: '100%', flexDirection: 'column', alignItems: 'stretch'},
  texts: {flexShrink: 1},
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
