import {useEffect, useReducer, useState} from 'react';

import {useAppStore} from './AppContext';

/**
 * Downloads the missing audio of `utterances`, which must be a stable array.
 * Until it succeeds, a change of connection starts a new attempt. The status is
 * `verifying` while cached clips are checked, which is too brief to show.
 *
 * @param {import('../domain/types').Utterance[]} utterances
 * @returns {{
 *   status: 'verifying' | 'downloading' | 'ready' | 'offline' | 'failed',
 *   progress: number,
 *   retryDownload: () => void,
 * }}
 */
export default function useAudioDownload(utterances) {
  const downloadAudio = useAppStore(state => state.downloadAudio);
  const isConnected = useAppStore(state => state.isConnected);
  const isCached = useAppStore(({cachedAudioKeys}) =>
    utterances.every(({audioKey}) => cachedAudioKeys.has(audioKey)),
  );
  const [status, setStatus] = useState('downloading');
  const [progress, setProgress] = useState(0);
  const [attemptCount, retryDownload] = useReducer(count => count + 1, 1);
  const isReady = status === 'ready';

  useEffect(() => {
    if (isReady) {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    const reportStatus = newStatus => signal.aborted || setStatus(newStatus);
    setStatus('downloading');
    setProgress(0);
    downloadAudio(utterances, {signal, onProgress: setProgress}).then(
      () => reportStatus('ready'),
      ({code}) => reportStatus(code === 'no_connection' ? 'offline' : 'failed'),
    );
    return () => controller.abort();
  }, [attemptCount, downloadAudio, isConnected, isReady, utterances]);

  const isVerifying = status === 'downloading' && isCached;
  return {status: isVerifying ? 'verifying' : status, progress, retryDownload};
}
