import {listWordForms} from '../domain/wordForms';
import {useAppStore} from '../store/AppContext';
import AppText from './AppText';
import Button from './Button';
import StateView from './StateView';
import StepLayout from './StepLayout';

/** Stores the `speakerForm` setting, with the two forms of `word` as the example. */
export default function SpeakerFormQuestion({word}) {
  const updateSettings = useAppStore(state => state.updateSettings);
  const forms = listWordForms(word);
  const examples = forms
    .map(({person, utterance}) => `a ${person} says ${utterance.romanized}`)
    .join(' and ');

  return (
    <StepLayout
      footer={forms.map(({person}) => (
        <Button
          key={person}
          label={`Speak as a ${person}`}
          onPress={() => updateSettings({speakerForm: person})}
        />
      ))}>
      <StateView
        pose="listening"
        title="Which form is yours?"
        text={`Some words change with the speaker. For “${word.english}”, ${examples}.`}>
        <AppText variant="caption" centered>
          You can change this in Settings.
        </AppText>
      </StateView>
    </StepLayout>
  );
}
