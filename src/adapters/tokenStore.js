import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
const STORE_OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

/** Creates the store of the session token. On iOS the token can outlive a reinstall. */
export function createTokenStore() {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
    setToken: token =>
      SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
  };
}
