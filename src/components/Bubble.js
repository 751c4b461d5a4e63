import {StyleSheet, View} from 'react-native';

import {bubbleShape, radii, spacing, useTheme} from '../config/theme';
import AppText from './AppText';
import SurfaceContext, {useControlColorName} from './SurfaceContext';

/**
 * A speech bubble for a context line or a dialogue line. A string child is
 * set as body text.
 * @param {object} props
 * @param {import('../config/theme').ColorName} [props.fill]
 * @param {'left' | 'right'} [props.side] Of the square corner.
 */
export default function Bubble({fill, side = 'left', children, style}) {
  const {colors} = useTheme();
  const controlColorName = useControlColorName();
  const fillName = fill ?? controlColorName;
  return (
    <View
      style={[
        styles.bubble,
        side === 'right' && styles.right,
        {backgroundColor: colors[fillName]},
        style,
      ]}>
      <SurfaceContext value={fillName}>
        {typeof children === 'string' ? (
          <AppText>{children}</AppText>
        ) : (
          children
        )}
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...bubbleShape,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  right: {
    borderBottomLeftRadius: radii.bubble,
    borderBottomRightRadius: bubbleShape.borderBottomLeftRadius,
  },
});
