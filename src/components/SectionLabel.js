import {StyleSheet} from 'react-native';

import AppText from './AppText';

/** A small uppercase heading above a group. Props go to AppText. */
export default function SectionLabel({style, ...textProps}) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="textMuted"
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: {textTransform: 'uppercase', letterSpacing: 0.6},
});
