import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import useIsShortScreen from '../../components/useIsShortScreen';
import {spacing, useTheme} from '../../config/theme';

const LABELS_BY_STEP_TYPE = {
  present: 'Listen',
  imitate: 'Say it',
  recognize: 'Check',
  produce: 'Check',
};
const WORD_LABELS = [...new Set(Object.values(LABELS_BY_STEP_TYPE))];
const RETRY_LABEL = 'One more try';

/**
 * Shows which part of a word's practice is current. It is not a control, and a
 * short screen gives its space to the step.
 * @param {{step: import('../../domain/lessonSteps').LessonStep}} props
 */
export default function StepTabs({step}) {
  const {colors} = useTheme();
  const isShortScreen = useIsShortScreen();
  if (isShortScreen && !step.isRetry) {
    return null;
  }
  const labels = step.isRetry ? [RETRY_LABEL] : WORD_LABELS;
  const currentLabel = step.isRetry
    ? RETRY_LABEL
    : LABELS_BY_STEP_TYPE[step.type];

  return (
    <View style={styles.tabs}>
      {labels.map(label => {
        const isCurrent = label === currentLabel;
        return (
          <View
            key={label}
            aria-hidden={!isCurrent}
            style={[styles.tab, isCurrent && {borderColor: colors.selected}]}>
            <AppText
              variant="bodyStrong"
              color={isCurrent ? 'textStrong' : 'textMuted'}
              maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', justifyContent: 'center', gap: 30},
  tab: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 4,
    borderColor: 'transparent',
  },
});
