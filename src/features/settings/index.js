import AboutScreen from './AboutScreen';
import SettingsScreen from './SettingsScreen';

export const settingsScreens = [
  {name: 'Settings', component: SettingsScreen},
  {name: 'About', component: AboutScreen},
];
