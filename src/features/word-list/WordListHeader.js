import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import AppText from '../../components/AppText';
import {formatCount} from '../../components/formatText';
import ScreenHeader from '../../components/ScreenHeader';

/** @param {{wordCount: number}} props */
function WordListHeader({wordCount}) {
  const {goBack} = useNavigation();
  return (
    <ScreenHeader
      title="Word list"
      onBack={goBack}
      trailing={
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {formatCount(wordCount, 'word')}
        </AppText>
      }
    />
  );
}

export default memo(WordListHeader);
