import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button, Platform} from 'react-native';

import {TimePicker} from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

const renderValue = onPress => <Button title="Change time" onPress={onPress} />;

/** Opens the system picker and returns the props that it received. */
function openPicker(props) {
  render(
    <TimePicker
      label="Reminder time"
      colorScheme="light"
      renderValue={renderValue}
      {...props}
    />,
  );
  if (Platform.OS === 'ios') {
    return screen.getByLabelText('Reminder time').props;
  }
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the system picker opens at the value', () => {
  const {value} = openPicker({value: '19:05'});

  expect([value.getHours(), value.getMinutes()]).toEqual([19, 5]);
});

test('onChange gets the picked time as HH:mm', () => {
  const onChange = jest.fn();
  const {onValueChange} = openPicker({value: '19:05', onChange});

  onValueChange({}, new Date(2025, 0, 15, 7, 30));

  expect(onChange).toHaveBeenCalledWith('07:30');
});
