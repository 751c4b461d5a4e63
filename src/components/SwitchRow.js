import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {durations, radii, useTheme} from '../config/theme';
import ListRow from './ListRow';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;

/**
 * A ListRow that is one switch as a whole. Other props go to ListRow.
 * @param {object} props
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 */
export default function SwitchRow({value, onChange, ...rowProps}) {
  const {colors, shadows} = useTheme();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_OFFSET : 0, {
          duration: durations.press,
        }),
      },
    ],
  }));
  const trackColor = value ? colors.green : colors.border;

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, {backgroundColor: trackColor}]}>
          <Animated.View
            style={[
              styles.thumb,
              shadows.button,
              {backgroundColor: colors.white},
              offsetStyle,
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill},
});
