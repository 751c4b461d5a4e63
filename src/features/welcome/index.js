import WelcomeScreen from './WelcomeScreen';

export const welcomeScreens = [{name: 'Welcome', component: WelcomeScreen}];
