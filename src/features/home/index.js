import HomeScreen from './HomeScreen';

export const homeScreens = [{name: 'Home', component: HomeScreen}];
