import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../config/theme';
import {selectWordForm} from '../domain/wordForms';
import {useAppStore} from '../store/AppContext';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';
import PlayButton from './PlayButton';
import StrengthBadge from './StrengthBadge';
import useIsNarrowLayout from './useIsNarrowLayout';

/** Larger text would break a long word between the row's buttons. */
export const MAX_ROW_FONT_SCALE = 1.7;
/** In a narrower window, the badge moves below the text. */
const MINIMUM_INLINE_WIDTH = 330;

/**
 * A word in a list, in the learner's own form, with a play button.
 * @param {object} props
 * @param {import('../domain/types').Word} props.word
 * @param {import('../domain/types').Strength} [props.strength]
 * @param {boolean} [props.showsFormal] Adds the formal equivalent.
 * @param {boolean} [props.chevron]
 * @param {() => void} [props.onPress]
 * @param {React.ReactNode} [props.accessory] A control at the end of the row.
 * @param {React.ReactNode} [props.children] Shown below the meaning.
 */
export default function WordRow({
  word,
  strength,
  showsFormal = false,
  chevron = false,
  onPress,
  accessory,
  children,
}) {
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  const isNarrow = useIsNarrowLayout(MINIMUM_INLINE_WIDTH);
  const {utterance} = selectWordForm(word, speakerForm);
  const contentStyle = [styles.content, isNarrow && styles.stacked];
  const content = (
    <>
      <View style={isNarrow ? styles.stackedTexts : styles.texts}>
        <AppText
          variant="subheading"
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {utterance.romanized}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {word.english}
        </AppText>
        {showsFormal && (
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            color="link">
            Formal: {word.formalEquivalent}
          </AppText>
        )}
        {children}
      </View>
      {strength && <StrengthBadge strength={strength} />}
      {chevron && !isNarrow && (
        <Icon name="chevron-right" size={20} color="textMuted" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      <PlayButton utterance={utterance} size="small" />
      {onPress ? (
        <AppPressable
          animated={false}
          pressedScale={1}
          onPress={onPress}
          style={contentStyle}>
          {content}
        </AppPressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 11,
  },
  stacked: {flexDirection: 'column', alignItems: 'flex-start'},
  texts: {flex: 1},
  stackedTexts: {alignSelf: 'stretch'},
});
