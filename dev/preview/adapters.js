import {AudioModule} from 'expo-audio';
import {createAudioPlayer} from '../../src/adapters/audioPlayer';
import {createAudioRecorder} from '../../src/adapters/audioRecorder';
import {createAudioSession} from '../../src/adapters/audioSession';
import {createKeepAwake} from '../../src/adapters/keepAwake';
import {createLifecycle} from '../../src/adapters/lifecycle';
import {createNetwork} from '../../src/adapters/network';
import {createStorage} from '../../src/adapters/storage';
import {createFakeApi} from '../fakeApi';
import {
  createFakeHaptics,
  createFakeNotifications,
  createFakeSystemSettings,
} from '../fakes';
import {loadBrowserFileSystem} from './fileSystem';
import {BrowserTimePicker} from './TimePicker';
import {browserTokenStore} from './tokenStore';

const PHONE_INSETS = {top: 47, right: 0, bottom: 34, left: 0};

/**
 * Loads the phone's adapters where a browser supports them, and stand-ins for
 * the rest.
 *
 * @param {object} settings
 * @param {string} settings.apiUrl The server's URL, or "fake" for the in-memory API.
 * @param {number} settings.fontScale Stands in for the system's text size.
 */
export async function loadPreviewAdapters({apiUrl, fontScale}) {
  const lifecycle = createLifecycle();
  const audioSession = createAudioSession();
  const audioPlayer = createAudioPlayer({audioSession, lifecycle});

  return {
    storage: createStorage(),
    audioPlayer,
    audioRecorder: createAudioRecorder({
      audioSession,
      audioPlayer,
      lifecycle,
      NativeRecorder: AudioModule.AudioRecorderWeb,
    }),
    network: createNetwork(),
    lifecycle,
    keepAwake: createKeepAwake(),
    transport:
      apiUrl === 'fake'
        ? createFakeApi().transport
        : {baseUrl: apiUrl, WebSocket},

    fileSystem: await loadBrowserFileSystem(),
    tokenStore: browserTokenStore,
    notifications: createFakeNotifications(),
    haptics: createFakeHaptics(),
    systemSettings: createFakeSystemSettings(),
    TimePicker: BrowserTimePicker,
    safeAreaInsets: PHONE_INSETS,
    fontScale,
  };
}
