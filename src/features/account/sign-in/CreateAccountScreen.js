import AppText from '../../../components/AppText';
import {showToast} from '../../../components/AppToast';
import {credentialsSchema} from '../../../domain/accountInputs';
import {useAppStore} from '../../../store/AppContext';
import EmailField from './EmailField';
import FormScreen from './FormScreen';
import PasswordField from './PasswordField';
import {useAccountForm} from './useAccountForm';
import {useSignInCompletion} from './useSignInCompletion';

export default function CreateAccountScreen({route}) {
  const createAccount = useAppStore(state => state.createAccount);
  const completeSignIn = useSignInCompletion();
  const form = useAccountForm({
    schema: credentialsSchema,
    defaultValues: {email: route.params?.email ?? '', password: ''},
    async onSubmit(credentials) {
      await createAccount(credentials);
      showToast({title: 'Account created', text: credentials.email});
      completeSignIn();
    },
  });

  return (
    <FormScreen
      title="Create account"
      introduction="An account keeps your progress safe if you lose or change your phone."
      form={form}
      submitLabel="Create account">
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField isNew form={form} />
      <AppText centered variant="caption">
        We only email you to reset your password. Your recordings never leave
        this phone.
      </AppText>
    </FormScreen>
  );
}
