import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {listFamilyVoices} from '../../domain/familyVoices';
import {useAppStore} from '../../store/AppContext';
import Introduction from './Introduction';
import VoiceList from './VoiceList';

export default function FamilyVoicesScreen({navigation}) {
  const voices = listFamilyVoices(useAppStore(state => state.recordings));
  return (
    <Screen
      header={<ScreenHeader title="Family voices" onBack={navigation.goBack} />}
      footer={
        <Button
          icon="plus"
          label="Add a voice"
          onPress={() => navigation.navigate('FamilyVoiceName')}
        />
      }>
      {voices.length > 0 ? <VoiceList voices={voices} /> : <Introduction />}
      <Notice
        icon="cellphone-lock"
        title="Recordings never leave this phone"
        text="Backups don’t include them, so they won’t move to a new phone or survive a reinstall."
      />
    </Screen>
  );
}
