import {useState} from 'react';

import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import {useAppStore} from '../../store/AppContext';

/**
 * Confirms and deletes recordings of one voice. It is visible while mounted.
 * @param {object} props
 * @param {import('../../domain/types').Recording[]} props.recordings
 * @param {() => void} props.onDeleted
 * @param {() => void} props.onClose
 */
export default function DeletionDialog({recordings, onDeleted, onClose}) {
  const deleteRecordings = useAppStore(state => state.deleteRecordings);
  const [status, setStatus] = useState('idle');
  const [{voiceName, romanized}] = recordings;
  const title =
    recordings.length === 1
      ? `Delete ${voiceName}’s “${romanized}”?`
      : `Delete ${voiceName}’s ${recordings.length} recordings?`;

  async function confirmDeletion() {
    setStatus('deleting');
    try {
      await deleteRecordings(recordings.map(recording => recording.id));
      onDeleted();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Dialog
      visible
      tone="error"
      icon="trash-can-outline"
      title={title}
      text="There is no other copy, so this can’t be undone."
      actions={
        <Button
          kind="danger"
          label="Delete"
          loading={status === 'deleting'}
          onPress={confirmDeletion}
        />
      }
      onClose={onClose}>
      {status === 'failed' && (
        <Notice tone="error" title="Couldn’t delete" text="Please try again." />
      )}
    </Dialog>
  );
}
