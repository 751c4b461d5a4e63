import {StyleSheet, View} from 'react-native';

import {radii, spacing, useTheme} from '../config/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import SurfaceContext, {useControlColorName} from './SurfaceContext';
import Waveform from './Waveform';

const STATUS_ICONS = {idle: 'play', playing: 'volume-high', failed: 'refresh'};

/**
 * A clip with its title, play button, waveform and duration.
 * @param {object} props
 * @param {string} [props.title]
 * @param {string} props.playLabel The play button's accessible name.
 * @param {number[]} props.levels
 * @param {number} [props.durationMs]
 * @param {import('../config/theme').ColorName} [props.color]
 * @param {import('./SpeakerButton').PlaybackStatus} [props.status]
 * @param {() => void} props.onPlay
 * @param {React.ReactNode} [props.trailing]
 */
export default function WaveformRow({
  title,
  playLabel,
  levels,
  durationMs,
  color = 'primary',
  status = 'idle',
  onPlay,
  trailing,
  style,
}) {
  const {colors} = useTheme();
  const fillName = useControlColorName();
  return (
    <View style={[styles.clip, {backgroundColor: colors[fillName]}, style]}>
      {title && <AppText variant="caption">{title}</AppText>}
      <View style={styles.row}>
        <IconButton
          icon={STATUS_ICONS[status]}
          label={status === 'failed' ? `Retry: ${playLabel}` : playLabel}
          fill={color}
          onPress={onPlay}
        />
        <Waveform levels={levels} color={color} style={styles.waveform} />
        {durationMs !== undefined && (
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {(durationMs / 1000).toFixed(1)} s
          </AppText>
        )}
        <SurfaceContext value={fillName}>{trailing}</SurfaceContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  waveform: {flex: 1},
});
