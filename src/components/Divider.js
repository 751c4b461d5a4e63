import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../config/theme';

/** A horizontal rule on a card. */
function Divider({style}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.divider, {backgroundColor: colors.divider}, style]} />
  );
}

export default memo(Divider);

const styles = StyleSheet.create({
  divider: {height: 1, alignSelf: 'stretch'},
});
