import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import AppText from './AppText';
import Halo from './Halo';
import IconButton from './IconButton';
import useAnnouncement from './useAnnouncement';

/** @typedef {'idle' | 'playing' | 'failed'} PlaybackStatus */

const DIAMETERS = {large: 84, medium: 64};
const FAILURE_MESSAGE = 'Couldn’t play';

/**
 * The round play button. `small` is for rows and has no halo. With another
 * `icon` and `color` it is also the record button. Other props go to IconButton.
 * @param {object} props
 * @param {string} props.label The accessible name; "Retry: " is prepended
 *   after a failure.
 * @param {PlaybackStatus} [props.status]
 * @param {'large' | 'medium' | 'small'} [props.size]
 * @param {string} [props.icon]
 * @param {import('../config/theme').ColorName} [props.color]
 */
export default function SpeakerButton({
  label,
  status = 'idle',
  size = 'large',
  icon = 'volume-high',
  color = 'primary',
  style,
  ...buttonProps
}) {
  const hasFailed = status === 'failed';
  useAnnouncement(hasFailed && FAILURE_MESSAGE);
  const appearance = hasFailed
    ? {icon: 'refresh', label: `Retry: ${label}`, fill: 'coral'}
    : {icon, label, fill: color};

  if (size === 'small') {
    const idleAppearance = status === 'idle' && {fill: null, color: 'link'};
    return (
      <IconButton
        {...appearance}
        {...idleAppearance}
        animated={false}
        style={style}
        {...buttonProps}
      />
    );
  }

  return (
    <View style={[styles.container, style]}>
      <View style={styles.haloFrame}>
        <Halo color={appearance.fill} pulsing={status === 'playing'} />
        <IconButton {...appearance} size={DIAMETERS[size]} {...buttonProps} />
      </View>
      {hasFailed && (
        <AppText
          role="alert"
          variant="captionStrong"
          color="errorText"
          centered
          maxFontSizeMultiplier={1.3}>
          {FAILURE_MESSAGE}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.xs},
  haloFrame: {padding: 10},
});
