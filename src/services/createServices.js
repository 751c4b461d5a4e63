import {createApiClient} from './apiClient';
import {createAudioCache} from './audioCache';
import {createLogArchive} from './logArchive';
import {createManifestCache} from './manifestCache';
import {createRecordingLibrary} from './recordingLibrary';
import {createRecordRepository} from './recordRepository';

export function createServices({storage, fileSystem, transport}) {
  const apiClient = createApiClient(transport);
  return {
    apiClient,
    audioCache: createAudioCache({fileSystem, apiClient}),
    logArchive: createLogArchive({fileSystem}),
    manifestCache: createManifestCache({storage}),
    recordingLibrary: createRecordingLibrary({fileSystem}),
    recordRepository: createRecordRepository({storage}),
  };
}
