const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const ANDROID_MAX_TOTAL_BYTES = 6 * 1024 * 1024;

const countBytes = text => new TextEncoder().encode(text).length;

/**
 * Creates an in-memory `storage` adapter. It always enforces Android's limits:
 * a value over 2 MB is written but cannot be read, and a write that takes the
 * total over 6 MB fails.
 *
 * @param {Record<string, string>} [initialItems]
 */
export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  const state = {
    writeDelayMs: 0,
    writeError: null,
    readError: null,
    writeCount: 0,
  };

  async function beginWrite() {
    if (state.writeDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, state.writeDelayMs));
    }
    if (state.writeError) {
      throw state.writeError;
    }
  }

  function countBytesExcept(excludedKey) {
    return [...items]
      .filter(([key]) => key !== excludedKey)
      .reduce((total, [, value]) => total + countBytes(value), 0);
  }

  return {
    async getItem(key) {
      if (state.readError) {
        throw state.readError;
      }
      const value = items.get(key) ?? null;
      if (value !== null && countBytes(value) > ANDROID_MAX_VALUE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key, value) {
      await beginWrite();
      if (countBytesExcept(key) + countBytes(value) > ANDROID_MAX_TOTAL_BYTES) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      items.set(key, value);
      state.writeCount += 1;
    },
    async removeItem(key) {
      await beginWrite();
      items.delete(key);
      state.writeCount += 1;
    },

    /** Delays each later write by `delayMs`. */
    setWriteDelay(delayMs) {
      state.writeDelayMs = delayMs;
    },
    /** Makes writes reject with `error`; null restores them. */
    setWriteError(error) {
      state.writeError = error;
    },
    /** Makes reads reject with `error`; null restores them. */
    setReadError(error) {
      state.readError = error;
    },
    /** Returns the number of completed writes. */
    getWriteCount: () => state.writeCount,
    /** Returns a copy of the stored items, in the shape of `initialItems`. */
    getItems: () => Object.fromEntries(items),
  };
}
