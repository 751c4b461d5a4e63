import {createFakeAdapters} from '../../dev/fakes';
import {resetDevice} from '../../dev/fakes/libraries/expoAudio/device';
import {createDeviceAdapters} from '.';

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
