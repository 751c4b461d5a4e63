import AsyncStorage from '@react-native-async-storage/async-storage';

/** Creates the key-value store. Android allows about 2 MB a value and 6 MB in total. */
export function createStorage() {
  return {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: key => AsyncStorage.removeItem(key),
  };
}
