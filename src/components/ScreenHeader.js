import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../config/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * @param {object} props
 * @param {string} [props.title]
 * @param {() => void} [props.onBack] Without it there is no back button.
 * @param {React.ReactNode} [props.trailing]
 */
export default function ScreenHeader({title, onBack, trailing}) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={styles.content}>
        {title && (
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.3}
            style={styles.title}>
            {title}
          </AppText>
        )}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
