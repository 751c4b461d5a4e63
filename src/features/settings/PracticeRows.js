import ChipGroup from '../../components/ChipGroup';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import {useAppStore} from '../../store/AppContext';
import ReminderTimeRow from './ReminderTimeRow';

const SPEED_OPTIONS = [
  {value: 0.75, label: '0.75×'},
  {value: 1, label: '1×'},
];

export default function PracticeRows() {
  const settings = useAppStore(state => state.record.settings);
  const updateSettings = useAppStore(state => state.updateSettings);
  const enableReminder = useAppStore(state => state.enableReminder);

  return (
    <ListGroup>
      <SwitchRow
        icon="bell-outline"
        title="Daily reminder"
        subtitle="On days with reviews due"
        value={settings.reminderOn}
        onChange={isOn =>
          isOn ? enableReminder() : updateSettings({reminderOn: false})
        }
      />
      {settings.reminderOn && (
        <ReminderTimeRow
          value={settings.reminderTime}
          onChange={reminderTime => updateSettings({reminderTime})}
        />
      )}
      <SwitchRow
        icon="volume-high"
        title="Autoplay audio"
        value={settings.autoplay}
        onChange={autoplay => updateSettings({autoplay})}
      />
      <ListRow
        icon="speedometer"
        title="Speed"
        trailing={
          <ChipGroup
            compact
            label="Speed"
            options={SPEED_OPTIONS}
            value={settings.playbackRate}
            onChange={playbackRate => updateSettings({playbackRate})}
          />
        }
      />
    </ListGroup>
  );
}
