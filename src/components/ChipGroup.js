import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import Chip from './Chip';

/**
 * A single choice among wrapping chips.
 * @template Value
 * @param {object} props
 * @param {string} props.label The group's accessible name.
 * @param {{value: Value, label: string, icon?: string}[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChange
 * @param {boolean} [props.compact]
 * @param {boolean} [props.centered]
 */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  compact,
  centered = false,
  style,
}) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, centered && styles.centered, style]}>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          compact={compact}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  centered: {justifyContent: 'center'},
});
