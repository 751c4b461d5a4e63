import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {INVALID_EMAIL_MESSAGE} from '../../../domain/accountInputs';
import {describeError} from '../describeError';
import {useExclusiveTask} from '../useExclusiveTask';

/** The server errors that belong to one field, by error code. */
const FIELD_ERRORS = {
  invalid_email: {name: 'email', message: INVALID_EMAIL_MESSAGE},
  email_taken: {
    name: 'email',
    message: 'This email already has an account. Sign in instead.',
  },
  invalid_credentials: {
    name: 'password',
    message: 'That’s the wrong password for this email',
  },
  invalid_reset_code: {
    name: 'code',
    message: 'That code is wrong or has expired. Check it, or send a new one.',
  },
};

/**
 * A form whose `submit` validates, calls `onSubmit` once at a time, and shows
 * a rejection beside its field or as `serverError`.
 *
 * @param {object} options
 * @param {import('zod').ZodType} options.schema
 * @param {Record<string, string>} options.defaultValues
 * @param {(values: object) => Promise<void>} options.onSubmit Receives the parsed values.
 */
export function useAccountForm({schema, defaultValues, onSubmit}) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const {isPending, runTask} = useExclusiveTask();

  function showError(error) {
    const fieldError = FIELD_ERRORS[error.code];
    if (fieldError && fieldError.name in defaultValues) {
      const {name, message} = fieldError;
      form.setError(name, {message}, {shouldFocus: true});
    } else {
      form.setError('root.server', {description: describeError(error)});
    }
  }

  const validateAndSend = form.handleSubmit(values => {
    Keyboard.dismiss();
    return onSubmit(values).catch(showError);
  });

  return {
    control: form.control,
    getValues: form.getValues,
    handleSubmit: form.handleSubmit,
    setFocus: form.setFocus,
    serverError: form.formState.errors.root?.server?.description,
    isSubmitting: isPending,
    submit: () => runTask(validateAndSend),
  };
}
