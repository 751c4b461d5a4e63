import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import {spacing} from '../../config/theme';
import DirectionLabel from './DirectionLabel';

/**
 * The title above a deck's cards.
 * @param {object} props
 * @param {string} props.title
 * @param {import('../../domain/types').Skill} [props.skill] Names the direction.
 */
export default function DeckHeading({title, skill}) {
  return (
    <View>
      <AppText
        role="heading"
        variant="heading"
        centered
        maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <View accessible style={styles.caption}>
        {skill && (
          <DirectionLabel skill={skill} variant="caption" color="textMuted" />
        )}
        <AppText variant="caption" centered>
          {skill ? '· doesn’t' : 'Doesn’t'} change your reviews
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
