import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';

import AudioDownloadScreen from '../../components/AudioDownloadScreen';
import Button from '../../components/Button';
import {listLessonUtterances} from '../../domain/courseAudio';
import useAudioDownload from '../../store/useAudioDownload';
import {useDueItems} from '../../store/useDueItems';

/** Downloads the missing audio of `lesson`, then calls `onDownloaded(course)`. */
export default function LessonDownload({course, lesson, onDownloaded}) {
  const navigation = useNavigation();
  const utterances = useMemo(
    () => listLessonUtterances(course, lesson),
    [course, lesson],
  );
  const download = useAudioDownload(utterances);

  useEffect(() => {
    if (download.status === 'ready') {
      onDownloaded(course);
    }
  }, [course, download.status, onDownloaded]);

  return (
    <AudioDownloadScreen
      noun="lesson"
      content={lesson}
      download={download}
      failureHint="Your reviews and flashcards still work."
      failureAction={<DueReviewButton />}
      onBack={navigation.goBack}
    />
  );
}

function DueReviewButton() {
  const navigation = useNavigation();
  const {dueItems} = useDueItems();
  if (dueItems.length === 0) {
    return null;
  }
  return (
    <Button
      kind="secondary"
      label={`Review ${dueItems.length} due`}
      onPress={() => navigation.replace('Review')}
    />
  );
}
