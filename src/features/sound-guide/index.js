import SoundGuideScreen from './SoundGuideScreen';

export {default as SoundTip} from './SoundTip';

export const soundGuideScreens = [
  {name: 'SoundGuide', component: SoundGuideScreen},
];
