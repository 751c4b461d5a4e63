import {StyleSheet, View} from 'react-native';

import {bubbleShape, useTheme} from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';

/**
 * A colored speech bubble around an icon, a glyph or its children.
 * @param {object} props
 * @param {string} [props.icon]
 * @param {string} [props.glyph] One to three characters.
 * @param {import('../config/theme').ColorName} [props.fill]
 * @param {import('../config/theme').ColorName} [props.color] Of the content.
 * @param {number} [props.size]
 */
export default function IconTile({
  icon,
  glyph,
  fill = 'primary',
  color = 'onAccent',
  size = 48,
  children,
  style,
}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.375,
          borderBottomLeftRadius: bubbleShape.borderBottomLeftRadius,
          backgroundColor: colors[fill],
        },
        style,
      ]}>
      {icon && (
        <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
      )}
      {glyph && (
        <AppText variant="heading" color={color} maxFontSizeMultiplier={1.2}>
          {glyph}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
