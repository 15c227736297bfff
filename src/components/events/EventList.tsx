import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';

import type { FeedItem } from '@/domain/events/ranking';
import { useRefresh } from '@/hooks/events/useSourcePolling';

import { EventRow } from './EventRow';
import { VirtualList } from '../layout/VirtualList';

/** Within this distance of the top, new rows appear in view instead of above it. */
const ANCHOR_MIN_OFFSET = 200;

interface EventListProps {
  ref?: Ref<FlashListRef<FeedItem>>;
  items: readonly FeedItem[];
  header: ReactNode;
  emptyMessage: ReactElement;
}

const getItemKey = ({ event }: FeedItem) => event.id;
const renderItem = ({ item }: { item: FeedItem }) => <EventRow item={item} />;

export function EventList({ ref, items, header, emptyMessage }: EventListProps) {
  const { isRefreshing, refreshSources } = useRefresh();
  const [isAnchored, setIsAnchored] = useState(false);
  return (
    <VirtualList
      ref={ref}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      header={header}
      ListEmptyComponent={emptyMessage}
      maintainVisibleContentPosition={{ disabled: !isAnchored }}
      onScroll={({ nativeEvent }) => setIsAnchored(nativeEvent.contentOffset.y > ANCHOR_MIN_OFFSET)}
      refreshing={isRefreshing}
      onRefresh={refreshSources}
    />
  );
}
