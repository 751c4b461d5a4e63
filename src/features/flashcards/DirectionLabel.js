import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import {useFontScale} from '../../components/FontScaleContext';
import Icon from '../../components/Icon';
import {DIRECTIONS} from './directions';

/**
 * A direction's name around an arrow icon, since Nunito has no arrow glyph.
 * @param {object} props
 * @param {import('../../domain/types').Skill} props.skill
 * @param {'caption' | 'bodyStrong'} props.variant
 * @param {import('../../config/theme').ColorName} props.color
 */
export default function DirectionLabel({skill, variant, color}) {
  const {frontName, backName} = DIRECTIONS[skill];
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      <AppText variant={variant} color={color}>
        {frontName}
      </AppText>
      <Icon name="arrow-right" size={14 * fontScale} color={color} />
      <AppText variant={variant} color={color}>
        {backName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 3,
  },
});
