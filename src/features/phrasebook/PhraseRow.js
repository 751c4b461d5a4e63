import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import StarButton from '../../components/StarButton';
import useIsNarrowLayout from '../../components/useIsNarrowLayout';
import WordRow, {MAX_ROW_FONT_SCALE} from '../../components/WordRow';
import {spacing} from '../../config/theme';
import {selectWordForm} from '../../domain/wordForms';
import {useAppStore} from '../../store/AppContext';

/** In a narrower window, the two buttons stack to leave room for the text. */
const MINIMUM_INLINE_WIDTH = 340;

/**
 * A phrase with its set reply, its star and its "Show" button.
 * @param {object} props
 * @param {import('../../domain/types').Word} props.word
 * @param {boolean} [props.showsFormal]
 */
function PhraseRow({word, showsFormal}) {
  const {navigate} = useNavigation();
  const isNarrow = useIsNarrowLayout(MINIMUM_INLINE_WIDTH);
  return (
    <WordRow
      word={word}
      showsFormal={showsFormal}
      onPress={() => navigate('WordDetail', {wordId: word.id})}
      accessory={
        <View style={[styles.actions, !isNarrow && styles.inlineActions]}>
          <StarButton word={word} />
          <IconButton
            text="Show"
            label={`Show ${word.english}`}
            color="link"
            animated={false}
            onPress={() => navigate('PhraseDisplay', {wordId: word.id})}
          />
        </View>
      }>
      {word.replyWordId && <ReplyLine replyWordId={word.replyWordId} />}
    </WordRow>
  );
}

function ReplyLine({replyWordId}) {
  const reply = useAppStore(state => state.course.wordsById.get(replyWordId));
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  return (
    reply && (
      <AppText
        variant="captionStrong"
        color="link"
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        style={styles.reply}>
        Reply: {selectWordForm(reply, speakerForm).utterance.romanized}
      </AppText>
    )
  );
}

export default memo(PhraseRow);

const styles = StyleSheet.create({
  actions: {alignItems: 'center', gap: 6, paddingVertical: spacing.sm},
  inlineActions: {flexDirection: 'row'},
  reply: {marginTop: 2},
});
