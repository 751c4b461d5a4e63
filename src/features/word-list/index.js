import WordListScreen from './WordListScreen';

export const wordListScreens = [{name: 'WordList', component: WordListScreen}];
