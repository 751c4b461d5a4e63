import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import {formatCount} from '../../components/formatText';
import IconTile from '../../components/IconTile';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Mascot from '../../components/Mascot';
import useIsShortScreen from '../../components/useIsShortScreen';
import {getAccentName} from '../../config/theme';

/** @param {{voices: import('../../domain/familyVoices').FamilyVoice[]}} props */
export default function VoiceList({voices}) {
  const {navigate} = useNavigation();
  const isShortScreen = useIsShortScreen();
  return (
    <>
      {!isShortScreen && (
        <Mascot pose="listening" size={132} style={styles.mascot} />
      )}
      <AppText centered>
        These voices play in your lessons, reviews and flashcards. The course
        voice is always one tap away.
      </AppText>
      <ListGroup>
        {voices.map(({name, recordings}, index) => (
          <ListRow
            key={name}
            chevron
            leading={
              <IconTile icon="account-heart" fill={getAccentName(index)} />
            }
            titleVariant="subheading"
            title={name}
            subtitle={formatCount(recordings.length, 'recording')}
            onPress={() => navigate('FamilyVoiceDetail', {voiceName: name})}
          />
        ))}
      </ListGroup>
      {voices.length > 1 && (
        <AppText variant="caption">
          When two people record the same word, the newer recording plays.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mascot: {alignSelf: 'center'},
});
