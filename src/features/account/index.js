import BackupChoiceScreen from './backup/BackupChoiceScreen';
import UnreadableHistoryScreen from './backup/UnreadableHistoryScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import CreateAccountScreen from './sign-in/CreateAccountScreen';
import NewPasswordScreen from './sign-in/NewPasswordScreen';
import RequestResetScreen from './sign-in/RequestResetScreen';
import SignInScreen from './sign-in/SignInScreen';

export {default as AccountRows} from './AccountRows';
export {default as BackupNotice} from './backup/BackupNotice';
export {default as ResetRows} from './ResetRows';

/** These also exist before the learner has a profile. */
export const signInScreens = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'CreateAccount', component: CreateAccountScreen},
  {name: 'RequestReset', component: RequestResetScreen},
  {name: 'NewPassword', component: NewPasswordScreen},
];

export const accountScreens = [
  {name: 'BackupChoice', component: BackupChoiceScreen},
  {name: 'UnreadableHistory', component: UnreadableHistoryScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
];
