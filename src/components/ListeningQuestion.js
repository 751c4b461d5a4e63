import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import {createAnswerOptions} from '../domain/answerOptions';
import {useAdapters} from '../store/AppContext';
import AnswerFeedback from './AnswerFeedback';
import AnswerOption from './AnswerOption';
import Button from './Button';
import ListeningPrompt from './ListeningPrompt';
import StepLayout from './StepLayout';
import useIsShortScreen from './useIsShortScreen';

function getOptionStatus(option, word, pickedWord) {
  if (pickedWord === null) {
    return 'open';
  }
  if (option === word) {
    return 'correct';
  }
  return option === pickedWord ? 'wrong' : 'unpicked';
}

/**
 * Plays a word and offers four meanings.
 * @param {object} props
 * @param {import('../domain/course').Course} props.course The source of the distractors.
 * @param {import('../domain/types').Word} props.word
 * @param {import('../domain/wordForms').WordForm} props.form
 * @param {(isCorrect: boolean) => void} [props.onPick]
 * @param {(isCorrect: boolean) => void} props.onContinue
 * @param {() => void} [props.onReveal] Offers "Reveal" as the alternative to a pick.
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
  const [options] = useState(() =>
    createAnswerOptions(course, word, Math.random),
  );
  const [pickedWord, setPickedWord] = useState(null);
  const isAnswered = pickedWord !== null;
  const isCorrect = pickedWord === word;
  const feedbackTone = isCorrect ? 'success' : 'error';

  function pickOption(option) {
    setPickedWord(option);
    if (option === word) {
      haptics.signalSuccess();
    } else {
      haptics.signalError();
    }
    onPick?.(option === word);
  }

  const footer = isAnswered ? (
    <AnswerFeedback
      word={word}
      form={form}
      isCorrect={isCorrect}
      onContinue={() => onContinue(isCorrect)}
    />
  ) : (
    onReveal && <Button kind="secondary" label="Reveal" onPress={onReveal} />
  );

  return (
    <StepLayout
      phase={isAnswered ? 'feedback' : 'question'}
      footer={footer}
      footerTone={isAnswered ? feedbackTone : undefined}>
      <ListeningPrompt utterance={form.utterance} compact={isShortScreen} />
      <View
        role="group"
        aria-label="Meanings"
        style={isShortScreen ? styles.compactOptions : styles.options}>
        {options.map(option => (
          <AnswerOption
            key={option.id}
            label={option.english}
            status={getOptionStatus(option, word, pickedWord)}
            compact={isShortScreen}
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
