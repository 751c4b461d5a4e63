import {createFakeApi} from '../fakeApi';
import {createFakeAudioPlayer} from './audioPlayer';
import {createFakeAudioRecorder} from './audioRecorder';
import {FakeTimePicker} from './FakeTimePicker';
import {createFakeFileSystem} from './fileSystem';
import {createFakeHaptics} from './haptics';
import {createFakeKeepAwake} from './keepAwake';
import {createFakeLifecycle} from './lifecycle';
import {createFakeNetwork} from './network';
import {createFakeNotifications} from './notifications';
import {createFakeStorage} from './storage';
import {createFakeSystemSettings} from './systemSettings';
import {createFakeTokenStore} from './tokenStore';

export {
  createFakeAudioPlayer,
  createFakeAudioRecorder,
  createFakeFileSystem,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLifecycle,
  createFakeNetwork,
  createFakeNotifications,
  createFakeStorage,
  createFakeSystemSettings,
  createFakeTokenStore,
  FakeTimePicker,
};

/**
 * Creates an in-memory fake of every adapter. Each fake lists its test controls
 * after the adapter's methods. To simulate a relaunch, pass the `storage`,
 * `fileSystem` and `tokenStore` of an earlier call in `overrides`.
 *
 * @param {object} [overrides] Adapters to use in place of new fakes.
 */
export function createFakeAdapters(overrides = {}) {
  const {
    fileSystem = createFakeFileSystem(),
    lifecycle = createFakeLifecycle(),
    audioPlayer = createFakeAudioPlayer({fileSystem, lifecycle}),
  } = overrides;
  return {
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    fileSystem,
    audioPlayer,
    audioRecorder: createFakeAudioRecorder({
      fileSystem,
      lifecycle,
      audioPlayer,
    }),
    notifications: createFakeNotifications(),
    network: createFakeNetwork(),
    lifecycle,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    systemSettings: createFakeSystemSettings(),
    TimePicker: FakeTimePicker,
    transport: createFakeApi().transport,
    ...overrides,
  };
}
