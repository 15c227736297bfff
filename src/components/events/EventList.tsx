import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import type { FlatList } from 'react-native';

import type { FeedItem } from '@/domain/events/ranking';
import { useRefresh } from '@/hooks/events/useSourcePolling';

import { EventRow } from './EventRow';
import { VirtualList } from '../layout/VirtualList';

/** Within this distance of the top, new rows appear in view instead of above it. */
const ANCHOR_MIN_OFFSET = 200;

interface EventListProps {
  ref?: Ref<FlatList<FeedItem>>;
  items: readonly FeedItem[];
  header: ReactNode;
  emptyMessage: ReactElement;
  footer?: ReactElement;
}

const getItemKey = ({ event }: FeedItem) => event.id;
const renderItem = ({ item }: { item: FeedItem }) => <EventRow item={item} />;

export function EventList({ ref, items, header, emptyMessage, footer }: EventListProps) {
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
      ListFooterComponent={footer}
      maintainVisibleContentPosition={isAnchored ? { minIndexForVisible: 0 } : undefined}
      onScroll={({ nativeEvent }) => setIsAnchored(nativeEvent.contentOffset.y > ANCHOR_MIN_OFFSET)}
      refreshing={isRefreshing}
      onRefresh={refreshSources}
    />
  );
}
