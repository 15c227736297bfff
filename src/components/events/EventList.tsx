import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { type FlatList, StyleSheet } from 'react-native';

import { type FeedItem, isElsewhere } from '@/domain/events/ranking';
import { useRefresh } from '@/hooks/events/useRefresh';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { EventRow } from './EventRow';
import { VirtualList } from '../layout/VirtualList';
import { Typography } from '../ui/Typography';

/** The rows in view stay put, except near the top, where new rows should come into view. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 200 };

interface EventListProps {
  ref?: Ref<FlatList<FeedItem>>;
  items: readonly FeedItem[];
  header: ReactNode;
  emptyMessage: ReactElement;
  footer?: ReactElement;
  /** Sets off what is elsewhere and what has ended. `items` must be in feed order. */
  hasGroupHeadings?: boolean;
}

const getItemKey = ({ event }: FeedItem) => event.id;

export function EventList(props: EventListProps) {
  const { ref, items, header, emptyMessage, footer, hasGroupHeadings } = props;
  const { t } = useTranslator();
  const { isRefreshing, refreshSources } = useRefresh();
  const hasArea = useUserArea().localCodes.length > 0;
  const headingsByItem = useMemo(
    () =>
      hasGroupHeadings
        ? new Map([
            [
              items.find(isElsewhere),
              t(hasArea ? 'events.feed.elsewhere' : 'events.feed.aroundSweden'),
            ],
            [items.find(({ isEnded }) => isEnded), t('events.feed.ended')],
          ])
        : undefined,
    [hasGroupHeadings, items, hasArea, t],
  );

  const renderItem = ({ item }: { item: FeedItem }) => (
    <>
      {headingsByItem?.has(item) && (
        <Typography variant="subheading" role="heading" style={styles.heading}>
          {headingsByItem.get(item)}
        </Typography>
      )}
      <EventRow item={item} />
    </>
  );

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

const styles = StyleSheet.create({
  heading: { marginBottom: SPACE.sm },
});
