import {StyleSheet} from 'react-native';

import {spacing} from '../config/theme';
import AppText from './AppText';
import Card from './Card';

/**
 * A figure above its caption. Put several in `<ButtonRow minItemWidth={80}>`.
 * @param {object} props
 * @param {string | number} props.value
 * @param {string} props.label
 */
export default function StatTile({value, label, style}) {
  return (
    <Card accessible style={[styles.tile, style]}>
      <AppText variant="heading" centered>
        {value}
      </AppText>
      <AppText variant="caption" centered>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
