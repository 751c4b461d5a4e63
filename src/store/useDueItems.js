import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useReducer} from 'react';
import {listActiveItems} from '../domain/course';
import {findEarliestDueMs, listDueItems} from '../domain/reviewQueue';
import {formatDatetime, MINUTE_MS} from '../domain/time';
import {useAppStore} from './AppContext';

/** Returns the review items whose word is in the course. */
export function useActiveItems() {
  const course = useAppStore(state => state.course);
  const reviewItems = useAppStore(state => state.record.reviewItems);
  return useMemo(
    () => (course ? listActiveItems(course, reviewItems) : []),
    [course, reviewItems],
  );
}

/**
 * Returns the due items, the next due time (null when none is ahead) and the
 * current time. While its screen is visible, the component renders again when
 * an item falls due and at the start of each minute.
 */
export function useDueItems() {
  const items = useActiveItems();
  const isFocused = useIsFocused();
  const isForeground = useAppStore(state => state.isForeground);
  const [, refresh] = useReducer(renderCount => renderCount + 1, 0);

  const nowMs = Date.now();
  const now = formatDatetime(nowMs);
  const nextDueMs = findEarliestDueMs(items.filter(item => item.dueAt > now));

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return undefined;
    }
    const nextMinuteMs = nowMs - (nowMs % MINUTE_MS) + MINUTE_MS;
    const refreshMs = Math.min(nextMinuteMs, nextDueMs ?? Infinity);
    const timer = setTimeout(refresh, refreshMs - nowMs);
    return () => clearTimeout(timer);
  });

  return {dueItems: listDueItems(items, nowMs), nextDueMs, nowMs};
}
