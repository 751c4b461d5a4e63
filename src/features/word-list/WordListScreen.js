import {useMemo} from 'react';
import {listLearnedSections} from '../../domain/wordSections';
import {useAppStore} from '../../store/AppContext';
import EmptyWordList from './EmptyWordList';
import LearnedWordList from './LearnedWordList';

export default function WordListScreen() {
  const course = useAppStore(state => state.course);
  const lessonProgress = useAppStore(state => state.record.lessonProgress);
  const reviewItems = useAppStore(state => state.record.reviewItems);
  const sections = useMemo(
    () => listLearnedSections(course, {lessonProgress, reviewItems}),
    [course, lessonProgress, reviewItems],
  );
  return sections.length === 0 ? (
    <EmptyWordList />
  ) : (
    <LearnedWordList sections={sections} />
  );
}
