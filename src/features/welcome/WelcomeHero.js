import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Bubble from '../../components/Bubble';
import {useIsLargeText} from '../../components/FontScaleContext';
import Mascot from '../../components/Mascot';
import Skyline from '../../components/Skyline';
import useIsShortScreen from '../../components/useIsShortScreen';
import {radii, spacing, useTheme} from '../../config/theme';

/** The mascot and the app's name on a sky that fills the free height. */
export default function WelcomeHero() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsLargeText() || isShortScreen;

  return (
    <LinearGradient
      colors={[colors.skyTop, colors.skyBottom]}
      style={[
        styles.sky,
        {
          paddingTop: insets.top,
          paddingBottom: height * (isCompact ? 0.07 : 0.16),
        },
      ]}>
      <Skyline style={styles.skyline} />
      {!isCompact && (
        <Bubble fill="white" style={styles.greeting}>
          <AppText variant="heading" color="onAccent" maxFontSizeMultiplier={1}>
            ahlan!
          </AppText>
          <AppText variant="caption" color="heroTop" maxFontSizeMultiplier={1}>
            Hello!
          </AppText>
        </Bubble>
      )}
      <View style={styles.mascot}>
        <Mascot outlined={false} size={height * (isCompact ? 0.15 : 0.21)} />
      </View>
      <AppText variant="display" color="onAccent" maxFontSizeMultiplier={1}>
        bolbol
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  skyline: {position: 'absolute', bottom: radii.panel - 2},
  greeting: {marginLeft: 170, marginBottom: -spacing.sm},
  mascot: {marginRight: spacing.xxl},
});
