import {StyleSheet, View} from 'react-native';

import SectionLabel from '../../components/SectionLabel';
import {spacing} from '../../config/theme';

export default function Section({title, children}) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});
