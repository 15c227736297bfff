import { useCallback, useMemo } from 'react';

import type { FeedItem } from '@/domain/events/ranking';
import { isUnread } from '@/domain/events/unread';
import { addReadMarks } from '@/redux/slices/readMarksSlice';

import { useUserData, useUserDataDispatch } from '../useUserData';
import { useAlerts } from './useFeed';

export function useIsUnread(item: FeedItem): boolean {
  return useUserData((state) => isUnread(item, state.readMarks));
}

export function useUnreadItems(): readonly FeedItem[] {
  const alerts = useAlerts();
  const readMarks = useUserData((state) => state.readMarks);
  return useMemo(() => alerts.filter((item) => isUnread(item, readMarks)), [alerts, readMarks]);
}

export function useMarkAsRead(): (items: readonly FeedItem[]) => void {
  const dispatch = useUserDataDispatch();
  return useCallback(
    (items) =>
      dispatch(
        addReadMarks(Object.fromEntries(items.map(({ event }) => [event.id, event.updatedAt]))),
      ),
    [dispatch],
  );
}
