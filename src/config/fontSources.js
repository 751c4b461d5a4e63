import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import {fonts} from './theme';

/** Every bundled font, as the argument of expo-font's useFonts. */
export const fontSources = {
  [fonts.regular]: require('../../assets/fonts/Nunito_600SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Nunito_800ExtraBold.ttf'),
  [fonts.arabic]: require('../../assets/fonts/BalooBhaijaan2_600SemiBold.ttf'),
  ...MaterialCommunityIcons.font,
};
