import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
const STORE_OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

/** Android rejects each read of a value that its keystore cannot decrypt, until a sign-in replaces it. */
async function getToken() {
  try {
    return await SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS);
  } catch (error) {
    if (error.code === 'ERR_DECRYPT') {
      return null;
    }
    throw error;
  }
}

/** Creates the store of the session token. On iOS the token can outlive a reinstall. */
export function createTokenStore() {
  return {
    getToken,
    setToken: token =>
      SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
  };
}
