import Button from '../../../components/Button';
import useIsShortScreen from '../../../components/useIsShortScreen';
import {credentialsSchema} from '../../../domain/accountInputs';
import {useAppStore} from '../../../store/AppContext';
import EmailField from './EmailField';
import FormScreen from './FormScreen';
import PasswordField from './PasswordField';
import {useAccountForm} from './useAccountForm';
import {useSignInCompletion} from './useSignInCompletion';

export default function SignInScreen({navigation}) {
  const signIn = useAppStore(state => state.signIn);
  const accountEmail = useAppStore(state => state.record.account?.email);
  const isSessionExpired = useAppStore(state => state.isSessionExpired);
  const isShortScreen = useIsShortScreen();
  const completeSignIn = useSignInCompletion();
  const form = useAccountForm({
    schema: credentialsSchema,
    defaultValues: {email: accountEmail ?? '', password: ''},
    async onSubmit(credentials) {
      await signIn(credentials);
      completeSignIn();
    },
  });

  function getIntroduction() {
    if (isSessionExpired) {
      return 'Please sign in again. Your progress is still on this phone.';
    }
    return isShortScreen
      ? null
      : 'Sign in to back up your progress, or to bring it to this phone.';
  }

  function openWithEmail(routeName) {
    navigation.navigate(routeName, {email: form.getValues('email')});
  }

  return (
    <FormScreen
      title="Sign in"
      introduction={getIntroduction()}
      form={form}
      submitLabel="Sign in">
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} />
      <Button
        compact
        kind="text"
        label="Reset password"
        onPress={() => openWithEmail('RequestReset')}
      />
      <Button
        compact
        kind="secondary"
        icon="account-plus-outline"
        label="Create an account"
        onPress={() => openWithEmail('CreateAccount')}
      />
    </FormScreen>
  );
}
