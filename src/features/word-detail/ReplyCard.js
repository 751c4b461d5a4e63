import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import SectionLabel from '../../components/SectionLabel';
import WordRow from '../../components/WordRow';
import {spacing} from '../../config/theme';

/**
 * The set reply to a phrase.
 * @param {{reply: import('../../domain/types').Word}} props
 */
export default function ReplyCard({reply}) {
  const {isFocused, push} = useNavigation();

  /** Unlike `navigate`, `push` would add a second screen on a double tap. */
  function openReply() {
    if (isFocused()) {
      push('WordDetail', {wordId: reply.id});
    }
  }

  return (
    <Card style={styles.card}>
      <SectionLabel>The reply</SectionLabel>
      <WordRow word={reply} onPress={openReply} chevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.xs},
});
