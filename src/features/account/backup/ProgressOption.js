import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import {useIsLargeText} from '../../../components/FontScaleContext';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import useIsShortScreen from '../../../components/useIsShortScreen';
import {spacing, useTheme} from '../../../config/theme';
import {formatLastBackup, formatProgressCounts} from './formatBackup';

const SOURCE_APPEARANCES = {
  phone: {title: 'This phone', icon: 'cellphone', fill: 'green'},
  backup: {title: 'Your backup', icon: 'cloud-outline', fill: 'cyan'},
};

/**
 * The progress of the phone or of the backup.
 * @param {object} props
 * @param {import('../../../domain/backup').ProgressSource} props.source
 * @param {import('../../../domain/backup').ProgressSummary} props.summary
 * @param {string} [props.warning]
 * @param {boolean} [props.selected]
 * @param {() => void} [props.onSelect] Makes the card a radio button.
 */
export default function ProgressOption({
  source,
  summary,
  warning,
  selected = false,
  onSelect,
}) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const {title, icon, fill} = SOURCE_APPEARANCES[source];
  const borderColor = selected ? colors.selected : colors.surface;
  const radioProps = onSelect && {
    role: 'radio',
    'aria-checked': selected,
    onPress: onSelect,
  };

  return (
    <Card style={[styles.card, {borderColor}]} {...radioProps}>
      <View style={styles.row}>
        {!isLargeText && !isShortScreen && <IconTile icon={icon} fill={fill} />}
        <View style={styles.texts}>
          <AppText variant="subheading">{title}</AppText>
          <AppText>{formatProgressCounts(summary)}</AppText>
          <AppText variant="caption">
            {formatLastBackup(summary.lastBackupAt, Date.now())}
          </AppText>
        </View>
        {onSelect && (
          <Icon
            name={selected ? 'check-circle' : 'circle-outline'}
            size={28}
            color={selected ? 'link' : 'textMuted'}
          />
        )}
      </View>
      {warning && <Badge tone="hint" icon="alert-outline" label={warning} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignSelf: 'stretch', gap: spacing.md, borderWidth: 3},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
