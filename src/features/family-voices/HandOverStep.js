import {StyleSheet, View} from 'react-native';

import Divider from '../../components/Divider';
import IconTile from '../../components/IconTile';
import Mascot from '../../components/Mascot';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import useIsShortScreen from '../../components/useIsShortScreen';
import {spacing} from '../../config/theme';
import BilingualButton from './BilingualButton';
import BilingualLabel from './BilingualLabel';
import {LABELS, MESSAGES} from './bilingualText';

const INSTRUCTIONS = [
  {icon: 'microphone', fill: 'coral', text: MESSAGES.pressRecord},
  {icon: 'account-voice', fill: 'cyan', text: MESSAGES.sayWord},
  {icon: 'stop', fill: 'gold', text: MESSAGES.pressStop},
];

/** The first screen that the relative sees: what to do, in Egyptian Arabic. */
export default function HandOverStep({voiceName, onStart, onBack}) {
  const isShortScreen = useIsShortScreen();
  return (
    <Screen
      header={
        <ScreenHeader
          title={`Pass the phone to ${voiceName}`}
          onBack={onBack}
        />
      }
      footer={
        <BilingualButton
          icon="play"
          fill="primary"
          label={LABELS.start}
          onPress={onStart}
        />
      }>
      <Panel style={isShortScreen && styles.compactPanel}>
        {!isShortScreen && <Mascot pose="listening" size={104} />}
        <BilingualLabel
          text={MESSAGES.greeting}
          fontSize={isShortScreen ? 20 : 28}
        />
        <Divider />
        {INSTRUCTIONS.map(({icon, fill, text}) => (
          <View key={icon} accessible style={styles.instruction}>
            <IconTile icon={icon} fill={fill} />
            <BilingualLabel
              text={text}
              centered={false}
              fontSize={isShortScreen ? 18 : 22}
            />
          </View>
        ))}
        <Divider />
        <BilingualLabel text={MESSAGES.privacy} fontSize={18} color="text" />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactPanel: {gap: spacing.sm, padding: spacing.md},
  instruction: {
    alignSelf: 'stretch',
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: spacing.md,
  },
});
