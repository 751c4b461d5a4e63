import {RECORD_KEY} from '../../src/services/recordRepository';
import {createAppStore} from '../../src/store/createAppStore';
import {createFakeApi, createFakeManifest} from '../fakeApi';
import {createFakeAdapters, createFakeStorage} from '../fakes';
import {parseStoredRecord} from './parseStoredRecord';
import {createRecord, START_MS} from './recordBuilders';

/**
 * Creates the fakes of one phone, and starts Jest's fake timers at `nowMs`.
 *
 * @param {object} [options]
 * @param {import('../../src/domain/types').Manifest} [options.manifest]
 * @param {object} [options.api] A fake API that another device already uses.
 * @param {object | null} [options.record] Options of `createRecord`; null is a fresh install.
 * @param {object} [options.adapters] Replace the default fakes.
 * @param {number} [options.nowMs]
 */
export function createTestDevice({
  manifest = createFakeManifest(),
  api = createFakeApi({manifest}),
  record = {},
  adapters: adapterOverrides,
  nowMs = START_MS,
} = {}) {
  jest.useFakeTimers({now: nowMs});
  const storedItems = record && {
    [RECORD_KEY]: JSON.stringify(createRecord(manifest, record)),
  };
  const adapters = createFakeAdapters({
    storage: createFakeStorage(storedItems ?? {}),
    transport: api.transport,
    ...adapterOverrides,
  });
  return {
    adapters,
    api,
    manifest,
    /** Returns the stored record, or null. */
    readRecord: () => parseStoredRecord(adapters.storage.getItems()),
    setOffline(isOffline) {
      api.setOffline(isOffline);
      adapters.network.setState({isConnected: !isOffline});
    },
  };
}

/** Runs the pending promises and zero-delay timers. */
export async function flushTasks() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Launches the store alone on `device`. A second call is a relaunch. Returns its `getState`. */
export async function launchStore(device) {
  const {getState} = createAppStore(device.adapters);
  getState().loadStoredState();
  getState().subscribeToDevice();
  await flushTasks();
  return getState;
}
