import {
  formatClockTime,
  formatCount,
  formatDay,
} from '../../../components/formatText';

/** Returns, for example, "10 lessons, 240 reviews". */
export function formatProgressCounts({lessonCount, reviewCount}) {
  return `${formatCount(lessonCount, 'lesson')}, ${formatCount(reviewCount, 'review')}`;
}

/** Returns, for example, "Last backup today, 09:12". */
export function formatLastBackup(lastBackupAt, nowMs) {
  if (lastBackupAt === null) {
    return 'Not backed up yet';
  }
  const timeMs = Date.parse(lastBackupAt);
  return `Last backup ${formatDay(timeMs, nowMs)}, ${formatClockTime(timeMs)}`;
}
