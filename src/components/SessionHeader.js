import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import SegmentedBar from './SegmentedBar';

/**
 * The header of a lesson, review or deck.
 * @param {object} props
 * @param {() => void} props.onClose
 * @param {string} [props.closeLabel]
 * @param {number} props.completedCount
 * @param {number} props.totalCount
 * @param {React.ReactNode} [props.trailing]
 */
export default function SessionHeader({
  onClose,
  closeLabel = 'Close',
  completedCount,
  totalCount,
  trailing,
}) {
  const currentNumber = Math.min(completedCount + 1, totalCount);
  return (
    <View style={styles.header}>
      <IconButton icon="close" label={closeLabel} onPress={onClose} />
      <SegmentedBar
        label="Progress"
        completedCount={completedCount}
        totalCount={totalCount}
        style={styles.bar}
      />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
        {currentNumber}/{totalCount}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  bar: {flex: 1},
});
