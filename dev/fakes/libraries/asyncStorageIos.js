const INLINE_VALUE_LENGTH = 1024;

/**
 * Reproduces AsyncStorage on iOS. An index file holds each short value, and
 * null for a long one, which has its own file. `index` is its copy in memory.
 */
export function createFakeIosAsyncStorage() {
  const files = new Map();
  let storedIndex = new Map();
  let index = new Map();
  const errors = {fileRead: null, indexWrite: null};

  function writeIndex() {
    if (errors.indexWrite) {
      throw errors.indexWrite;
    }
    storedIndex = new Map(index);
  }

  return {
    async getItem(key) {
      if (index.get(key) !== null) {
        return index.get(key) ?? null;
      }
      if (errors.fileRead) {
        index.delete(key);
        throw errors.fileRead;
      }
      return files.get(key) ?? null;
    },
    async setItem(key, value) {
      if (value.length <= INLINE_VALUE_LENGTH) {
        files.delete(key);
        index.set(key, value);
        writeIndex();
        return;
      }
      files.set(key, value);
      if (index.get(key) !== null) {
        index.set(key, null);
        writeIndex();
      }
    },
    async removeItem(key) {
      files.delete(key);
      if (index.delete(key)) {
        writeIndex();
      }
    },

    /** @param {{fileRead?: Error | null, indexWrite?: Error | null}} newErrors */
    setErrors: newErrors => Object.assign(errors, newErrors),
    /** Discards the index in memory, as a new process does. */
    restartProcess() {
      index = new Map(storedIndex);
    },
  };
}
