import {getAudioBytes} from './audio';
import {hashText} from './hash';
import {
  createCaptivePortalResponse,
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
} from './responses';

const AUDIO_KEY_PATTERN = /[0-9a-f]{32}\.mp3/g;

/** Creates the published course and its routes. */
export function createContentService() {
  const audioKeys = new Set();
  const corruptionsByAudioKey = new Map();
  let manifestResponse = null;

  /** Accepts any JSON value, so that a test can publish an invalid manifest. */
  function publishManifest(manifest) {
    const json = JSON.stringify(manifest);
    manifestResponse = createJsonResponse(200, manifest, {
      etag: `"${hashText(json)}"`,
    });
    json.match(AUDIO_KEY_PATTERN)?.forEach(audioKey => audioKeys.add(audioKey));
  }

  function getManifest({headers}) {
    if (!manifestResponse) {
      return createErrorResponse('unavailable');
    }
    const isCurrent =
      headers['if-none-match'] === manifestResponse.headers.etag;
    return isCurrent ? createEmptyResponse(304) : manifestResponse;
  }

  function getAudio({path}) {
    const audioKey = path.split('/').pop();
    if (!audioKeys.has(audioKey)) {
      return createErrorResponse('not_found');
    }
    const corruption = corruptionsByAudioKey.get(audioKey);
    if (corruption === 'html') {
      return createCaptivePortalResponse();
    }
    const bytes = getAudioBytes(audioKey);
    const body =
      corruption === 'truncated' ? bytes.slice(0, bytes.length / 3) : bytes;
    return {status: 200, headers: {'content-type': 'audio/mpeg'}, body};
  }

  return {
    publishManifest,
    setAudioCorruption: (audioKey, corruption) =>
      corruptionsByAudioKey.set(audioKey, corruption),
    routes: {'GET /manifest': getManifest, 'GET /audio/:audioKey': getAudio},
  };
}
