import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {useAdapters} from '../../store/AppContext';

export default function MicrophoneDeniedStep({voiceName, onBack}) {
  const {systemSettings} = useAdapters();
  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          label="Open phone settings"
          onPress={() => systemSettings.open()}
        />
      }>
      <StateView
        pose="listening"
        icon="microphone-off"
        title="The microphone is off"
        text={`To record ${voiceName}, allow Bolbol to use the microphone in your phone’s settings, then come back here.`}
      />
    </Screen>
  );
}
