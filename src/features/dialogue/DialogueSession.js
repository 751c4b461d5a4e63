import {useState} from 'react';

import AudioDownloadScreen from '../../components/AudioDownloadScreen';
import useAudioDownload from '../../store/useAudioDownload';
import DialogueEnding from './DialogueEnding';
import RolePlay from './RolePlay';
import Transcript from './Transcript';

/**
 * Runs the steps of a dialogue: download, transcript, role-play and ending.
 * @param {object} props
 * @param {import('../../domain/types').ApiSchemas['Dialogue']} props.dialogue
 * @param {() => void} props.onClose
 */
export default function DialogueSession({dialogue, onClose}) {
  const download = useAudioDownload(dialogue.lines);
  const [{step, roleIndex}, setState] = useState({step: 'transcript'});
  const startRolePlay = selectedIndex =>
    setState({step: 'rolePlay', roleIndex: selectedIndex});

  if (download.status !== 'ready') {
    return (
      <AudioDownloadScreen
        noun="dialogue"
        content={dialogue}
        failureHint="After that it works offline."
        download={download}
        onBack={onClose}
      />
    );
  }
  if (step === 'transcript') {
    return (
      <Transcript
        dialogue={dialogue}
        onSelectRole={startRolePlay}
        onBack={onClose}
      />
    );
  }
  if (step === 'rolePlay') {
    return (
      <RolePlay
        dialogue={dialogue}
        roleIndex={roleIndex}
        onFinish={() => setState({step: 'ending', roleIndex})}
        onClose={onClose}
      />
    );
  }
  return (
    <DialogueEnding
      dialogue={dialogue}
      roleIndex={roleIndex}
      onSwapRoles={() => startRolePlay(1 - roleIndex)}
      onDone={onClose}
    />
  );
}
