/**
 * @typedef {object} Fault
 * @property {number} writeNumber Counted from 1, across storage and files.
 * @property {'failure' | 'kill_before' | 'kill_after'} kind
 */

const WRITE_METHOD_NAMES = {
  storage: ['setItem', 'removeItem'],
  fileSystem: ['writeText', 'removeFile'],
};

const waitForever = () => new Promise(() => {});

/**
 * Wraps `adapters` so that one write fails, or so that the app dies just before
 * or after it. A killed app's writes never settle and never take effect.
 *
 * @param {object} adapters
 * @param {Fault | null} fault Null only counts the writes.
 */
export function createFaultInjector(adapters, fault) {
  const state = {writeCount: 0, isKilled: false};

  async function interceptWrite(write) {
    if (state.isKilled) {
      return waitForever();
    }
    state.writeCount += 1;
    if (state.writeCount !== fault?.writeNumber) {
      return write();
    }
    if (fault.kind === 'failure') {
      throw new Error(`write ${state.writeCount}: injected failure`);
    }
    state.isKilled = true;
    if (fault.kind === 'kill_after') {
      await write();
    }
    return waitForever();
  }

  const faultyAdapters = {...adapters};
  for (const [adapterName, methodNames] of Object.entries(WRITE_METHOD_NAMES)) {
    const adapter = adapters[adapterName];
    faultyAdapters[adapterName] = {...adapter};
    for (const name of methodNames) {
      faultyAdapters[adapterName][name] = (...args) =>
        interceptWrite(() => adapter[name](...args));
    }
  }
  return {adapters: faultyAdapters, state};
}
