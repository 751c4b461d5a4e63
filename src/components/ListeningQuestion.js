import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {createAnswerOptions} from '../domain/answerOptions';
import {useAdapters} from '../store/AppContext';
import AnswerFeedback, {FEEDBACK_BY_OUTCOME} from './AnswerFeedback';
import AnswerOption from './AnswerOption';
import Button from './Button';
import {useIsLargeText} from './FontScaleContext';
import ListeningPrompt from './ListeningPrompt';
import StepLayout from './StepLayout';
import useIsShortScreen from './useIsShortScreen';

/** @param {{pickedWord: import('../domain/types').Word | null} | null} answer */
function getOptionStatus(option, word, answer) {
  if (answer === null) {
    return 'open';
  }
  if (option === word) {
    return 'correct';
  }
  return option === answer.pickedWord ? 'wrong' : 'unpicked';
}

function getOutcome({pickedWord}, word) {
  if (pickedWord === null) {
    return 'unsure';
  }
  return pickedWord === word ? 'correct' : 'wrong';
}

/**
 * Plays a word and offers four meanings.
 * @param {object} props
 * @param {import('../domain/course').Course} props.course The source of the distractors.
 * @param {import('../domain/types').Word} props.word
 * @param {import('../domain/wordForms').WordForm} props.form
 * @param {(isCorrect: boolean) => void} [props.onPick]
 * @param {(isCorrect: boolean) => void} props.onContinue
 * @param {() => void} [props.onReveal] Replaces "Not sure", which counts as a miss, with "Reveal".
 */
export default function ListeningQuestion({
  course,
  word,
  form,
  onPick,
  onContinue,
  onReveal,
}) {
  const {haptics} = useAdapters();
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsLargeText() || isShortScreen;
  const [options] = useState(() =>
    createAnswerOptions(course, word, Math.random),
  );
  const [answer, setAnswer] = useState(null);
  const outcome = answer && getOutcome(answer, word);

  function pickOption(option) {
    setAnswer({pickedWord: option});
    if (option === word) {
      haptics.signalSuccess();
    } else {
      haptics.signalError();
    }
    onPick?.(option === word);
  }

  const footer = outcome ? (
    <AnswerFeedback
      word={word}
      form={form}
      outcome={outcome}
      onContinue={() => onContinue(outcome === 'correct')}
    />
  ) : (
    <Button
      kind="secondary"
      label={onReveal ? 'Reveal' : 'Not sure'}
      onPress={onReveal ?? (() => setAnswer({pickedWord: null}))}
    />
  );

  return (
    <StepLayout
      phase={outcome ?? 'question'}
      footer={footer}
      footerTone={FEEDBACK_BY_OUTCOME[outcome]?.tone}>
      <ListeningPrompt utterance={form.utterance} compact={isCompact} />
      <View
        role="group"
        aria-label="Meanings"
        style={isCompact ? styles.compactOptions : styles.options}>
        {options.map(option => (
          <AnswerOption
            key={option.id}
            label={option.english}
            status={getOptionStatus(option, word, answer)}
            compact={isCompact}
            onPress={() => pickOption(option)}
          />
        ))}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.md},
  compactOptions: {gap: spacing.sm},
});
