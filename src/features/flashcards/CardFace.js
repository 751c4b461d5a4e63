import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Bubble from '../../components/Bubble';
import Divider from '../../components/Divider';
import FamilyVoiceCredit from '../../components/FamilyVoiceCredit';
import {useIsLargeText} from '../../components/FontScaleContext';
import {formatPrompt} from '../../components/formatText';
import Icon from '../../components/Icon';
import PlayButton from '../../components/PlayButton';
import RomanizedText from '../../components/RomanizedText';
import ScriptDetails from '../../components/ScriptDetails';
import useAnnouncement from '../../components/useAnnouncement';
import useIsShortScreen from '../../components/useIsShortScreen';
import {spacing} from '../../config/theme';
import {useAutoplay, useReferenceClip} from '../../store/useAudioPlayback';

/**
 * The visible side of a card. Only its controls take touches; the rest pass
 * through to the card's surface.
 * @param {object} props
 * @param {import('../../domain/decks').DeckCard} props.card
 * @param {import('../../domain/types').Skill} props.skill
 * @param {boolean} props.isBack
 */
export default function CardFace({card, skill, isBack}) {
  const Face = skill === 'recognize' ? RecognitionFace : ProductionFace;
  return <Face {...card} isBack={isBack} />;
}

function RecognitionFace({word, form, isBack}) {
  const {utterance} = form;
  const meaning = formatPrompt(word, form);
  useAnnouncement(isBack && meaning);
  return (
    <>
      <CardAudio utterance={utterance} isSecondary={isBack} />
      <View style={styles.texts}>
        <RomanizedText utterance={utterance} size={isBack ? 'large' : 'hero'} />
        <ScriptDetails
          utterance={utterance}
          formalEquivalent={isBack ? word.formalEquivalent : null}
        />
        {isBack ? (
          <>
            <Divider style={styles.divider} />
            <AppText variant="headline" centered>
              {meaning}
            </AppText>
            {word.context && <Bubble>{word.context}</Bubble>}
          </>
        ) : (
          <GestureHint />
        )}
      </View>
      <FamilyVoiceCredit utterance={utterance} />
    </>
  );
}

function ProductionFace({word, form, isBack}) {
  const {utterance} = form;
  const prompt = formatPrompt(word, form);
  const isShortScreen = useIsShortScreen();
  useAnnouncement(isBack ? utterance.romanized : prompt);
  if (!isBack) {
    return (
      <View style={styles.texts}>
        <Badge tone="error" icon="microphone" label="Say it in Egyptian" />
        <AppText variant="headline" centered>
          {prompt}
        </AppText>
        <GestureHint />
      </View>
    );
  }
  return (
    <>
      <View style={styles.texts}>
        <AppText variant="lead" centered>
          {prompt}
        </AppText>
        <Divider style={styles.divider} />
        <RomanizedText
          utterance={utterance}
          size={isShortScreen ? 'large' : 'hero'}
        />
        <ScriptDetails
          utterance={utterance}
          formalEquivalent={word.formalEquivalent}
        />
      </View>
      <CardAudio utterance={utterance} />
      <FamilyVoiceCredit utterance={utterance} />
    </>
  );
}

/** Plays `utterance` on mount when autoplay is on. */
function CardAudio({utterance, isSecondary = false}) {
  const isShortScreen = useIsShortScreen();
  useAutoplay(useReferenceClip(utterance));
  return (
    <PlayButton
      utterance={utterance}
      size={isSecondary || isShortScreen ? 'medium' : 'large'}
    />
  );
}

/** Hidden from screen readers, whose users have the buttons below the card. */
function GestureHint() {
  const isLargeText = useIsLargeText();
  return (
    <View aria-hidden style={styles.hint}>
      {!isLargeText && <Icon name="sync" size={14} color="textMuted" />}
      <AppText variant="caption" centered style={styles.hintText}>
        Tap to flip · swipe for the next
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'none',
  },
  divider: {alignSelf: 'center', width: '70%'},
  hint: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xl,
  },
  hintText: {flexShrink: 1},
});
