import {useRef, useState} from 'react';

import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {findNextLesson, getLessonStatuses} from '../../domain/lessonStatus';
import {useAppStore} from '../../store/AppContext';
import CourseDownloadButton from './CourseDownloadButton';
import CourseDownloadFooter from './CourseDownloadFooter';
import UnitCard from './UnitCard';

// Leaves the previous unit's collapsed card visible.
const SCROLL_MARGIN = 96;

export default function CourseMapScreen({navigation}) {
  const course = useAppStore(state => state.course);
  const lessonProgress = useAppStore(state => state.record.lessonProgress);
  const hasDownload = useAppStore(
    state => state.courseDownload.status !== 'idle',
  );
  const lessonStatuses = getLessonStatuses(course, lessonProgress);
  const currentUnitId = findNextLesson(course, lessonProgress)?.unitId;
  const [expandedUnitIds, setExpandedUnitIds] = useState([currentUnitId]);
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);

  function toggleUnit(unitId) {
    setExpandedUnitIds(unitIds =>
      unitIds.includes(unitId)
        ? unitIds.filter(id => id !== unitId)
        : [...unitIds, unitId],
    );
  }

  function scrollToCurrentUnit({nativeEvent}) {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const y = Math.max(nativeEvent.layout.y - SCROLL_MARGIN, 0);
      scrollRef.current.scrollTo({y, animated: false});
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title="Course"
          onBack={navigation.goBack}
          trailing={<CourseDownloadButton />}
        />
      }
      footer={hasDownload && <CourseDownloadFooter />}>
      {course.units.map(unit => (
        <UnitCard
          key={unit.id}
          unit={unit}
          lessonStatuses={lessonStatuses}
          isExpanded={expandedUnitIds.includes(unit.id)}
          onToggle={() => toggleUnit(unit.id)}
          onLayout={unit.id === currentUnitId ? scrollToCurrentUnit : undefined}
        />
      ))}
    </Screen>
  );
}
