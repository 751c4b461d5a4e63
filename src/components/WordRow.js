import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../config/theme';
import {selectWordForm} from '../domain/wordForms';
import {useAppStore} from '../store/AppContext';
import AppPressable from './AppPressable';
import AppText from './AppText';
import PlayButton from './PlayButton';
import StrengthBadge from './StrengthBadge';

/**
 * A word in a list, in the learner's own form, with a play button.
 * @param {object} props
 * @param {import('../domain/types').Word} props.word
 * @param {import('../domain/types').Strength} [props.strength]
 * @param {() => void} [props.onPress]
 * @param {React.ReactNode} [props.accessory] A control at the end of the row.
 * @param {React.ReactNode} [props.children] Shown below the meaning.
 */
export default function WordRow({
  word,
  strength,
  onPress,
  accessory,
  children,
}) {
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  const {utterance} = selectWordForm(word, speakerForm);
  const Content = onPress ? AppPressable : View;
  return (
    <View style={styles.row}>
      <PlayButton utterance={utterance} size="small" />
      <Content style={styles.content} {...(onPress && {onPress})}>
        <View style={styles.texts}>
          <AppText variant="subheading">{utterance.romanized}</AppText>
          <AppText variant="caption">{word.english}</AppText>
          {children}
        </View>
        {strength && <StrengthBadge strength={strength} style={styles.badge} />}
      </Content>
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
  texts: {flex: 1},
  badge: {alignSelf: 'center'},
});
