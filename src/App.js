import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import AppToast from './components/AppToast';
import FontScaleContext from './components/FontScaleContext';
import {fontSources} from './config/fontSources';
import ThemeProvider from './config/ThemeProvider';
import {RecoveryScreen, SaveFailureBanner} from './features/recovery';
import RootStack from './RootStack';
import {AppContext, useAppStore} from './store/AppContext';
import {createAppStore} from './store/createAppStore';

/**
 * Returns the root component.
 *
 * @param {object} adapters The device adapters or their fakes. An entry point
 *   without a phone may add `safeAreaInsets` and `fontScale`.
 */
export function createApp(adapters) {
  SplashScreen.preventAutoHideAsync();
  // Android can mount the root again in a running process. One store for the
  // process keeps a pending write of the first mount from racing the second.
  const context = {adapters, store: createAppStore(adapters)};

  return function App() {
    return (
      <AppContext value={context}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <SafeAreaOverride insets={adapters.safeAreaInsets}>
              <FontScaleContext value={adapters.fontScale ?? 1}>
                <ThemeProvider>
                  <AppContent />
                </ThemeProvider>
              </FontScaleContext>
            </SafeAreaOverride>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppContext>
    );
  };
}

function SafeAreaOverride({insets, children}) {
  return insets ? (
    <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
  ) : (
    children
  );
}

function AppContent() {
  const launchStatus = useAppStore(state => state.launchStatus);
  const loadStoredState = useAppStore(state => state.loadStoredState);
  const subscribeToDevice = useAppStore(state => state.subscribeToDevice);
  const [hasFonts, fontError] = useFonts(fontSources);
  const isLoading = launchStatus === 'loading' || !(hasFonts || fontError);

  useEffect(() => {
    if (launchStatus === 'loading') {
      loadStoredState();
    }
  }, [loadStoredState, launchStatus]);

  useEffect(() => subscribeToDevice(), [subscribeToDevice]);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return (
    <>
      <StatusBar style="auto" />
      {launchStatus === 'ready' ? <RootStack /> : <RecoveryScreen />}
      <SaveFailureBanner />
      <AppToast />
    </>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
