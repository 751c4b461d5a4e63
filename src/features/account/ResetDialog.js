import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import {RESET_KEYWORD, resetKeywordSchema} from '../../domain/accountInputs';
import FormField from './FormField';

/**
 * A Dialog that confirms only once "RESET" is typed. Other props go to Dialog.
 * @param {object} props
 * @param {string} props.confirmLabel
 * @param {() => void} props.onConfirm Called after `onClose`.
 * @param {() => void} props.onClose
 */
export default function ResetDialog({
  confirmLabel,
  onConfirm,
  onClose,
  ...dialogProps
}) {
  const {control, formState, reset} = useForm({
    resolver: zodResolver(resetKeywordSchema),
    defaultValues: {keyword: ''},
  });

  function handleClose() {
    reset();
    onClose();
  }

  function handleConfirm() {
    handleClose();
    onConfirm();
  }

  return (
    <Dialog
      tone="error"
      actions={
        <Button
          kind="danger"
          label={confirmLabel}
          disabled={!formState.isValid}
          onPress={handleConfirm}
        />
      }
      onClose={handleClose}
      {...dialogProps}>
      <FormField
        control={control}
        name="keyword"
        label={`Type ${RESET_KEYWORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
      />
    </Dialog>
  );
}
