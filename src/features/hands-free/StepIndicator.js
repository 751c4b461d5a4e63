import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import AppText from '../../components/AppText';
import {useIsLargeText} from '../../components/FontScaleContext';
import IconTile from '../../components/IconTile';
import useAnnouncement from '../../components/useAnnouncement';
import useIsShortScreen from '../../components/useIsShortScreen';
import {radii, spacing, useTheme} from '../../config/theme';

const REPLAY_APPEARANCE = {
  icon: 'volume-high',
  fill: 'green',
  title: 'Listen again',
};
const STEP_APPEARANCES = {
  listen: {icon: 'ear-hearing', fill: 'cyan', title: 'Listen'},
  repeat: {icon: 'account-voice', fill: 'coral', title: 'Your turn'},
  replay: REPLAY_APPEARANCE,
  gap: REPLAY_APPEARANCE,
};
const PAUSE_APPEARANCES = {
  requested: {icon: 'pause', fill: 'selected', title: 'Paused'},
  interrupted: {
    icon: 'pause',
    fill: 'selected',
    title: 'Paused',
    text: 'Something interrupted us. Carry on when you’re ready.',
  },
  failed: {
    icon: 'volume-off',
    fill: 'coral',
    title: 'Couldn’t play',
    text: 'Try this word again, or skip it.',
  },
};

/**
 * Says what the learner should do now, or why the session is paused. Steps are
 * not announced, since a screen reader would talk over the clips.
 * @param {object} props
 * @param {import('../../domain/handsFree').HandsFreeState} props.state
 * @param {number} props.repeatDurationMs
 */
export default function StepIndicator({state, repeatDurationMs}) {
  const {step, pauseReason} = state;
  const {icon, fill, title, text} = pauseReason
    ? PAUSE_APPEARANCES[pauseReason]
    : STEP_APPEARANCES[step];
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortScreen() || isLargeText;
  useAnnouncement(text && `${title}. ${text}`);

  return (
    <View style={styles.container}>
      <View style={isCompact ? styles.row : styles.column}>
        <IconTile icon={icon} fill={fill} size={isCompact ? 40 : 88} />
        <AppText variant="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
      </View>
      <View style={[styles.detail, isCompact && styles.compactDetail]}>
        {step === 'repeat' && (
          <CountdownBar key={repeatDurationMs} durationMs={repeatDurationMs} />
        )}
        {text && (
          <AppText variant="caption" centered>
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Fills over `durationMs`, from its mount. */
function CountdownBar({durationMs}) {
  const {colors} = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, {duration: durationMs, easing: Easing.linear}));
  }, [durationMs, progress]);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: progress.get()}],
  }));

  return (
    <View style={[styles.track, {backgroundColor: colors.border}]}>
      <Animated.View
        style={[styles.fill, {backgroundColor: colors.coral}, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  column: {alignItems: 'center', gap: spacing.md, marginTop: spacing.xxl},
  detail: {minHeight: 38, maxWidth: '100%'},
  compactDetail: {minHeight: 11},
  track: {width: 160, height: 11, borderRadius: radii.pill, overflow: 'hidden'},
  fill: {height: '100%', transformOrigin: 'left'},
});
