import {StyleSheet} from 'react-native';

import {sizes, spacing, tones, useTheme} from '../config/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const MARKS = {
  correct: {tone: tones.success, icon: 'check-circle', label: 'correct answer'},
  wrong: {tone: tones.error, icon: 'close-circle', label: 'wrong answer'},
};

/**
 * One meaning of a listening question.
 * @param {object} props
 * @param {string} props.label
 * @param {'open' | 'correct' | 'wrong' | 'unpicked'} props.status
 * @param {boolean} props.compact
 * @param {() => void} props.onPress
 */
export default function AnswerOption({label, status, compact, onPress}) {
  const {colors} = useTheme();
  const mark = MARKS[status];
  return (
    <Card
      aria-label={mark ? `${label}, ${mark.label}` : label}
      disabled={status !== 'open'}
      onPress={onPress}
      style={[
        styles.option,
        compact && styles.compact,
        mark && {
          backgroundColor: colors[mark.tone.background],
          borderColor: colors[mark.tone.accent],
        },
      ]}>
      <AppText variant="subheading" style={styles.label}>
        {label}
      </AppText>
      {mark && <Icon name={mark.icon} size={22} color={mark.tone.text} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  compact: {minHeight: sizes.touchTarget},
  label: {flex: 1},
});
