import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import useIsNarrowLayout from '../../components/useIsNarrowLayout';
import {spacing} from '../../config/theme';
import DirectionLabel from './DirectionLabel';

const CAPTION_MINIMUM_WIDTH = 360;

/**
 * The title above a deck's cards. Its caption is omitted where it would wrap
 * and take height from the card.
 * @param {object} props
 * @param {string} props.title
 * @param {import('../../domain/types').Skill} [props.skill] Names the direction.
 */
export default function DeckHeading({title, skill}) {
  const hasCaption = !useIsNarrowLayout(CAPTION_MINIMUM_WIDTH);
  return (
    <View>
      <AppText
        role="heading"
        variant="heading"
        centered
        maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      {hasCaption && (
        <View accessible style={styles.caption}>
          {skill && (
            <DirectionLabel skill={skill} variant="caption" color="textMuted" />
          )}
          <AppText variant="caption" centered>
            {skill ? '· doesn’t' : 'Doesn’t'} change your reviews
          </AppText>
        </View>
      )}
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
