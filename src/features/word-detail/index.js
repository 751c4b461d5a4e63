import WordDetailScreen from './WordDetailScreen';

export const wordDetailScreens = [
  {name: 'WordDetail', component: WordDetailScreen},
];
