import {useState} from 'react';

import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import IconButton from '../../components/IconButton';
import {useAppStore} from '../../store/AppContext';
import useMissingAudioBytes from './useMissingAudioBytes';

function formatMegabytes(byteCount) {
  return `${(Math.ceil(byteCount / 100_000) / 10).toFixed(1)} MB`;
}

/** Offers the whole course's audio, and shows its size before it starts. */
export default function CourseDownloadButton() {
  const missingBytes = useMissingAudioBytes();
  const status = useAppStore(state => state.courseDownload.status);
  const downloadCourse = useAppStore(state => state.downloadCourse);
  const [isConfirming, setIsConfirming] = useState(false);

  function startDownload() {
    setIsConfirming(false);
    downloadCourse();
  }

  if (missingBytes === 0) {
    return <Badge tone="success" icon="check-bold" label="Works offline" />;
  }
  return (
    <>
      {status === 'idle' && (
        <IconButton
          icon="download"
          label="Download the whole course"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Dialog
        visible={isConfirming}
        icon="download"
        title="Download the whole course?"
        text="Every lesson, dialogue and phrase will then play without a connection."
        actions={
          <Button
            label={`Download ${formatMegabytes(missingBytes)}`}
            onPress={startDownload}
          />
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
