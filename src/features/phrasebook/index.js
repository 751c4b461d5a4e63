import PhrasebookScreen from './PhrasebookScreen';
import PhraseDisplayScreen from './PhraseDisplayScreen';
import SituationScreen from './SituationScreen';
import StarredPhrasesScreen from './StarredPhrasesScreen';

export const phrasebookScreens = [
  {name: 'Phrasebook', component: PhrasebookScreen},
  {name: 'Situation', component: SituationScreen},
  {name: 'StarredPhrases', component: StarredPhrasesScreen},
  {name: 'PhraseDisplay', component: PhraseDisplayScreen},
];
