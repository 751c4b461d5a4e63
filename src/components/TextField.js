import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import PillInput from './PillInput';
import useAnnouncement from './useAnnouncement';

/**
 * A labelled input. Other props, `ref` included, go to TextInput.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.error] Shown below the input and announced.
 * @param {string} [props.hint] Shown below the input while there is no error.
 * @param {boolean} [props.password] Masks the text and adds "Show password".
 */
export default function TextField({
  label,
  error,
  hint,
  password = false,
  style,
  ...inputProps
}) {
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="captionStrong" style={styles.inset}>
        {label}
      </AppText>
      <PillInput
        aria-label={label}
        accessibilityHint={error || hint}
        invalid={Boolean(error)}
        secureTextEntry={password && !isRevealed}
        trailing={
          password && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? 'Hide password' : 'Show password'}
              color="textMuted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...inputProps}
      />
      {error ? (
        <View style={[styles.error, styles.inset]}>
          <Icon name="alert-circle" size={18} color="errorText" />
          <AppText
            role="alert"
            variant="caption"
            color="errorText"
            style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : (
        hint && (
          <AppText variant="caption" style={styles.inset}>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {alignSelf: 'stretch', gap: 6},
  inset: {paddingHorizontal: 18},
  error: {flexDirection: 'row', gap: spacing.xs},
  errorText: {flex: 1},
});
