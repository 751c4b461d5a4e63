import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import {SKILL_APPEARANCES} from '../../components/skillAppearances';
import useIsShortScreen from '../../components/useIsShortScreen';
import {spacing, useTheme} from '../../config/theme';
import {SKILLS} from '../../domain/scheduler';
import DirectionLabel from './DirectionLabel';
import {DIRECTIONS, formatDirection} from './directions';

/**
 * @param {object} props
 * @param {import('../../domain/types').Skill} props.value
 * @param {(skill: import('../../domain/types').Skill) => void} props.onChange
 */
export default function DirectionPicker({value, onChange}) {
  return (
    <View role="radiogroup" aria-label="Direction">
      <ButtonRow minItemWidth={130}>
        {SKILLS.map(skill => (
          <DirectionOption
            key={skill}
            skill={skill}
            isSelected={skill === value}
            onPress={() => onChange(skill)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

function DirectionOption({skill, isSelected, onPress}) {
  const {colors} = useTheme();
  const isShortScreen = useIsShortScreen();
  const {icon, color} = SKILL_APPEARANCES[skill];
  const {caption} = DIRECTIONS[skill];
  const borderColor = isSelected ? colors.selected : colors.surface;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDirection(skill)}
      accessibilityHint={caption}
      onPress={onPress}
      style={[styles.option, {borderColor}]}>
      <View style={styles.marks}>
        <IconTile icon={icon} fill={color} size={40} />
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'textStrong' : 'textMuted'}
        />
      </View>
      <DirectionLabel skill={skill} variant="bodyStrong" color="textStrong" />
      {!isShortScreen && <AppText variant="caption">{caption}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {flexGrow: 1, gap: 2, padding: spacing.md, borderWidth: 3},
  marks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
});
