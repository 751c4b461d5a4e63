import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Bubble from '../../../components/Bubble';
import Button from '../../../components/Button';
import {useIsLargeText} from '../../../components/FontScaleContext';
import Mascot from '../../../components/Mascot';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import useIsShortScreen from '../../../components/useIsShortScreen';
import {spacing} from '../../../config/theme';

/**
 * The frame of a sign-in form, with its submit button above the keyboard.
 * @param {object} props
 * @param {string} props.title
 * @param {string | null} props.introduction
 * @param {ReturnType<import('./useAccountForm').useAccountForm>} props.form
 * @param {string} props.submitLabel
 */
export default function FormScreen({
  title,
  introduction,
  form,
  submitLabel,
  children,
}) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={
        <>
          {form.serverError && <Notice {...form.serverError} />}
          <Button
            label={submitLabel}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      {introduction && (
        <View style={styles.introduction}>
          {!isLargeText && !isShortScreen && <Mascot size={84} />}
          <Bubble style={styles.bubble}>{introduction}</Bubble>
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
  bubble: {flex: 1},
});
