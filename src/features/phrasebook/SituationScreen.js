import {useMemo} from 'react';
import RemovedContentScreen from '../../components/RemovedContentScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import WordSectionList from '../../components/WordSectionList';
import {listUnitSections} from '../../domain/wordSections';
import {useAppStore} from '../../store/AppContext';
import PhraseRow from './PhraseRow';

/** Every phrase of one unit. Route params: `{unitId}`. */
export default function SituationScreen({navigation, route}) {
  const course = useAppStore(state => state.course);
  const unit = course.unitsById.get(route.params.unitId);
  const sections = useMemo(
    () => unit && listUnitSections(course, unit),
    [course, unit],
  );
  if (!unit) {
    return <RemovedContentScreen onBack={navigation.goBack} />;
  }
  return (
    <Screen
      body="list"
      header={<ScreenHeader title={unit.title} onBack={navigation.goBack} />}>
      <WordSectionList
        sections={sections}
        renderWord={word => <PhraseRow word={word} />}
      />
    </Screen>
  );
}
