import {ScrollView, StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ScreenFooter from '../../components/ScreenFooter';
import SurfaceContext from '../../components/SurfaceContext';
import {columnLayout, radii, spacing, useTheme} from '../../config/theme';
import {useAppStore} from '../../store/AppContext';
import WelcomeHero from './WelcomeHero';

export default function WelcomeScreen({navigation}) {
  const {colors} = useTheme();
  const createProfile = useAppStore(state => state.createProfile);
  const surfaceStyle = {backgroundColor: colors.surface};

  return (
    <View role="main" style={[styles.screen, surfaceStyle]}>
      <ScrollView
        tabIndex={0}
        bounces={false}
        contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View style={[styles.sheet, surfaceStyle]}>
          <View style={styles.texts}>
            <AppText role="heading" variant="headline">
              Speak the Arabic that Egyptians speak
            </AppText>
            <AppText>
              The everyday dialect of home, the café and the street, not the
              formal Arabic of the news. No script needed.
            </AppText>
          </View>
        </View>
      </ScrollView>
      <SurfaceContext value="surface">
        <ScreenFooter>
          <Button label="Start learning" onPress={createProfile} />
          <Button
            kind="secondary"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </ScreenFooter>
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1},
  sheet: {
    marginTop: -radii.panel,
    paddingTop: 26,
    paddingBottom: spacing.xl,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  texts: {...columnLayout, gap: spacing.sm},
});
