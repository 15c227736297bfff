import { CommonActions, useNavigation, useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { EmptyFeedMessage } from '@/components/events/EmptyFeedMessage';
import { EventList } from '@/components/events/EventList';
import { MarkAllReadButton, PoliceRegionField } from '@/components/events/FeedControls';
import { PillGroup } from '@/components/form/PillGroup';
import { SearchField } from '@/components/form/SearchField';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { TitleRow } from '@/components/layout/TitleRow';
import { SourceErrors } from '@/components/status/SourceErrors';
import { MessageCard } from '@/components/ui/MessageCard';
import { getSearchText, searchFeed } from '@/domain/events/feedSearch';
import type { FeedItem } from '@/domain/events/ranking';
import { FEED_SEGMENTS, parseFeedSegment, SEGMENT_SOURCE_IDS } from '@/domain/events/segments';
import { useFeedItems } from '@/hooks/events/useFeed';
import { usePoliceRegion } from '@/hooks/events/usePoliceRegion';
import { useTranslator } from '@/hooks/useTranslator';
import { mapInTimeSlices } from '@/services/async/timeSlicing';

export function FeedScreen({ route }: { route: { params?: { segment?: string } } }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const segment = parseFeedSegment(route.params?.segment);
  const sourceIds = SEGMENT_SOURCE_IDS[segment];

  const sourceItems = useFeedItems(sourceIds);
  const policeItems = usePoliceRegion().items;
  const segmentItems = segment === 'police' ? policeItems : sourceItems;
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const items = useMemo(
    () => (query ? searchFeed(segmentItems, query) : segmentItems),
    [segmentItems, query],
  );

  const listRef = useRef<FlatList<FeedItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [segment]);

  const emptyMessage = query ? (
    <MessageCard icon="search" text={t('events.feed.noMatches', { query })} />
  ) : (
    <EmptyFeedMessage sourceIds={sourceIds} emptyText={t(`events.empty.${segment}`)} />
  );
  return (
    <EventList
      ref={listRef}
      items={items}
      emptyMessage={emptyMessage}
      header={
        <>
          <TitleRow>
            <ScreenTitle>{t('common.tabs.Feed')}</ScreenTitle>
            <MarkAllReadButton />
          </TitleRow>
          <SearchField
            label={t('events.feed.search')}
            value={searchText}
            onChangeText={setSearchText}
            onFocus={() => void mapInTimeSlices(segmentItems, ({ event }) => getSearchText(event))}
          />
          <PillGroup
            role="tab"
            label={t('events.feed.segmentsLabel')}
            options={FEED_SEGMENTS}
            value={segment}
            getOptionLabel={(option) => t(`events.segments.${option}`)}
            onChange={(option) => navigation.dispatch(CommonActions.setParams({ segment: option }))}
          />
          {segment === 'police' && <PoliceRegionField />}
          <SourceErrors sourceIds={sourceIds} />
        </>
      }
    />
  );
}
