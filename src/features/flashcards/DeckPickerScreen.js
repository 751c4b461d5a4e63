import {useState} from 'react';

import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import DeckList from './DeckList';
import DirectionPicker from './DirectionPicker';
import ShuffleSwitch from './ShuffleSwitch';

export default function DeckPickerScreen({navigation}) {
  const [skill, setSkill] = useState('recognize');
  const [isShuffled, setIsShuffled] = useState(false);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Flashcards"
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="headphones"
              label="Practise hands-free"
              onPress={() => navigation.navigate('HandsFreePicker')}
            />
          }
        />
      }>
      <DirectionPicker value={skill} onChange={setSkill} />
      <ShuffleSwitch value={isShuffled} onChange={setIsShuffled} />
      <DeckList
        onSelect={deckId =>
          navigation.navigate('Flashcards', {deckId, skill, isShuffled})
        }
      />
    </Screen>
  );
}
