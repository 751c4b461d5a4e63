import {createFakeAdapters} from '../../dev/fakes';
import {resetDevice} from '../../dev/fakes/libraries/expoAudio/device';
import * as apiConfig from '../config/api';
import {createDeviceAdapters} from '.';

jest.mock('../config/api', () => ({
  __esModule: true,
  API_URL: 'http://127.0.0.1:8080',
}));
jest.mock('expo-audio', () => require('../../dev/fakes/libraries/expoAudio'));
jest.mock('expo-notifications', () =>
  require('../../dev/fakes/libraries/expoNotifications'),
);
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

// React Native defines this global, and Jest's environment does not.
global.WebSocket = jest.fn();

const listMethodPaths = adapters =>
  Object.entries(adapters).flatMap(([adapterName, adapter]) =>
    Object.keys(adapter).map(methodName => `${adapterName}.${methodName}`),
  );

test('the fakes have every method of the device adapters', () => {
  jest.useFakeTimers();
  resetDevice();

  const devicePaths = listMethodPaths(createDeviceAdapters());

  expect(listMethodPaths(createFakeAdapters())).toEqual(
    expect.arrayContaining(devicePaths),
  );
});

test('createDeviceAdapters names the variable when the API URL is missing', () => {
  const property = jest.replaceProperty(apiConfig, 'API_URL', undefined);

  expect(createDeviceAdapters).toThrow('EXPO_PUBLIC_API_URL is not set');

  property.restore();
});
