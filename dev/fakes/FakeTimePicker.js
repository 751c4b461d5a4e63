import {TextInput} from 'react-native';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/**
 * A text field in place of the system time picker. It calls `onChange` when
 * its text is a complete `HH:mm` time.
 *
 * @param {{value: string, onChange: (value: string) => void, label: string}} props
 */
export function FakeTimePicker({value, onChange, label}) {
  function handleChangeText(text) {
    if (TIME_PATTERN.test(text)) {
      onChange(text);
    }
  }

  return (
    <TextInput
      accessibilityLabel={label}
      value={value}
      onChangeText={handleChangeText}
    />
  );
}
