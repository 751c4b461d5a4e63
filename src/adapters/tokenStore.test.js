import * as SecureStore from 'expo-secure-store';

import {createTokenStore} from './tokenStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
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

test('getToken reports a token that Android cannot decrypt as absent', async () => {
  SecureStore.getItemAsync.mockRejectedValue({code: 'ERR_DECRYPT'});

  expect(await createTokenStore().getToken()).toBeNull();
});

test('getToken rejects while an iPhone is locked', async () => {
  const error = {code: 'ERR_KEY_CHAIN'};
  SecureStore.getItemAsync.mockRejectedValue(error);

  await expect(createTokenStore().getToken()).rejects.toBe(error);
});
