import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import {useTheme} from '../../config/theme';
import {useAdapters} from '../../store/AppContext';

const LABEL = 'Reminder time';

/** @param {{value: string, onChange: (value: string) => void}} props Times are `HH:mm`. */
export default function ReminderTimeRow({value, onChange}) {
  const {TimePicker} = useAdapters();
  const {isDark} = useTheme();

  function renderValue(openPicker) {
    return (
      <Button
        compact
        pill
        kind="secondary"
        label={value}
        aria-label={`${LABEL}, ${value}`}
        onPress={openPicker}
      />
    );
  }

  return (
    <ListRow
      icon="clock-outline"
      title="Time"
      trailing={
        <TimePicker
          label={LABEL}
          value={value}
          colorScheme={isDark ? 'dark' : 'light'}
          renderValue={renderValue}
          onChange={onChange}
        />
      }
    />
  );
}
