import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, View} from 'react-native';
import {formatCount} from '../../components/formatText';
import IconTile from '../../components/IconTile';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionLabel from '../../components/SectionLabel';
import useListContentStyle from '../../components/useListContentStyle';
import {getAccentName, spacing} from '../../config/theme';
import {useAppStore} from '../../store/AppContext';
import SituationTile from './SituationTile';

/** Links to the starred phrases and to each unit. */
export default function SituationMenu() {
  const {navigate} = useNavigation();
  const contentStyle = useListContentStyle();
  const course = useAppStore(state => state.course);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}>
      <ListGroup>
        <StarredRow />
      </ListGroup>
      <SectionLabel>Situations</SectionLabel>
      <View style={styles.grid}>
        {course.units.map((unit, index) => (
          <SituationTile
            key={unit.id}
            unit={unit}
            fill={getAccentName(index)}
            onPress={() => navigate('Situation', {unitId: unit.id})}
          />
        ))}
      </View>
    </ScrollView>
  );
}

/** Its own component, so that a star in the search results renders no tile. */
function StarredRow() {
  const {navigate} = useNavigation();
  const starCount = useAppStore(
    ({course, record}) =>
      record.starredWordIds.filter(id => course.wordsById.has(id)).length,
  );
  return (
    <ListRow
      chevron
      leading={<IconTile icon="star" fill="selected" size={44} />}
      title="Starred"
      titleVariant="bodyStrong"
      subtitle={
        starCount === 0
          ? 'Keep your phrases to hand'
          : formatCount(starCount, 'phrase')
      }
      onPress={() => navigate('StarredPhrases')}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.section, paddingTop: 2},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
