import {StyleSheet, View} from 'react-native';

import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import {useIsLargeText} from '../../components/FontScaleContext';
import {formatInterval} from '../../components/formatText';
import {radii, spacing, useTheme} from '../../config/theme';
import {computeIntervalDays, GRADES} from '../../domain/scheduler';
import {useAdapters} from '../../store/AppContext';

const GRADE_APPEARANCES = {
  again: {label: 'Again', fill: 'coral'},
  hard: {label: 'Hard', fill: 'gold'},
  good: {label: 'Good', fill: 'green'},
  easy: {label: 'Easy', fill: 'cyan'},
};

/**
 * The four grades, each with the interval that it would give `item`.
 * @param {object} props
 * @param {import('../../domain/types').ReviewItem} props.item
 * @param {(grade: import('../../domain/types').Grade) => void} props.onGrade
 */
export default function GradeButtons({item, onGrade}) {
  const {colors, shadows} = useTheme();
  const {haptics} = useAdapters();
  const isLargeText = useIsLargeText();

  function submitGrade(grade) {
    haptics.signalSelection();
    onGrade(grade);
  }

  return (
    <>
      <AppText variant="caption" centered maxFontSizeMultiplier={1.5}>
        How well did you remember it?
      </AppText>
      <View style={styles.row}>
        {GRADES.map(grade => {
          const {label, fill} = GRADE_APPEARANCES[grade];
          const interval = formatInterval(computeIntervalDays(item, grade));
          return (
            <AppPressable
              key={grade}
              aria-label={`${label}, ${interval}`}
              onPress={() => submitGrade(grade)}
              style={[
                styles.button,
                isLargeText && styles.halfWidth,
                shadows.button,
                {backgroundColor: colors[fill]},
              ]}>
              <AppText
                variant="subheading"
                color="onAccent"
                maxFontSizeMultiplier={1.5}>
                {label}
              </AppText>
              <AppText
                variant="caption"
                color="onAccent"
                centered
                maxFontSizeMultiplier={1.5}>
                {interval}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  halfWidth: {flexBasis: '40%'},
});
