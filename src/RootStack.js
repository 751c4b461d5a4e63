import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';

import {useTheme} from './config/theme';
import {accountScreens, signInScreens} from './features/account';
import {courseMapScreens} from './features/course-map';
import {dialogueScreens} from './features/dialogue';
import {familyVoiceScreens} from './features/family-voices';
import {flashcardScreens} from './features/flashcards';
import {handsFreeScreens} from './features/hands-free';
import {homeScreens} from './features/home';
import {lessonScreens} from './features/lesson';
import {phrasebookScreens} from './features/phrasebook';
import {progressScreens} from './features/progress';
import {reviewScreens} from './features/review';
import {settingsScreens} from './features/settings';
import {soundGuideScreens} from './features/sound-guide';
import {welcomeScreens} from './features/welcome';
import {wordDetailScreens} from './features/word-detail';
import {wordListScreens} from './features/word-list';
import {useAppStore} from './store/AppContext';

const Stack = createNativeStackNavigator();

/** Each entry holds the props of a `Stack.Screen`. The first is the initial route. */
const GUEST_SCREENS = [...welcomeScreens, ...signInScreens];
const PROFILE_SCREENS = [
  ...homeScreens,
  ...courseMapScreens,
  ...lessonScreens,
  ...reviewScreens,
  ...wordListScreens,
  ...wordDetailScreens,
  ...flashcardScreens,
  ...handsFreeScreens,
  ...phrasebookScreens,
  ...dialogueScreens,
  ...soundGuideScreens,
  ...familyVoiceScreens,
  ...progressScreens,
  ...settingsScreens,
  ...signInScreens,
  ...accountScreens,
];

export default function RootStack() {
  const hasProfile = useAppStore(state => state.hasProfile);
  const {isDark, colors} = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const screens = hasProfile ? PROFILE_SCREENS : GUEST_SCREENS;

  return (
    <NavigationContainer
      documentTitle={{enabled: false}}
      theme={{
        ...baseTheme,
        colors: {...baseTheme.colors, background: colors.background},
      }}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        {/* A new key clears the history, also of screens that both lists have. */}
        <Stack.Group navigationKey={hasProfile ? 'profile' : 'guest'}>
          {screens.map(screenProps => (
            <Stack.Screen key={screenProps.name} {...screenProps} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
