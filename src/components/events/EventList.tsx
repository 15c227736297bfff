import type { ReactElement, ReactNode, Ref } from 'react';
import type { FlatList } from 'react-native';

import type { FeedItem } from '@/domain/events/ranking';
import { useRefresh } from '@/hooks/events/useRefresh';

import { EventRow } from './EventRow';
import { VirtualList } from '../layout/VirtualList';

/** The rows in view stay put, except near the top, where new rows should come into view. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 200 };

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
  return (
    <VirtualList
      ref={ref}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      header={header}
      ListEmptyComponent={emptyMessage}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshing={isRefreshing}
      onRefresh={refreshSources}
    />
  );
}
