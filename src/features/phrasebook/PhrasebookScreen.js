import Button from '../../components/Button';
import NoResultsCard from '../../components/NoResultsCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import SearchLayers from '../../components/SearchLayers';
import SearchResults from '../../components/SearchResults';
import useSearchStore from '../../components/useSearchStore';
import {isFormalMatch} from '../../domain/formalMatch';
import {useAppStore} from '../../store/AppContext';
import PhraseRow from './PhraseRow';
import SituationMenu from './SituationMenu';

/** Route params: an optional `{query}` to start with. */
export default function PhrasebookScreen({navigation, route}) {
  const words = useAppStore(state => state.course.words);
  const searchStore = useSearchStore(route.params?.query);

  return (
    <Screen
      body="list"
      header={
        <>
          <ScreenHeader title="Phrasebook" onBack={navigation.goBack} />
          <SearchField placeholder="Search phrases" searchStore={searchStore} />
        </>
      }>
      <SearchLayers
        searchStore={searchStore}
        results={
          <SearchResults
            searchStore={searchStore}
            words={words}
            renderWord={(word, query) => (
              <PhraseRow word={word} showsFormal={isFormalMatch(word, query)} />
            )}
            renderEmptyView={() => (
              <NoResultsCard
                title="No phrase found"
                text="Try one word: in English, in Arabic script, or spelled the way it sounds.">
                <Button
                  compact
                  label="Browse by situation"
                  onPress={searchStore.getState().clearText}
                />
              </NoResultsCard>
            )}
          />
        }>
        <SituationMenu />
      </SearchLayers>
    </Screen>
  );
}
