import {useMemo} from 'react';
import {listActiveItems} from '../domain/course';
import {findEarliestDueMs, listDueItems} from '../domain/reviewQueue';
import {formatDatetime} from '../domain/time';
import {useAppStore} from './AppContext';
import useCurrentTime, {useRenderAt} from './useCurrentTime';
import useFocusedStore from './useFocusedStore';

/** Returns the review items whose word is in the course. */
export function useActiveItems() {
  const course = useAppStore(state => state.course);
  const reviewItems = useFocusedStore(state => state.record.reviewItems);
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
  const nowMs = useCurrentTime();
  const now = formatDatetime(nowMs);
  const nextDueMs = findEarliestDueMs(items.filter(item => item.dueAt > now));
  useRenderAt(nextDueMs);

  return {dueItems: listDueItems(items, nowMs), nextDueMs, nowMs};
}
