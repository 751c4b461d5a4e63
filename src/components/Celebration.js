import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Confetti from './Confetti';
import Mascot from './Mascot';
import StatTile from './StatTile';
import useAnnouncement from './useAnnouncement';
import useIsShortScreen from './useIsShortScreen';

/**
 * The top of a finished lesson or review: the mascot, praise and figures.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.text
 * @param {{value: string | number, label: string}[]} props.stats
 */
export default function Celebration({title, text, stats}) {
  const isShortScreen = useIsShortScreen();
  useAnnouncement(`${title} ${text}`);
  return (
    <>
      <View style={styles.praise}>
        <View style={styles.art}>
          <Confetti />
          <Mascot pose="celebrating" size={isShortScreen ? 104 : 140} />
        </View>
        <AppText role="heading" variant="headline" centered>
          {title}
        </AppText>
        <AppText centered>{text}</AppText>
      </View>
      <ButtonRow minItemWidth={80}>
        {stats.map(({value, label}) => (
          <StatTile key={label} value={value} label={label} />
        ))}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  praise: {gap: spacing.xs},
  art: {alignItems: 'center'},
});
