import {MIN_PASSWORD_LENGTH} from '../../../domain/accountInputs';
import FormField from '../FormField';

/**
 * The `password` field, which is the last of its form.
 * @param {object} props
 * @param {ReturnType<import('./useAccountForm').useAccountForm>} props.form
 * @param {string} [props.label]
 * @param {boolean} [props.isNew] Lets a password manager suggest one.
 */
export default function PasswordField({
  form,
  label = 'Password',
  isNew = false,
}) {
  return (
    <FormField
      password
      control={form.control}
      name="password"
      label={label}
      icon="lock-outline"
      hint={isNew ? `${MIN_PASSWORD_LENGTH} or more characters` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      onSubmitEditing={form.submit}
    />
  );
}
