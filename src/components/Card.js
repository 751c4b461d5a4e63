import {StyleSheet, View} from 'react-native';

import {radii, spacing, useTheme} from '../config/theme';
import AppPressable from './AppPressable';
import SurfaceContext from './SurfaceContext';

/**
 * A raised surface. Other props go to the container.
 * @param {object} props
 * @param {() => void} [props.onPress] Makes the whole card one button.
 */
export default function Card({style, ...containerProps}) {
  const {colors, shadows} = useTheme();
  const Container = containerProps.onPress ? AppPressable : View;
  return (
    <SurfaceContext value="surface">
      <Container
        style={[
          styles.card,
          shadows.card,
          {backgroundColor: colors.surface},
          style,
        ]}
        {...containerProps}
      />
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg, borderRadius: radii.card},
});
