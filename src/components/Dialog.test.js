import {render, screen, userEvent} from '@testing-library/react-native';

import Button from './Button';
import Dialog from './Dialog';

function renderDialog({visible = true, loading = false} = {}) {
  const onClose = jest.fn();
  const onConfirm = jest.fn();
  render(
    <Dialog
      visible={visible}
      title="Reset this word?"
      onClose={onClose}
      actions={<Button label="Reset" loading={loading} onPress={onConfirm} />}
    />,
  );
  return {onClose, onConfirm};
}

test('Dialog renders nothing while it is not visible', () => {
  renderDialog({visible: false});

  expect(screen.queryByText('Reset this word?')).toBeNull();
});

test('Dialog calls onClose and not the action on Cancel', async () => {
  const {onClose, onConfirm} = renderDialog();

  await userEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('Dialog calls the pressed action', async () => {
  const {onConfirm} = renderDialog();

  await userEvent.press(screen.getByRole('button', {name: 'Reset'}));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('Dialog ignores a press on a loading action', async () => {
  const {onConfirm} = renderDialog({loading: true});

  await userEvent.press(screen.getByRole('button', {name: 'Reset'}));

  expect(onConfirm).not.toHaveBeenCalled();
});
