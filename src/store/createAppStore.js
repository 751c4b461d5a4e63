import {createStore} from 'zustand/vanilla';
import {createServices} from '../services/createServices';
import {createAccountSlice} from './accountSlice';
import {createBackgroundBackupSlice} from './backgroundBackupSlice';
import {createBackupSlice} from './backupSlice';
import {createCourseSlice} from './courseSlice';
import {createDownloadSlice} from './downloadSlice';
import {createLearningSlice} from './learningSlice';
import {createLifecycleSlice} from './lifecycleSlice';
import {createPlaybackSlice} from './playbackSlice';
import {createRecordingSlice} from './recordingSlice';
import {createRecordSlice} from './recordSlice';
import {createSettingsSlice} from './settingsSlice';

/**
 * @typedef {object} SliceContext
 * @property {Function} set Zustand's `set`.
 * @property {Function} get Zustand's `get`.
 * @property {object} adapters
 * @property {ReturnType<typeof createServices>} services
 */

export function createAppStore(adapters) {
  const services = createServices(adapters);
  return createStore((set, get) => {
    const context = {set, get, adapters, services};
    return {
      ...createLifecycleSlice(context),
      ...createRecordSlice(context),
      ...createCourseSlice(context),
      ...createDownloadSlice(context),
      ...createLearningSlice(context),
      ...createSettingsSlice(context),
      ...createPlaybackSlice(context),
      ...createRecordingSlice(context),
      ...createAccountSlice(context),
      ...createBackupSlice(context),
      ...createBackgroundBackupSlice(context),
    };
  });
}
