import {useMemo, useState} from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import WordSectionList from '../../components/WordSectionList';
import {listStarredSections} from '../../domain/wordSections';
import {useAppStore} from '../../store/AppContext';
import PhraseRow from './PhraseRow';

export default function StarredPhrasesScreen({navigation}) {
  const course = useAppStore(state => state.course);
  const starredWordIds = useAppStore(state => state.record.starredWordIds);
  // An unstarred row stays until the screen closes, so a second tap undoes it.
  const [initialWordIds] = useState(starredWordIds);
  const sections = useMemo(
    () => listStarredSections(course, [...initialWordIds, ...starredWordIds]),
    [course, initialWordIds, starredWordIds],
  );

  return (
    <Screen
      body="list"
      header={<ScreenHeader title="Starred" onBack={navigation.goBack} />}>
      <WordSectionList
        sections={sections}
        renderWord={word => <PhraseRow word={word} />}
        ListEmptyComponent={
          <StateView
            icon="star-outline"
            title="No starred phrases yet"
            text="Tap the star beside any phrase, and it will be here when you need it.">
            <Button
              compact
              label="Browse by situation"
              onPress={navigation.goBack}
            />
          </StateView>
        }
      />
    </Screen>
  );
}
