import AsyncStorage from '@react-native-async-storage/async-storage';

/** iOS moves a shorter value into its index file, in two steps that a kill can split. */
const MINIMUM_VALUE_LENGTH = 1025;
const INDEX_FLUSH_KEY = 'bolbol.indexFlush';

/**
 * Creates the key-value store of JSON texts, which it may pad with spaces.
 * Android allows about 2 MB a value and 6 MB in total.
 */
export function createStorage() {
  const readErrorsByKey = new Map();
  let hasFailedWrite = false;

  /** After a failed read, iOS reports the key as absent until the app restarts. */
  async function getItem(key) {
    const value = await AsyncStorage.getItem(key).catch(error => {
      readErrorsByKey.set(key, error);
      throw error;
    });
    if (value === null && readErrorsByKey.has(key)) {
      throw readErrorsByKey.get(key);
    }
    return value;
  }

  /** iOS does not repeat a failed write of its index, but writing any short value does. */
  async function setItem(key, value) {
    try {
      await AsyncStorage.setItem(key, value.padEnd(MINIMUM_VALUE_LENGTH));
      if (hasFailedWrite) {
        await AsyncStorage.setItem(INDEX_FLUSH_KEY, '1');
        hasFailedWrite = false;
      }
    } catch (error) {
      hasFailedWrite = true;
      throw error;
    }
  }

  async function removeItem(key) {
    await AsyncStorage.removeItem(key);
    readErrorsByKey.delete(key);
  }

  return {getItem, setItem, removeItem};
}
