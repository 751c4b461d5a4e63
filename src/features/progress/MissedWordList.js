import {useNavigation} from '@react-navigation/native';

import AppText from '../../components/AppText';
import {formatCount} from '../../components/formatText';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import WordRow from '../../components/WordRow';

const VISIBLE_WORD_COUNT = 5;

/** @param {{missedWords: ReturnType<import('../../domain/statistics').listMissedWords>}} props */
export default function MissedWordList({missedWords}) {
  const navigation = useNavigation();
  if (missedWords.length === 0) {
    return (
      <Notice
        tone="success"
        title="No missed words"
        text="Words you miss in a review gather here until you know them."
      />
    );
  }
  const hiddenCount = missedWords.length - VISIBLE_WORD_COUNT;
  return (
    <>
      <ListGroup>
        {missedWords.slice(0, VISIBLE_WORD_COUNT).map(({word, lapseCount}) => (
          <WordRow
            key={word.id}
            word={word}
            onPress={() =>
              navigation.navigate('WordDetail', {wordId: word.id})
            }>
            <AppText variant="label" color="errorText">
              Missed {formatCount(lapseCount, 'time')}
            </AppText>
          </WordRow>
        ))}
      </ListGroup>
      {hiddenCount > 0 && (
        <AppText variant="caption" centered>
          And {hiddenCount} more in the deck
        </AppText>
      )}
    </>
  );
}
