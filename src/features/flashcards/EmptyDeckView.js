import {useNavigation} from '@react-navigation/native';

import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {EMPTY_DECK_TEXT} from './deckAppearance';

/** @param {{title: string | null}} props */
export default function EmptyDeckView({title}) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={
        <Button
          label="Go to the course"
          onPress={() => navigation.replace('CourseMap')}
        />
      }>
      <StateView
        icon="cards-outline"
        title={EMPTY_DECK_TEXT}
        text="Every word you learn becomes a card. A lesson takes about 5 minutes."
      />
    </Screen>
  );
}
