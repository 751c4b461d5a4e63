import {listWordForms} from '../domain/wordForms';
import ChipGroup from './ChipGroup';
import {formatPerson} from './formatText';

/**
 * Chooses among the forms of `word`. It renders nothing for a word with one form.
 * @param {object} props
 * @param {import('../domain/types').Word} props.word
 * @param {import('../domain/wordForms').WordForm} props.form The selected one.
 * @param {(form: import('../domain/wordForms').WordForm) => void} props.onChange
 */
export default function WordFormChips({word, form, onChange}) {
  const forms = listWordForms(word);
  if (forms.length === 1) {
    return null;
  }
  return (
    <ChipGroup
      centered
      compact={forms.length > 2}
      label="Form"
      options={forms.map(option => ({
        value: option.person,
        label: formatPerson(option),
      }))}
      value={form.person}
      onChange={person =>
        onChange(forms.find(option => option.person === person))
      }
    />
  );
}
