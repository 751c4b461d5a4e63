import {Linking} from 'react-native';

/** Creates the link to the app's page in the system settings. */
export function createSystemSettings() {
  return {open: () => Linking.openSettings()};
}
