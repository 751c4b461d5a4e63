import {selectWordForm} from '../domain/wordForms';
import {useAppStore} from '../store/AppContext';
import FamilyVoiceCredit from './FamilyVoiceCredit';
import WordRow from './WordRow';

/**
 * A word in the summary of a lesson or review, with its family voice named.
 * @param {object} props
 * @param {import('../domain/types').Word} props.word
 * @param {import('../domain/types').Strength} [props.strength]
 */
export default function SummaryWordRow({word, strength}) {
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  const {utterance} = selectWordForm(word, speakerForm);
  return (
    <WordRow word={word} strength={strength}>
      <FamilyVoiceCredit inline utterance={utterance} />
    </WordRow>
  );
}
