import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useAdapters, useAppStore} from './AppContext';

/**
 * `starting` lasts until the microphone reports its first level. Speech before
 * that is not captured, so only `recording` may prompt the user to speak.
 *
 * @typedef {'idle' | 'starting' | 'recording' | 'failed'} RecorderStatus
 */

/** @type {{status: RecorderStatus, levels: number[]}} */
const IDLE_STATE = {status: 'idle', levels: []};

/**
 * Drives one recording at a time. Unmounting or leaving the screen cancels it.
 *
 * `startRecording(subject)` asks for the microphone the first time, and
 * resolves to the stored Recording, or to null when it was denied, cancelled
 * or failed. `levels` holds the amplitudes measured so far.
 */
export function useRecorder() {
  const {audioRecorder} = useAdapters();
  const isDenied = useAppStore(
    state => state.microphonePermission === 'denied',
  );
  const requestPermission = useAppStore(
    state => state.requestMicrophonePermission,
  );
  const captureRecording = useAppStore(state => state.captureRecording);
  const [{status, levels}, setState] = useState(IDLE_STATE);
  // A cancelled request can settle after the next one has started.
  const activeRequestRef = useRef(null);

  /** Discards the active recording, or clears the failure of the last one. */
  const cancelRecording = useCallback(() => {
    if (activeRequestRef.current) {
      activeRequestRef.current = null;
      audioRecorder.cancel();
    }
    setState(IDLE_STATE);
  }, [audioRecorder]);

  useFocusEffect(useCallback(() => cancelRecording, [cancelRecording]));

  async function startRecording(subject) {
    if (activeRequestRef.current) {
      return null;
    }
    const request = Symbol('recording request');
    const isCurrent = () => activeRequestRef.current === request;
    activeRequestRef.current = request;
    setState({status: 'starting', levels: []});

    function appendLevel(level) {
      if (isCurrent()) {
        setState(state => ({
          status: 'recording',
          levels: [...state.levels, level],
        }));
      }
    }

    function endRequest(finalStatus) {
      if (isCurrent()) {
        activeRequestRef.current = null;
        setState({status: finalStatus, levels: []});
      }
    }

    try {
      const canRecord = (await requestPermission()) && isCurrent();
      const recording = canRecord
        ? await captureRecording(subject, appendLevel)
        : null;
      const result = isCurrent() ? recording : null;
      endRequest('idle');
      return result;
    } catch {
      endRequest('failed');
      return null;
    }
  }

  return {
    status,
    isActive: status === 'starting' || status === 'recording',
    levels,
    isDenied,
    startRecording,
    stopRecording: () => audioRecorder.stop(),
    cancelRecording,
  };
}
