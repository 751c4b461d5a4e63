import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {useAppStore} from '../../store/AppContext';

const FAILURES = {
  offline: {icon: 'wifi-off', title: 'Download this dialogue when online'},
  failed: {icon: 'cloud-alert', title: 'This dialogue didn’t download'},
};

/**
 * Shown until a dialogue's audio is on the phone.
 * @param {object} props
 * @param {ReturnType<import('../../store/useAudioDownload').default>} props.download
 */
export default function DownloadState({dialogue, download, onBack}) {
  // Cached clips are only being checked, which is too brief for a loading state.
  const isCached = useAppStore(({cachedAudioKeys}) =>
    dialogue.lines.every(line => cachedAudioKeys.has(line.audioKey)),
  );
  const failure = FAILURES[download.status];

  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        failure && <Button label="Try again" onPress={download.retryDownload} />
      }>
      {failure && (
        <StateView
          {...failure}
          text={`“${dialogue.title}” needs its audio first. After that it works offline.`}
        />
      )}
      {!failure && !isCached && (
        <StateView
          loading
          pose="listening"
          title="Getting the audio"
          text={dialogue.situation}>
          <ProgressBar label="Download progress" progress={download.progress} />
        </StateView>
      )}
    </Screen>
  );
}
