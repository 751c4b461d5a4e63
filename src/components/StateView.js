import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {spacing, useTheme} from '../config/theme';
import AppText from './AppText';
import IconTile from './IconTile';
import Mascot from './Mascot';
import {useControlColorName} from './SurfaceContext';
import useAnnouncement from './useAnnouncement';

/**
 * A loading, empty, error or offline state, centered in the free space.
 * @param {object} props
 * @param {import('./Mascot').MascotPose} [props.pose]
 * @param {string} [props.icon] Shown in the mascot's speech bubble.
 * @param {boolean} [props.loading] Shows a spinner in the speech bubble.
 * @param {string} props.title Announced to screen readers.
 * @param {string} [props.text]
 * @param {React.ReactNode} [props.children] Shown below the text.
 */
export default function StateView({
  pose,
  icon,
  loading = false,
  title,
  text,
  children,
  style,
}) {
  const {colors} = useTheme();
  const controlColorName = useControlColorName();
  const mascotSize = Math.min(156, useWindowDimensions().height * 0.2);
  useAnnouncement(title);

  return (
    <View style={[styles.container, style]}>
      <View>
        <Mascot pose={pose} size={mascotSize} />
        {(icon || loading) && (
          <IconTile
            icon={loading ? undefined : icon}
            fill={controlColorName}
            color="text"
            style={styles.bubble}>
            {loading && <ActivityIndicator aria-hidden color={colors.link} />}
          </IconTile>
        )}
      </View>
      <AppText role="heading" variant="headline" centered>
        {title}
      </AppText>
      {text && <AppText centered>{text}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  bubble: {position: 'absolute', top: -4, right: -42},
});
