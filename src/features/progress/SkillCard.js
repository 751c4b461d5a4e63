import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import {SKILL_APPEARANCES} from '../../components/skillAppearances';
import useIsNarrowLayout from '../../components/useIsNarrowLayout';
import {radii, spacing, useTheme} from '../../config/theme';
import {countStrengths} from '../../domain/statistics';

/** Below this window width, "Understanding" needs a smaller size to stay on one line. */
const FULL_TITLE_MINIMUM_WIDTH = 360;

/** In the order of the bar's segments and of the rows below it. */
const STRENGTHS = [
  {name: 'known', colorName: 'green', icon: 'check-circle'},
  {name: 'learning', colorName: 'gold', icon: 'circle-slice-4'},
  {name: 'new', colorName: 'primary', icon: 'circle-outline'},
];

/**
 * How many words are known, learning and new in one skill.
 * @param {object} props
 * @param {import('../../domain/types').Skill} props.skill
 * @param {import('../../domain/types').ReviewItem[]} props.items
 */
export default function SkillCard({skill, items}) {
  const {colors} = useTheme();
  const {title, icon, color} = SKILL_APPEARANCES[skill];
  const isNarrow = useIsNarrowLayout(FULL_TITLE_MINIMUM_WIDTH);
  const counts = countStrengths(items, skill);
  const summary = STRENGTHS.map(({name}) => `${counts[name]} ${name}`);

  return (
    <Card
      accessible
      role="img"
      aria-label={`${title}: ${summary.join(', ')}`}
      style={styles.card}>
      <IconTile icon={icon} fill={color} size={40} />
      <AppText variant={isNarrow ? 'captionStrong' : 'bodyStrong'}>
        {title}
      </AppText>
      <View style={styles.bar}>
        {STRENGTHS.filter(({name}) => counts[name] > 0).map(
          ({name, colorName}) => (
            <View
              key={name}
              style={[
                styles.segment,
                {flexGrow: counts[name], backgroundColor: colors[colorName]},
              ]}
            />
          ),
        )}
      </View>
      {STRENGTHS.map(strength => (
        <View key={strength.name} style={styles.row}>
          <Icon name={strength.icon} size={16} color={strength.colorName} />
          <AppText variant="caption" style={styles.strengthName}>
            {strength.name}
          </AppText>
          <AppText variant="bodyStrong">{counts[strength.name]}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 6, padding: spacing.md},
  bar: {flexDirection: 'row', gap: 3, marginBottom: spacing.xs},
  segment: {minWidth: 11, height: 11, borderRadius: radii.pill},
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  strengthName: {flex: 1},
});
