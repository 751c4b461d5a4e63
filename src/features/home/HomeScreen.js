import {useEffect} from 'react';

import Screen from '../../components/Screen';
import {useAdapters, useAppStore} from '../../store/AppContext';
import {BackupNotice} from '../account';
import CourseUnavailableView from './CourseUnavailableView';
import HomeHeader from './HomeHeader';
import NextLessonCard from './NextLessonCard';
import PracticeLinks from './PracticeLinks';
import ReviewCard from './ReviewCard';
import StreakCard from './StreakCard';

export default function HomeScreen({navigation}) {
  const {notifications} = useAdapters();
  const hasCourse = useAppStore(state => state.course !== null);

  // Home stays mounted below every other screen, so it receives reminder taps.
  useEffect(() => {
    if (!hasCourse) {
      return undefined;
    }
    return notifications.subscribeToTaps(() =>
      navigation.navigate('Review', undefined, {pop: true}),
    );
  }, [hasCourse, navigation, notifications]);

  const header = <HomeHeader />;
  if (!hasCourse) {
    return <CourseUnavailableView header={header} />;
  }
  return (
    <Screen header={header}>
      <BackupNotice />
      <NextLessonCard />
      <ReviewCard />
      <StreakCard />
      <PracticeLinks />
    </Screen>
  );
}
