import {StyleSheet, View} from 'react-native';

import {useTheme} from '../config/theme';
import {resampleLevels} from '../domain/resampleLevels';

const BAR_WIDTH = 4;

/**
 * A decorative picture of a clip's loudness, scaled to its own maximum.
 * @param {object} props
 * @param {number[]} props.levels Any number of levels, on any scale.
 * @param {import('../config/theme').ColorName} [props.color]
 * @param {number} [props.barCount]
 * @param {number} [props.minimumPeakLevel] No lower level gets the full height.
 * @param {number} [props.height]
 */
export default function Waveform({
  levels,
  color = 'primary',
  barCount = 24,
  minimumPeakLevel,
  height = 44,
  style,
}) {
  const {colors} = useTheme();
  const barLevels = resampleLevels(levels, barCount, minimumPeakLevel);
  return (
    <View aria-hidden style={[styles.waveform, {height}, style]}>
      {barLevels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, level * height),
              backgroundColor: colors[color],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
  },
  bar: {width: BAR_WIDTH, flexShrink: 1, borderRadius: BAR_WIDTH / 2},
});
