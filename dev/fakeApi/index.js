export {createAudioFields, getAudioBytes} from './audio';
export {createFakeCourse, createFakeManifest} from './course';
export {createFakeApi} from './fakeApi';
export {
  buildManifest,
  createDialogue,
  createInflectedForm,
  createWord,
} from './manifestBuilders';
