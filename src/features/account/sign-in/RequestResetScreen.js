import Button from '../../../components/Button';
import {resetRequestSchema} from '../../../domain/accountInputs';
import {useAppStore} from '../../../store/AppContext';
import EmailField from './EmailField';
import FormScreen from './FormScreen';
import {useAccountForm} from './useAccountForm';

export default function RequestResetScreen({navigation, route}) {
  const requestPasswordReset = useAppStore(state => state.requestPasswordReset);
  const form = useAccountForm({
    schema: resetRequestSchema,
    defaultValues: {email: route.params.email},
    async onSubmit({email}) {
      await requestPasswordReset(email);
      if (navigation.isFocused()) {
        openNewPassword({email});
      }
    },
  });

  function openNewPassword({email}) {
    navigation.navigate('NewPassword', {email});
  }

  return (
    <FormScreen
      title="Reset password"
      introduction="It happens! We’ll email you a code so you can choose a new one."
      form={form}
      submitLabel="Send code">
      <EmailField
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button
        compact
        kind="text"
        label="I already have a code"
        onPress={() => form.handleSubmit(openNewPassword)()}
      />
    </FormScreen>
  );
}
