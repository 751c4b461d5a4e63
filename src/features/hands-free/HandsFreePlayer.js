import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import FamilyVoiceCredit from '../../components/FamilyVoiceCredit';
import {formatPrompt} from '../../components/formatText';
import Panel from '../../components/Panel';
import RomanizedText from '../../components/RomanizedText';
import Screen from '../../components/Screen';
import ScriptDetails from '../../components/ScriptDetails';
import SessionHeader from '../../components/SessionHeader';
import SpeedButton from '../../components/SpeedButton';
import useIsShortScreen from '../../components/useIsShortScreen';
import {spacing} from '../../config/theme';
import {computeRepeatDurationMs} from '../../domain/handsFree';
import {useAppStore} from '../../store/AppContext';
import {useReferenceClip} from '../../store/useAudioPlayback';
import {DeckHeading} from '../flashcards';
import PlayerControls from './PlayerControls';
import StepIndicator from './StepIndicator';
import useHandsFreePlayback from './useHandsFreePlayback';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {import('../../domain/decks').DeckCard[]} props.cards
 * @param {import('../../domain/handsFree').HandsFreeState} props.state
 * @param {(action: object) => void} props.dispatch
 */
export default function HandsFreePlayer({title, cards, state, dispatch}) {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const playbackRate = useAppStore(({record}) => record.settings.playbackRate);
  const {word, form} = cards[state.cardIndex];
  const {utterance} = form;
  const clip = useReferenceClip(utterance);
  const repeatDurationMs = computeRepeatDurationMs(
    clip.durationMs,
    playbackRate,
  );
  useHandsFreePlayback({state, dispatch, utterance, clip, repeatDurationMs});

  return (
    <Screen
      header={
        <SessionHeader
          onClose={navigation.goBack}
          completedCount={state.cardIndex}
          totalCount={cards.length}
          trailing={<SpeedButton />}
        />
      }
      footer={<PlayerControls state={state} dispatch={dispatch} />}>
      <DeckHeading title={title} />
      <Panel style={styles.panel}>
        <StepIndicator state={state} repeatDurationMs={repeatDurationMs} />
        <View style={styles.texts}>
          <RomanizedText
            utterance={utterance}
            size={isShortScreen ? 'large' : 'hero'}
          />
          <ScriptDetails utterance={utterance} />
          <AppText variant="lead" centered>
            {formatPrompt(word, form)}
          </AppText>
          <FamilyVoiceCredit utterance={utterance} />
        </View>
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {justifyContent: 'flex-start'},
  texts: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
