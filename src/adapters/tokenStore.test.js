import * as SecureStore from 'expo-secure-store';

import {createTokenStore} from './tokenStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

test('setToken keeps the token out of device backups', async () => {
  await createTokenStore().setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'sessionToken',
    'token',
    {
      keychainAccessible: 'this-device-only',
    },
  );
});
