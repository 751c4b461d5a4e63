import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {useFontScale} from './FontScaleContext';

/**
 * Children of equal width, which wrap when the row is too narrow for them.
 * @param {object} props
 * @param {number} [props.minItemWidth] At a font scale of 1.
 */
export default function ButtonRow({minItemWidth = 150, children, style}) {
  const flexBasis = minItemWidth * useFontScale();
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.item, {flexBasis}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  item: {flexGrow: 1, flexShrink: 1},
});
