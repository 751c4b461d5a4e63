import {act, render, screen, userEvent} from '@testing-library/react-native';

import AppToast, {showToast} from './AppToast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('AppToast calls onRetry and hides on Retry', async () => {
  const onRetry = jest.fn();
  render(<AppToast />);
  act(() => showToast({tone: 'error', title: 'Backup failed', onRetry}));

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(onRetry).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Backup failed')).toBeNull();
});
