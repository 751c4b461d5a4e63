import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import ArabicText from '../../components/ArabicText';
import Bubble from '../../components/Bubble';
import {formatPerson} from '../../components/formatText';
import Panel from '../../components/Panel';
import useIsShortScreen from '../../components/useIsShortScreen';
import {spacing} from '../../config/theme';
import BilingualLabel from './BilingualLabel';
import {ARABIC_PERSON_LABELS} from './bilingualText';

const MAX_SHORT_SCRIPT_LENGTH = 10;
const SHORT_SCREEN_SCALE = 0.62;

function getScriptFontSize(arabicScript, isShortScreen) {
  const fontSize = arabicScript.length > MAX_SHORT_SCRIPT_LENGTH ? 48 : 68;
  return isShortScreen ? fontSize * SHORT_SCREEN_SCALE : fontSize;
}

/**
 * A word form in large Arabic script. Forms can share their spelling, so it
 * also says who speaks or listens.
 * @param {import('../../domain/familyVoices').RecordingPrompt & {children: React.ReactNode}} props
 */
export default function PromptPanel({word, form, children}) {
  const isShortScreen = useIsShortScreen();
  const {utterance, dependsOn, person} = form;
  return (
    <Panel style={isShortScreen && styles.compactPanel}>
      {dependsOn && (
        <Bubble fill="hintBackground" side="right" style={styles.person}>
          <BilingualLabel
            fontSize={isShortScreen ? 18 : 22}
            text={{
              arabic: ARABIC_PERSON_LABELS[dependsOn][person],
              english: formatPerson(form),
            }}
          />
        </Bubble>
      )}
      <View style={styles.texts}>
        <ArabicText
          role="heading"
          color="textStrong"
          maxFontSizeMultiplier={1.1}
          fontSize={getScriptFontSize(utterance.arabicScript, isShortScreen)}>
          {utterance.arabicScript}
        </ArabicText>
        <AppText centered maxFontSizeMultiplier={1.4}>
          {utterance.romanized} · {word.english}
        </AppText>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  compactPanel: {gap: 2, padding: spacing.sm},
  person: {paddingTop: 2, paddingBottom: spacing.sm},
  texts: {flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center'},
});
