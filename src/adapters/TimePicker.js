import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {Platform} from 'react-native';

/** Puts an `HH:mm` time on a fixed date, since today may skip that hour for daylight saving. */
function parseTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2025, 0, 15, hours, minutes);
}

/**
 * Shows a time and lets the user change it with the system picker.
 *
 * @param {object} props
 * @param {string} props.value The time as `HH:mm`.
 * @param {(value: string) => void} props.onChange
 * @param {string} props.label The accessibility label of the iOS control.
 * @param {'light' | 'dark'} props.colorScheme
 * @param {(onPress: () => void) => import('react').ReactNode} props.renderValue
 *   Draws the control on Android, where the picker is a dialog.
 */
export function TimePicker({value, onChange, label, colorScheme, renderValue}) {
  const pickerProps = {
    mode: 'time',
    value: parseTime(value),
    onValueChange: (_event, date) => onChange(dayjs(date).format('HH:mm')),
  };

  if (Platform.OS === 'android') {
    return renderValue(() => DateTimePickerAndroid.open(pickerProps));
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant={colorScheme}
    />
  );
}
