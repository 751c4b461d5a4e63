import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import RemovedContentScreen from '../../components/RemovedContentScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StarButton from '../../components/StarButton';
import WordPresentation from '../../components/WordPresentation';
import {useAppStore} from '../../store/AppContext';
import RecordingCard from './RecordingCard';
import ReplyCard from './ReplyCard';
import ResetWordButton from './ResetWordButton';
import SkillCards from './SkillCards';

/** Route params: `{wordId}`, of any word in the course. */
export default function WordDetailScreen({navigation, route}) {
  const {wordId} = route.params;
  const course = useAppStore(state => state.course);
  const reviewItems = useAppStore(state => state.record.reviewItems);
  const word = course.wordsById.get(wordId);
  if (!word) {
    return <RemovedContentScreen onBack={navigation.goBack} />;
  }
  const reply = course.wordsById.get(word.replyWordId);
  const lesson = course.lessonsById.get(word.lessonId);
  const wordItems = reviewItems.filter(item => item.wordId === wordId);

  return (
    <Screen
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          trailing={
            <>
              <Button
                compact
                pill
                kind="secondary"
                icon="arrow-expand"
                label="Show"
                aria-label="Show in Arabic script"
                onPress={() => navigation.navigate('PhraseDisplay', {wordId})}
              />
              <StarButton word={word} />
            </>
          }
        />
      }>
      <Panel grow={false}>
        {/* A content update may replace the forms, so it resets the selected one. */}
        <WordPresentation
          key={`${wordId}:${course.version}`}
          word={word}
          buttonSize="medium"
        />
      </Panel>
      {reply && <ReplyCard reply={reply} />}
      <RecordingCard word={word} />
      {wordItems.length > 0 ? (
        <>
          <SkillCards items={wordItems} />
          <ResetWordButton word={word} />
        </>
      ) : (
        <Notice
          icon="map-marker-path"
          title={`Coming in lesson ${lesson.order}`}
          text={`It joins your reviews when you finish “${lesson.title}”.`}
        />
      )}
    </Screen>
  );
}
