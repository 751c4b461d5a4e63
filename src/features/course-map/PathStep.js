import {StyleSheet, View} from 'react-native';

import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {radii, sizes, spacing, useTheme} from '../../config/theme';

const MARKERS = {
  done: {icon: 'check-bold', fill: 'green', color: 'onAccent'},
  available: {icon: 'play', fill: 'selected', color: 'onAccent'},
  dialogue: {icon: 'forum', fill: 'primary', color: 'onAccent'},
  locked: {icon: 'lock-outline', fill: 'surfaceMuted', color: 'textMuted'},
};

const CONNECTOR_WIDTH = 4;

/**
 * A lesson or dialogue on a unit's path.
 * @param {object} props
 * @param {keyof typeof MARKERS} props.kind
 */
export default function PathStep({kind, title, caption, isFirst, onPress}) {
  const {colors} = useTheme();
  const marker = MARKERS[kind];
  const isLocked = kind === 'locked';
  return (
    <AppPressable
      aria-label={`${title}, ${caption}`}
      disabled={isLocked}
      onPress={onPress}
      style={[
        styles.step,
        kind === 'available' && {backgroundColor: colors.hintBackground},
      ]}>
      {!isFirst && (
        <View style={[styles.connector, {backgroundColor: colors.border}]} />
      )}
      <View style={[styles.marker, {backgroundColor: colors[marker.fill]}]}>
        <Icon name={marker.icon} size={22} color={marker.color} />
      </View>
      <View style={styles.texts}>
        <AppText
          variant="subheading"
          color={isLocked ? 'textMuted' : 'textStrong'}>
          {title}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  connector: {
    position: 'absolute',
    top: -7,
    left: spacing.sm + (sizes.control - CONNECTOR_WIDTH) / 2,
    width: CONNECTOR_WIDTH,
    height: 14,
    borderRadius: radii.pill,
  },
  marker: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  texts: {flex: 1},
});
