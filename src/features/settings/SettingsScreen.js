import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {useAdapters} from '../../store/AppContext';
import {AccountRows, ResetRows} from '../account';
import PermissionNotices from './PermissionNotices';
import PracticeRows from './PracticeRows';
import Section from './Section';
import WordRows from './WordRows';

export default function SettingsScreen({navigation}) {
  const {systemSettings} = useAdapters();

  return (
    <Screen
      header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <Section title="Practice">
        <PracticeRows />
        <PermissionNotices />
      </Section>
      <Section title="Words">
        <WordRows />
      </Section>
      <Section title="Account">
        <AccountRows />
      </Section>
      <Section title="App">
        <ListGroup>
          <ListRow
            chevron
            icon="cellphone-cog"
            title="Permissions"
            subtitle="Microphone and notifications"
            onPress={() => systemSettings.open()}
          />
          <ListRow
            chevron
            icon="information-outline"
            title="About Bolbol"
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </Section>
      <Section title="Reset and delete">
        <ResetRows />
      </Section>
    </Screen>
  );
}
