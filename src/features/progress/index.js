import ProgressScreen from './ProgressScreen';

export const progressScreens = [{name: 'Progress', component: ProgressScreen}];
