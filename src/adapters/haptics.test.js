import * as Haptics from 'expo-haptics';
import {Platform} from 'react-native';

import {createHaptics} from './haptics';

jest.mock('expo-haptics', () => {
  const rejectFeedback = () => Promise.reject(new Error('no haptics engine'));
  return {
    ...jest.requireActual('expo-haptics'),
    notificationAsync: jest.fn(rejectFeedback),
    selectionAsync: jest.fn(rejectFeedback),
    performAndroidHapticsAsync: jest.fn(rejectFeedback),
  };
});

test.each([
  ['signalSuccess', [Haptics.notificationAsync, 'success'], 'confirm'],
  ['signalError', [Haptics.notificationAsync, 'error'], 'reject'],
  ['signalSelection', [Haptics.selectionAsync], 'clock-tick'],
])(
  "%s requests the platform's feedback and ignores a failure",
  async (methodName, iosCall, androidType) => {
    const [expectedFunction, ...expectedArguments] = Platform.select({
      ios: iosCall,
      android: [Haptics.performAndroidHapticsAsync, androidType],
    });

    await createHaptics()[methodName]();

    expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
  },
);
