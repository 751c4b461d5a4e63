import {View} from 'react-native';

import AppText from './AppText';
import Button from './Button';
import {formatPrompt} from './formatText';
import RomanizedText from './RomanizedText';
import useAnnouncement from './useAnnouncement';

/**
 * The footer of an answered listening question.
 * @param {object} props
 * @param {import('../domain/types').Word} props.word
 * @param {import('../domain/wordForms').WordForm} props.form
 * @param {boolean} props.isCorrect
 * @param {() => void} props.onContinue
 */
export default function AnswerFeedback({word, form, isCorrect, onContinue}) {
  const meaning = `means “${formatPrompt(word, form)}”`;
  useAnnouncement(isCorrect ? 'That’s right.' : `Not quite. It ${meaning}`);

  return (
    <>
      <View accessible>
        <AppText
          variant="heading"
          color={isCorrect ? 'successText' : 'errorText'}
          maxFontSizeMultiplier={1.5}>
          {isCorrect ? 'ṣaḥḥ! That’s right.' : 'Not quite.'}
        </AppText>
        <AppText>
          <RomanizedText utterance={form.utterance} size="inline" /> {meaning}
        </AppText>
      </View>
      <Button
        kind={isCorrect ? 'success' : 'danger'}
        label="Continue"
        onPress={onContinue}
      />
    </>
  );
}
