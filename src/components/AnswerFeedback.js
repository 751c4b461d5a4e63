import {View} from 'react-native';

import {tones} from '../config/theme';
import AppText from './AppText';
import Button from './Button';
import {formatPrompt} from './formatText';
import RomanizedText from './RomanizedText';
import useAnnouncement from './useAnnouncement';

export const FEEDBACK_BY_OUTCOME = {
  correct: {
    tone: 'success',
    buttonKind: 'success',
    title: 'ṣaḥḥ! That’s right.',
  },
  wrong: {tone: 'error', buttonKind: 'danger', title: 'Not quite.'},
  unsure: {tone: 'hint', buttonKind: 'selected', title: 'No problem.'},
};

/**
 * The footer of an answered listening question.
 * @param {object} props
 * @param {import('../domain/types').Word} props.word
 * @param {import('../domain/wordForms').WordForm} props.form
 * @param {keyof typeof FEEDBACK_BY_OUTCOME} props.outcome
 * @param {() => void} props.onContinue
 */
export default function AnswerFeedback({word, form, outcome, onContinue}) {
  const {tone, buttonKind, title} = FEEDBACK_BY_OUTCOME[outcome];
  const meaning = `means “${formatPrompt(word, form)}”`;
  useAnnouncement(`${title} It ${meaning}`);

  return (
    <>
      <View accessible>
        <AppText
          variant="heading"
          color={tones[tone].text}
          maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText>
          <RomanizedText utterance={form.utterance} size="inline" /> {meaning}
        </AppText>
      </View>
      <Button kind={buttonKind} label="Continue" onPress={onContinue} />
    </>
  );
}
