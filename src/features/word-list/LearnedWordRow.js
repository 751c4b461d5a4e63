import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import WordRow from '../../components/WordRow';

/** A WordRow that opens Word detail. */
function LearnedWordRow(rowProps) {
  const {navigate} = useNavigation();
  return (
    <WordRow
      {...rowProps}
      onPress={() => navigate('WordDetail', {wordId: rowProps.word.id})}
    />
  );
}

export default memo(LearnedWordRow);
