import {useNavigation} from '@react-navigation/native';
import {useEffect, useReducer, useState} from 'react';

import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {
  listLessonUtterances,
  listUncachedUtterances,
} from '../../domain/courseAudio';
import {useAppStore} from '../../store/AppContext';
import {useDueItems} from '../../store/useDueItems';

/**
 * Downloads the missing audio of `lesson`, then calls `onDownloaded(course)`.
 * A change of connection starts a new attempt.
 */
export default function LessonDownload({course, lesson, onDownloaded}) {
  const navigation = useNavigation();
  const downloadAudio = useAppStore(state => state.downloadAudio);
  const isConnected = useAppStore(state => state.isConnected);
  const cachedAudioKeys = useAppStore(state => state.cachedAudioKeys);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState(null);
  const [attemptCount, retryDownload] = useReducer(count => count + 1, 1);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    setError(null);
    setProgress(0);
    downloadAudio(listLessonUtterances(course, lesson), {
      signal,
      onProgress: setProgress,
    }).then(
      () => signal.aborted || onDownloaded(course),
      downloadError => signal.aborted || setError(downloadError),
    );
    return () => controller.abort();
  }, [attemptCount, course, downloadAudio, isConnected, lesson, onDownloaded]);

  const header = <ScreenHeader onBack={navigation.goBack} />;
  if (error) {
    const isOffline = error.code === 'no_connection';
    return (
      <Screen
        header={header}
        footer={<FailureActions onRetry={retryDownload} />}>
        <StateView
          icon={isOffline ? 'wifi-off' : 'cloud-alert'}
          title={
            isOffline
              ? 'Download this lesson when online'
              : 'This lesson didn’t download'
          }
          text={`“${lesson.title}” needs its audio first. Your reviews and flashcards still work.`}
        />
      </Screen>
    );
  }
  const missingUtterances = listUncachedUtterances(
    listLessonUtterances(course, lesson),
    cachedAudioKeys,
  );
  return (
    <Screen header={header}>
      {missingUtterances.length > 0 && (
        <StateView
          loading
          pose="listening"
          title="Getting the audio"
          text={lesson.situation}>
          <ProgressBar label="Download progress" progress={progress} />
        </StateView>
      )}
    </Screen>
  );
}

function FailureActions({onRetry}) {
  const navigation = useNavigation();
  const {dueItems} = useDueItems();
  return (
    <>
      <Button label="Try again" onPress={onRetry} />
      {dueItems.length > 0 && (
        <Button
          kind="secondary"
          label={`Review ${dueItems.length} due`}
          onPress={() => navigation.replace('Review')}
        />
      )}
    </>
  );
}
