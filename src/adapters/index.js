import {API_URL} from '../config/api';
import {createAudioPlayer} from './audioPlayer';
import {createAudioRecorder} from './audioRecorder';
import {createAudioSession} from './audioSession';
import {createFileSystem, deleteFileAtUri} from './fileSystem';
import {createHaptics} from './haptics';
import {createKeepAwake} from './keepAwake';
import {createLifecycle} from './lifecycle';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {createStorage} from './storage';
import {createSystemSettings} from './systemSettings';
import {TimePicker} from './TimePicker';
import {createTokenStore} from './tokenStore';

/** Creates the adapters for a phone. Call it once, since it sets the process's audio mode. */
export function createDeviceAdapters() {
  if (!API_URL) {
    throw new Error(
      'EXPO_PUBLIC_API_URL is not set, expected the server URL; "npm run dev" sets it',
    );
  }
  const lifecycle = createLifecycle();
  const audioSession = createAudioSession();
  const audioPlayer = createAudioPlayer({audioSession, lifecycle});

  return {
    storage: createStorage(),
    tokenStore: createTokenStore(),
    fileSystem: createFileSystem(),
    audioPlayer,
    audioRecorder: createAudioRecorder({
      audioSession,
      audioPlayer,
      lifecycle,
      deleteFile: deleteFileAtUri,
    }),
    notifications: createNotifications(),
    network: createNetwork(),
    lifecycle,
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    systemSettings: createSystemSettings(),
    TimePicker,
    transport: {baseUrl: API_URL, WebSocket},
  };
}
