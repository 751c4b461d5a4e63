import ChipGroup from '../../components/ChipGroup';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import {useAppStore} from '../../store/AppContext';

const SPEAKER_OPTIONS = [
  {value: 'man', label: 'A man'},
  {value: 'woman', label: 'A woman'},
];

export default function WordRows() {
  const settings = useAppStore(state => state.record.settings);
  const updateSettings = useAppStore(state => state.updateSettings);

  return (
    <ListGroup>
      <ListRow
        icon="account-voice"
        title="I speak as"
        trailing={
          <ChipGroup
            compact
            label="I speak as"
            options={SPEAKER_OPTIONS}
            value={settings.speakerForm}
            onChange={speakerForm => updateSettings({speakerForm})}
          />
        }
      />
      <SwitchRow
        icon="abjad-arabic"
        title="Show Arabic script"
        subtitle="And the formal Arabic word"
        value={settings.showArabicScript}
        onChange={showArabicScript => updateSettings({showArabicScript})}
      />
    </ListGroup>
  );
}
