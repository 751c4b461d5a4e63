import {showToast} from '../../../components/AppToast';
import Button from '../../../components/Button';
import {
  newPasswordSchema,
  RESET_CODE_LENGTH,
} from '../../../domain/accountInputs';
import {useAppStore} from '../../../store/AppContext';
import FormField from '../FormField';
import {useAccountAction} from '../useAccountAction';
import FormScreen from './FormScreen';
import PasswordField from './PasswordField';
import {useAccountForm} from './useAccountForm';
import {useSignInCompletion} from './useSignInCompletion';

export default function NewPasswordScreen({navigation, route}) {
  const {email} = route.params;
  const requestPasswordReset = useAppStore(state => state.requestPasswordReset);
  const confirmPasswordReset = useAppStore(state => state.confirmPasswordReset);
  const signIn = useAppStore(state => state.signIn);
  const completeSignIn = useSignInCompletion();
  const {isPending: isResending, runAction} = useAccountAction();
  const form = useAccountForm({
    schema: newPasswordSchema,
    defaultValues: {code: '', password: ''},
    async onSubmit({code, password}) {
      await confirmPasswordReset({email, code, password});
      showToast({title: 'Password changed'});
      await signIn({email, password}).then(completeSignIn, returnToSignIn);
    },
  });

  /** The code is used up, so submitting this form again could only fail. */
  function returnToSignIn() {
    if (navigation.isFocused()) {
      navigation.popTo('SignIn');
    }
  }

  async function resendCode() {
    await requestPasswordReset(email);
    showToast({title: 'New code sent', text: 'Use the one in the last email.'});
  }

  return (
    <FormScreen
      title="Check your email"
      introduction={`If ${email} has an account, a code is on its way. It works for 10 minutes.`}
      form={form}
      submitLabel="Change password">
      <FormField
        control={form.control}
        name="code"
        label="Code"
        icon="dialpad"
        placeholder={`${RESET_CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField isNew form={form} label="New password" />
      <Button
        compact
        kind="text"
        label="Send a new code"
        loading={isResending}
        onPress={() => runAction(resendCode)}
      />
    </FormScreen>
  );
}
