import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import StateView from '../../components/StateView';
import {spacing} from '../../config/theme';
import {SKILLS} from '../../domain/scheduler';
import {findWeakerSkill, listMissedWords} from '../../domain/statistics';
import {KNOWN_INTERVAL_DAYS} from '../../domain/strength';
import {getLocalDate} from '../../domain/time';
import {useAppStore} from '../../store/AppContext';
import {useActiveItems, useDueItems} from '../../store/useDueItems';
import ActivityCalendar from './ActivityCalendar';
import MissedWordList from './MissedWordList';
import ReviewForecast from './ReviewForecast';
import SkillCard from './SkillCard';
import TotalsRow from './TotalsRow';

export default function ProgressScreen({navigation}) {
  const course = useAppStore(state => state.course);
  const items = useActiveItems();
  const {dueItems, nowMs} = useDueItems();
  const currentDate = getLocalDate(nowMs);
  const missedWords = useMemo(
    () => listMissedWords(course, items),
    [course, items],
  );
  const header = <ScreenHeader title="Progress" onBack={navigation.goBack} />;

  function practiseMissedWords() {
    navigation.navigate('Flashcards', {
      deckId: 'missed',
      skill: findWeakerSkill(items),
      isShuffled: false,
    });
  }

  if (items.length === 0) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label="Go to the course"
            onPress={() => navigation.replace('CourseMap')}
          />
        }>
        <StateView
          icon="chart-bar"
          title="Watch your Arabic grow"
          text="Finish your first lesson to see what you understand, what you can say and what’s coming up."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        missedWords.length > 0 && (
          <Button
            icon="cards-outline"
            label="Practise missed words"
            onPress={practiseMissedWords}
          />
        )
      }>
      <TotalsRow
        wordCount={items.length / SKILLS.length}
        currentDate={currentDate}
      />
      <SectionLabel style={styles.sectionLabel}>Your two skills</SectionLabel>
      <ButtonRow minItemWidth={130}>
        {SKILLS.map(skill => (
          <SkillCard key={skill} skill={skill} items={items} />
        ))}
      </ButtonRow>
      <AppText variant="caption" centered>
        A word is known once its reviews are {KNOWN_INTERVAL_DAYS} days apart.
      </AppText>
      <SectionLabel style={styles.sectionLabel}>Next 7 days</SectionLabel>
      <ReviewForecast
        items={items}
        dueNowCount={dueItems.length}
        nowMs={nowMs}
      />
      <SectionLabel style={styles.sectionLabel}>Activity</SectionLabel>
      <ActivityCalendar currentDate={currentDate} />
      <SectionLabel style={styles.sectionLabel}>Most missed</SectionLabel>
      <MissedWordList missedWords={missedWords} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionLabel: {marginTop: spacing.sm},
});
