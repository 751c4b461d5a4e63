import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../config/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/**
 * A row of a ListGroup. Other props go to the container.
 * @param {object} props
 * @param {string} [props.icon]
 * @param {React.ReactNode} [props.leading] Shown in place of an icon.
 * @param {string} props.title
 * @param {'body' | 'bodyStrong' | 'subheading'} [props.titleVariant]
 * @param {string} [props.subtitle]
 * @param {React.ReactNode} [props.trailing] Wraps below the title when the row
 *   is too narrow. It can be a control only if the row has no `onPress`.
 * @param {React.ReactNode} [props.accessory] Stays at the end of the row.
 * @param {boolean} [props.chevron]
 * @param {boolean} [props.danger]
 * @param {() => void} [props.onPress]
 */
export default function ListRow({
  icon,
  leading,
  title,
  titleVariant = 'body',
  subtitle,
  trailing,
  accessory,
  chevron = false,
  danger = false,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? AppPressable : View;
  const enabledColor = danger ? 'errorText' : 'textStrong';
  const titleColor = containerProps.disabled ? 'textMuted' : enabledColor;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon && <Icon name={icon} size={22} />}
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {subtitle && <AppText variant="caption">{subtitle}</AppText>}
        </View>
        {trailing}
      </View>
      {accessory}
      {chevron && <Icon name="chevron-right" size={20} color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: {flexGrow: 1, flexShrink: 1},
});
