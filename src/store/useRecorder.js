import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useAdapters, useAppStore} from './AppContext';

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
  const [status, setStatus] = useState('idle');
  const [levels, setLevels] = useState([]);
  const isActiveRef = useRef(false);

  const cancelRecording = useCallback(() => {
    if (isActiveRef.current) {
      isActiveRef.current = false;
      audioRecorder.cancel();
    }
  }, [audioRecorder]);

  useFocusEffect(useCallback(() => cancelRecording, [cancelRecording]));

  async function startRecording(subject) {
    if (isActiveRef.current) {
      return null;
    }
    isActiveRef.current = true;
    try {
      const isGranted = await requestPermission();
      if (!isGranted || !isActiveRef.current) {
        return null;
      }
      setLevels([]);
      setStatus('recording');
      const recording = await captureRecording(subject, level =>
        setLevels(previousLevels => [...previousLevels, level]),
      );
      setStatus('idle');
      return isActiveRef.current ? recording : null;
    } catch {
      setStatus('failed');
      return null;
    } finally {
      isActiveRef.current = false;
    }
  }

  return {
    /** @type {'idle' | 'recording' | 'failed'} */
    status,
    levels,
    isDenied,
    startRecording,
    stopRecording: () => audioRecorder.stop(),
    cancelRecording,
  };
}
