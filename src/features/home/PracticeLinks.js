import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import {formatCount} from '../../components/formatText';
import IconTile from '../../components/IconTile';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionLabel from '../../components/SectionLabel';
import {spacing} from '../../config/theme';
import {listDoneLessons} from '../../domain/lessonStatus';
import {listLearnedSections, listSectionWords} from '../../domain/wordSections';
import {useAppStore} from '../../store/AppContext';
import useFocusedStore from '../../store/useFocusedStore';

export default function PracticeLinks() {
  const {navigate} = useNavigation();
  const course = useAppStore(state => state.course);
  const lessonProgress = useAppStore(state => state.record.lessonProgress);
  const doneLessons = listDoneLessons(course, lessonProgress);

  return (
    <>
      <ButtonRow>
        <WordListTile />
        <LinkTile
          icon="cards-outline"
          fill="gold"
          title="Flashcards"
          caption="Flip and drill"
          onPress={() => navigate('DeckPicker')}
        />
      </ButtonRow>
      <ButtonRow>
        <LinkTile
          icon="map-marker-path"
          fill="green"
          title="Course"
          caption={`${doneLessons.length} of ${course.lessons.length}`}
          onPress={() => navigate('CourseMap')}
        />
        <LinkTile
          icon="headphones"
          fill="primary"
          title="Hands-free"
          caption="Just listen"
          onPress={() => navigate('HandsFreePicker')}
        />
      </ButtonRow>
      <SectionLabel style={styles.sectionLabel}>Out in the world</SectionLabel>
      <ListGroup>
        <ListRow
          chevron
          icon="book-open-variant-outline"
          title="Phrasebook"
          subtitle="Every phrase, by situation"
          onPress={() => navigate('Phrasebook')}
        />
        <ListRow
          chevron
          icon="account-heart-outline"
          title="Family voices"
          subtitle="Learn from someone you love"
          onPress={() => navigate('FamilyVoices')}
        />
        <ListRow
          chevron
          icon="account-voice"
          title="Sound guide"
          subtitle="How to say ḥ, 3 and the rest"
          onPress={() => navigate('SoundGuide')}
        />
      </ListGroup>
    </>
  );
}

/** Its own component, so that a change of the review items renders no other link. */
function WordListTile() {
  const {navigate} = useNavigation();
  const course = useAppStore(state => state.course);
  const record = useFocusedStore(state => state.record);
  const words = listSectionWords(listLearnedSections(course, record));
  return (
    <LinkTile
      icon="format-list-bulleted"
      fill="cyan"
      title="Word list"
      caption={formatCount(words.length, 'word')}
      onPress={() => navigate('WordList')}
    />
  );
}

function LinkTile({icon, fill, title, caption, onPress}) {
  return (
    <Card
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      style={styles.tile}>
      <IconTile icon={icon} fill={fill} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: {flex: 1},
  sectionLabel: {marginTop: spacing.sm},
});
