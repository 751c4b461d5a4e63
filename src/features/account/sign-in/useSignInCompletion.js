import {useNavigation} from '@react-navigation/native';

import {useAppStore} from '../../../store/AppContext';

/** Returns the function that leaves the sign-in screens for Home. */
export function useSignInCompletion() {
  const navigation = useNavigation();
  const hasProfile = useAppStore(state => state.hasProfile);

  return function completeSignIn() {
    // A first profile replaces the whole stack, which opens Home by itself.
    if (hasProfile && navigation.isFocused()) {
      navigation.popTo('Home');
    }
  };
}
