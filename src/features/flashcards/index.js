import DeckPickerScreen from './DeckPickerScreen';
import FlashcardsScreen from './FlashcardsScreen';

export {default as DeckCompleteView} from './DeckCompleteView';
export {default as DeckHeading} from './DeckHeading';
export {default as DeckList} from './DeckList';
export {default as EmptyDeckView} from './EmptyDeckView';
export {default as ShuffleSwitch} from './ShuffleSwitch';
export {default as useDeckSession} from './useDeckSession';

export const flashcardScreens = [
  {name: 'DeckPicker', component: DeckPickerScreen},
  {
    name: 'Flashcards',
    component: FlashcardsScreen,
    // The iOS back gesture would take the swipe to the previous card.
    options: {gestureEnabled: false},
  },
];
