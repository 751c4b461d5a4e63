import AsyncStorage from '@react-native-async-storage/async-storage';

import {createFakeIosAsyncStorage} from '../../dev/fakes/libraries/asyncStorageIos';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

const KEY = 'record';
const LONG_VALUE = JSON.stringify('x'.repeat(2000));
const IO_ERROR = new Error('input/output error');

beforeEach(() => Object.assign(AsyncStorage, createFakeIosAsyncStorage()));

async function failFirstRead(storage) {
  await storage.setItem(KEY, LONG_VALUE);
  AsyncStorage.setErrors({fileRead: IO_ERROR});
  await storage.getItem(KEY).catch(() => {});
  AsyncStorage.setErrors({fileRead: null});
}

test('getItem does not report a key as absent after its read has failed', async () => {
  const storage = createStorage();

  await failFirstRead(storage);

  await expect(storage.getItem(KEY)).rejects.toBe(IO_ERROR);
});

test('getItem reports an unreadable key as absent once it is removed', async () => {
  const storage = createStorage();
  await failFirstRead(storage);

  await storage.removeItem(KEY);

  expect(await storage.getItem(KEY)).toBeNull();
});

test('a setItem that is repeated after a failed index write is durable', async () => {
  const storage = createStorage();
  AsyncStorage.setErrors({indexWrite: IO_ERROR});
  await storage.setItem(KEY, LONG_VALUE).catch(() => {});
  AsyncStorage.setErrors({indexWrite: null});

  await storage.setItem(KEY, LONG_VALUE);

  AsyncStorage.restartProcess();
  expect(await createStorage().getItem(KEY)).toBe(LONG_VALUE);
});

test('a short value replaces a long one without an index write', async () => {
  const storage = createStorage();
  await storage.setItem(KEY, LONG_VALUE);
  AsyncStorage.setErrors({indexWrite: IO_ERROR});

  await storage.setItem(KEY, '{"count":1}');

  AsyncStorage.restartProcess();
  expect(JSON.parse(await createStorage().getItem(KEY))).toEqual({count: 1});
});
