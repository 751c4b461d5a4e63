import {useColorScheme} from 'react-native';

import {ThemeContext, themes} from './theme';

/** Provides the theme of the system's color scheme, with one subscription for the app. */
export default function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
