import {render, screen, userEvent} from '@testing-library/react-native';
import {loadAsync} from 'expo-font';
import {AccessibilityInfo} from 'react-native';

import {fontSources} from '../config/fontSources';
import TextField from './TextField';

beforeAll(() => loadAsync(fontSources));

test('TextField masks a password', () => {
  render(<TextField label="Password" password />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('TextField unmasks a password on "Show password"', async () => {
  render(<TextField label="Password" password />);

  await userEvent.press(screen.getByRole('button', {name: 'Show password'}));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('TextField shows the error in place of the hint', () => {
  render(<TextField label="Password" hint="8 or more" error="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('8 or more')).toBeNull();
});

test('TextField announces the error', () => {
  render(<TextField label="Email" error="Enter a valid email" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a valid email',
  );
});
