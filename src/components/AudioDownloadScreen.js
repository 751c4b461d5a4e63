import Button from './Button';
import ProgressBar from './ProgressBar';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import StateView from './StateView';

function getFailureAppearance(status, noun) {
  return {
    offline: {icon: 'wifi-off', title: `Download this ${noun} when online`},
    failed: {icon: 'cloud-alert', title: `This ${noun} didn’t download`},
  }[status];
}

/**
 * Shown until the audio of a lesson or dialogue is cached.
 * @param {object} props
 * @param {'lesson' | 'dialogue'} props.noun
 * @param {{title: string, situation: string}} props.content
 * @param {ReturnType<import('../store/useAudioDownload').default>} props.download
 * @param {string} props.failureHint Ends the text of a failure.
 * @param {React.ReactNode} [props.failureAction] Shown below "Try again".
 * @param {() => void} props.onBack
 */
export default function AudioDownloadScreen({
  noun,
  content,
  download,
  failureHint,
  failureAction,
  onBack,
}) {
  const header = <ScreenHeader onBack={onBack} />;
  const failureAppearance = getFailureAppearance(download.status, noun);

  if (failureAppearance) {
    const footer = (
      <>
        <Button label="Try again" onPress={download.retryDownload} />
        {failureAction}
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <StateView
          {...failureAppearance}
          text={`“${content.title}” needs its audio first. ${failureHint}`}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {download.status === 'downloading' && (
        <StateView
          loading
          pose="listening"
          title="Getting the audio"
          text={content.situation}>
          <ProgressBar label="Download progress" progress={download.progress} />
        </StateView>
      )}
    </Screen>
  );
}
