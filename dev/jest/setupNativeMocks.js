import 'react-native-gesture-handler/jestSetup';
import {Dimensions} from 'react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

setUpTests();

// The preset's window has 200% text, which selects the large-text layouts.
const PHONE_METRICS = {width: 390, height: 844, scale: 3, fontScale: 1};
Dimensions.set({window: PHONE_METRICS, screen: PHONE_METRICS});
