import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Mascot from '../../components/Mascot';
import {spacing} from '../../config/theme';
import useCurrentTime from '../../store/useCurrentTime';

function getGreeting(nowMs) {
  const hour = new Date(nowMs).getHours();
  if (hour >= 4 && hour < 12) {
    return {romanized: 'ṣabāḥ il-khēr!', english: 'Good morning'};
  }
  if (hour >= 12 && hour < 17) {
    return {romanized: 'ahlan!', english: 'Hello'};
  }
  return {romanized: 'masā’ il-khēr!', english: 'Good evening'};
}

export default function HomeHeader() {
  const navigation = useNavigation();
  const {romanized, english} = getGreeting(useCurrentTime());
  return (
    <View style={styles.row}>
      <IconTile fill="white">
        <Mascot size={42} outlined={false} />
      </IconTile>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
          {romanized}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {english}
        </AppText>
      </View>
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
