import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import {formatPrompt} from '../../components/formatText';
import Panel from '../../components/Panel';
import RomanizedText from '../../components/RomanizedText';
import useIsShortScreen from '../../components/useIsShortScreen';
import {spacing} from '../../config/theme';

/** The word to say, above the controls of the "Say it" step. */
export default function ImitationPanel({word, form, children}) {
  const isShortScreen = useIsShortScreen();
  return (
    <Panel style={!isShortScreen && styles.spacious}>
      <View style={styles.texts}>
        <RomanizedText
          role="heading"
          utterance={form.utterance}
          size={isShortScreen ? 'large' : 'hero'}
        />
        <AppText centered>{formatPrompt(word, form)}</AppText>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  spacious: {gap: spacing.xl},
  texts: {alignSelf: 'stretch', gap: spacing.xs},
});
